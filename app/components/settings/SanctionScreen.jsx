import { MINUTE } from '@adult-dating-chat/rules/time';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AccountExits from './AccountExits';
import { refreshMe } from '../../caching/me';
import { useSession } from '../../stores/session';
import { momentText } from '../../utils/dates';
import Notice from '../common/Notice';
import ReasonGiven from '../common/ReasonGiven';
import Screen from '../common/Screen';

/** All that a suspended or banned member can reach. */
export default function SanctionScreen() {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings.sanction' });
  const { status, suspendedUntil, sanctionReason } = useSession((session) => session.user);

  // No socket is open to say that a suspension has ended.
  useEffect(() => {
    if (status !== 'suspended') return;
    const timer = setInterval(refreshMe, MINUTE);
    return () => clearInterval(timer);
  }, [status]);

  return (
    <Screen scroll contentStyle={styles.content} footer={<AccountExits />}>
      <Notice
        icon={status === 'banned' ? 'ban-outline' : 'time-outline'}
        iconColor="danger"
        title={t(`${status}.title`)}
        message={t(`${status}.message`, { until: suspendedUntil && momentText(suspendedUntil) })}
      />
      <ReasonGiven reason={sanctionReason} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
