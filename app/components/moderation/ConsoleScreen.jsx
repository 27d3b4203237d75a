import { MODERATION_DECISIONS } from '@adult-dating-chat/rules/vocabulary';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import CaseRow from './CaseRow';
import { signOut } from '../../caching/account';
import { useQueue } from '../../caching/moderation';
import { useSession } from '../../stores/session';
import { sizes, space } from '../../utils/theme';
import BackHeader from '../common/BackHeader';
import Button from '../common/Button';
import IconButton from '../common/IconButton';
import PagedList from '../common/PagedList';
import Screen from '../common/Screen';
import Segmented from '../common/Segmented';
import Text from '../common/Text';

const QUEUES = Object.keys(MODERATION_DECISIONS);

export default function ConsoleScreen({ navigation }) {
  const { t } = useTranslation();
  const hasProfile = useSession(({ user }) => user?.onboarded);
  const [queue, setQueue] = useState(QUEUES[0]);
  const query = useQueue(queue);

  const refresh = (
    <IconButton icon="refresh" label={t('moderation.refresh')} onPress={() => query.refetch()} />
  );
  const header = hasProfile ? (
    <BackHeader title={t('moderation.title')}>{refresh}</BackHeader>
  ) : (
    <View style={styles.header}>
      <Text role="heading" variant="heading" style={styles.title}>
        {t('moderation.title')}
      </Text>
      {refresh}
      <IconButton icon="log-out-outline" label={t('common.signOut')} onPress={signOut} />
    </View>
  );

  const footer = (
    <Button
      variant="plain"
      label={t('moderation.sanctions.title')}
      onPress={() => navigation.navigate('SanctionList')}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      <View style={styles.queues}>
        <Segmented
          label={t('moderation.queue')}
          options={QUEUES.map((value) => ({ value, label: t(`moderation.queues.${value}`) }))}
          value={queue}
          onChange={setQueue}
        />
      </View>
      <PagedList
        key={queue}
        query={query}
        // Each row fetches a whole photo, so few are drawn beyond the screen.
        initialNumToRender={7}
        windowSize={3}
        empty={{
          icon: 'checkmark-done-outline',
          title: t('moderation.emptyTitle'),
          message: t('moderation.emptyMessage'),
        }}
        renderItem={({ item }) => <CaseRow queue={queue} item={item} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.xl,
    paddingRight: space.md,
  },
  title: { flex: 1 },
  queues: { paddingHorizontal: space.xl, paddingTop: space.sm },
});
