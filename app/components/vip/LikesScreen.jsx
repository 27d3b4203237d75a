import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AdmirerRow from './AdmirerRow';
import HiddenAdmirers from './HiddenAdmirers';
import LikesBanner from './LikesBanner';
import { useLikes } from '../../caching/likes';
import { useIsVip } from '../../caching/vip';
import { space } from '../../utils/theme';
import BrandHeader from '../common/BrandHeader';
import Button from '../common/Button';
import PagedList from '../common/PagedList';
import Screen from '../common/Screen';

export default function LikesScreen({ navigation }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'vip.likes' });
  const isVip = useIsVip();
  const { query, cards, count } = useLikes();
  const locked = !isVip && count > 0;
  const upgrade = () => navigation.navigate('Paywall');
  const showDetails = (card) => navigation.navigate('MemberDetails', { card, admirer: true });
  const nobody = {
    icon: 'heart-outline',
    title: t('none'),
    message: t('noneHint'),
    children: <Button label={t('browse')} onPress={() => navigation.navigate('Discover')} />,
  };

  return (
    <Screen
      header={<BrandHeader />}
      footer={locked && <Button label={t('reveal')} onPress={upgrade} />}>
      <PagedList
        query={query}
        data={cards}
        empty={count === 0 && nobody}
        offline={{ title: t('offline'), message: t('offlineHint') }}
        renderItem={({ item }) => <AdmirerRow card={item} onDetails={showDetails} />}
        ListHeaderComponent={count > 0 ? <LikesBanner count={count} isVip={isVip} /> : null}
        {...(locked && { ListFooterComponent: <HiddenAdmirers count={count} onPress={upgrade} /> })}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.md, padding: space.lg, paddingTop: space.sm },
});
