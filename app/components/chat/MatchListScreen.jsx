import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import MatchRow from './MatchRow';
import { useMatches } from '../../caching/matches';
import { space } from '../../utils/theme';
import BrandHeader from '../common/BrandHeader';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import ErrorState from '../common/ErrorState';
import Loading from '../common/Loading';
import Notice from '../common/Notice';
import Screen from '../common/Screen';
import Text from '../common/Text';

export default function MatchListScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useMatches();
  const { data: matches, refetch, fetchNextPage } = query;
  const [pulled, setPulled] = useState(false);
  useFocusEffect(
    useCallback(() => {
      refetch({ cancelRefetch: false });
    }, [refetch])
  );
  const pull = () => {
    setPulled(true);
    refetch().finally(() => setPulled(false));
  };

  return (
    <Screen header={<BrandHeader />}>
      <FlatList
        data={matches}
        keyExtractor={(match) => match.id}
        renderItem={({ item }) => (
          <MatchRow
            match={item}
            onPress={() => navigation.navigate('Chat', { matchId: item.id })}
          />
        )}
        refreshing={pulled && !query.isPaused}
        onRefresh={pull}
        onEndReached={() => query.hasNextPage && fetchNextPage({ cancelRefetch: false })}
        ListHeaderComponent={
          <Text role="heading" variant="heading" style={styles.title}>
            {t('chat.title')}
          </Text>
        }
        ListEmptyComponent={
          <NoRows query={query} onBrowse={() => navigation.navigate('Discover')} />
        }
        ListFooterComponent={<NextPage query={query} />}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

function NoRows({ query, onBrowse }) {
  const { t } = useTranslation();
  if (query.data) {
    return (
      <EmptyState
        icon="chatbubble-ellipses-outline"
        title={t('chat.none')}
        message={t('chat.noneHint')}>
        <Button label={t('chat.browse')} onPress={onBrowse} />
      </EmptyState>
    );
  }
  if (query.isPaused) {
    return (
      <Notice
        icon="cloud-offline-outline"
        title={t('chat.offline')}
        message={t('chat.offlineHint')}
      />
    );
  }
  return query.isError ? <ErrorState error={query.error} onRetry={query.refetch} /> : <Loading />;
}

function NextPage({ query }) {
  if (query.isFetchingNextPage) return <Loading />;
  if (!query.isFetchNextPageError) return null;
  return <ErrorState error={query.error} onRetry={query.fetchNextPage} />;
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: space.lg, paddingBottom: space.lg },
  title: { paddingTop: space.sm, paddingBottom: space.md },
});
