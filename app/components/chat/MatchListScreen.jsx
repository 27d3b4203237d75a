import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import MatchRow from './MatchRow';
import { useMatches } from '../../caching/matches';
import { space } from '../../utils/theme';
import BrandHeader from '../common/BrandHeader';
import Button from '../common/Button';
import PagedList from '../common/PagedList';
import Screen from '../common/Screen';
import Text from '../common/Text';

export default function MatchListScreen({ navigation }) {
  const { t } = useTranslation();
  const browse = () => navigation.navigate('Discover');

  return (
    <Screen header={<BrandHeader />}>
      <PagedList
        query={useMatches()}
        empty={{
          icon: 'chatbubble-ellipses-outline',
          title: t('chat.none'),
          message: t('chat.noneHint'),
          children: <Button label={t('chat.browse')} onPress={browse} />,
        }}
        offline={{ title: t('chat.offline'), message: t('chat.offlineHint') }}
        renderItem={({ item }) => (
          <MatchRow
            match={item}
            onPress={() => navigation.navigate('Chat', { matchId: item.id })}
          />
        )}
        ListHeaderComponent={
          <Text role="heading" variant="heading" style={styles.title}>
            {t('chat.title')}
          </Text>
        }
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  title: { paddingTop: space.sm, paddingBottom: space.md },
});
