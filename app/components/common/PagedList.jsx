import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import EmptyState from './EmptyState';
import ErrorState from './ErrorState';
import Loading from './Loading';
import { space } from '../../utils/theme';

/** The items of an infinite `query`, with its states. `empty` is for EmptyState; the rest is FlatList's. */
export default function PagedList({ query, empty, ...list }) {
  const [pulled, setPulled] = useState(false);
  const { data = [], error, isFetching, isPending, isFetchingNextPage, hasNextPage } = query;

  function refresh() {
    setPulled(true);
    query.refetch().finally(() => setPulled(false));
  }

  const footer = (
    <View>
      {(isPending || isFetchingNextPage) && <Loading style={styles.loading} />}
      {error && <ErrorState error={error} busy={isFetching} onRetry={query.refetch} />}
      {query.isSuccess && data.length === 0 && <EmptyState {...empty} />}
    </View>
  );

  return (
    <FlatList
      data={data}
      refreshing={pulled}
      onRefresh={refresh}
      onEndReached={() => hasNextPage && !isFetching && !error && query.fetchNextPage()}
      ListFooterComponent={footer}
      contentContainerStyle={styles.content}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: space.sm, padding: space.xl },
  loading: { padding: space.xxl },
});
