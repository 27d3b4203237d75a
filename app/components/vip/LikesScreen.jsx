import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import AdmirerRow from './AdmirerRow';
import HiddenAdmirers from './HiddenAdmirers';
import LikesBanner from './LikesBanner';
import { useLikes } from '../../caching/likes';
import { useIsVip } from '../../caching/vip';
import { space } from '../../utils/theme';
import BrandHeader from '../common/BrandHeader';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import ErrorState from '../common/ErrorState';
import Loading from '../common/Loading';
import Notice from '../common/Notice';
import Screen from '../common/Screen';

export default function LikesScreen({ navigation }) {
  const { t } = useTranslation();
  const isVip = useIsVip();
  const { query, cards, count } = useLikes();
  const { refetch } = query;
  const [pulled, setPulled] = useState(false);
  useFocusEffect(
    useCallback(() => {
      refetch({ cancelRefetch: false });
    }, [refetch])
  );
  const locked = !isVip && count > 0;
  const upgrade = () => navigation.navigate('Paywall');
  const showDetails = (card) => navigation.navigate('MemberDetails', { card, admirer: true });

  function ending() {
    if (locked) return <HiddenAdmirers count={count} onPress={upgrade} />;
    if (query.isFetchNextPageError) {
      return <ErrorState error={query.error} onRetry={query.fetchNextPage} />;
    }
    if (cards.length > 0) return query.isFetchingNextPage ? <Loading /> : null;
    if (query.data && count === 0) {
      return (
        <EmptyState
          icon="heart-outline"
          title={t('vip.likes.none')}
          message={t('vip.likes.noneHint')}>
          <Button label={t('vip.likes.browse')} onPress={() => navigation.navigate('Discover')} />
        </EmptyState>
      );
    }
    if (query.isPaused) {
      return (
        <Notice
          icon="cloud-offline-outline"
          title={t('vip.likes.offline')}
          message={t('vip.likes.offlineHint')}
        />
      );
    }
    return query.isError ? <ErrorState error={query.error} onRetry={refetch} /> : <Loading />;
  }

  return (
    <Screen
      header={<BrandHeader />}
      footer={locked && <Button label={t('vip.likes.reveal')} onPress={upgrade} />}>
      <FlatList
        contentContainerStyle={styles.list}
        data={cards}
        renderItem={({ item }) => <AdmirerRow card={item} onDetails={showDetails} />}
        ListHeaderComponent={count > 0 ? <LikesBanner count={count} isVip={isVip} /> : null}
        ListFooterComponent={ending()}
        onEndReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
        refreshing={pulled && !query.isPaused}
        onRefresh={async () => {
          setPulled(true);
          await refetch();
          setPulled(false);
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.md, padding: space.lg, paddingTop: space.sm },
});
