import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import EmptyState from './EmptyState';
import ErrorState from './ErrorState';
import Loading from './Loading';
import Notice from './Notice';
import { space } from '../../utils/theme';

/**
 * The items of an infinite `query`, with its states, refreshed on focus and on a pull. `empty` is
 * for EmptyState, and `offline` for the Notice of a list that the device keeps. The rest is FlatList's.
 */
export default function PagedList({ query, data = query.data ?? [], empty, offline, ...list }) {
  const [pulled, setPulled] = useState(false);
  const { error, refetch, fetchNextPage } = query;
  useFocusEffect(
    useCallback(() => {
      refetch({ cancelRefetch: false });
    }, [refetch])
  );

  function refresh() {
    setPulled(true);
    refetch().finally(() => setPulled(false));
  }

  // The end is reported only once, so a page asked for during a refresh has to wait for it.
  async function loadMore() {
    if (!query.hasNextPage || query.isFetchingNextPage || query.isFetchNextPageError) return;
    if (query.isRefetching) await refetch({ cancelRefetch: false });
    fetchNextPage({ cancelRefetch: false });
  }

  function ending() {
    if (query.isFetchingNextPage) return <Loading />;
    if (query.isFetchNextPageError) return <ErrorState error={error} onRetry={fetchNextPage} />;
    // A kept list stands when a refresh fails, and the retry banner says why.
    const stands = offline && query.data;
    if (error && !stands) {
      return <ErrorState error={error} busy={query.isFetching} onRetry={refetch} />;
    }
    if (data.length > 0) return null;
    if (query.data && empty) return <EmptyState {...empty} />;
    return query.isPaused ? <Notice icon="cloud-offline-outline" {...offline} /> : <Loading />;
  }

  return (
    <FlatList
      data={data}
      refreshing={pulled && !query.isPaused}
      onRefresh={refresh}
      onEndReached={loadMore}
      ListFooterComponent={ending()}
      contentContainerStyle={styles.content}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: space.sm, padding: space.xl },
});
