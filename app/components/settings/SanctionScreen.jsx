import { MINUTE } from '@adult-dating-chat/rules/time';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import AccountExits from './AccountExits';
import { refreshMe } from '../../caching/me';
import { useSession } from '../../stores/session';
import { momentText } from '../../utils/dates';
import NoticePage from '../common/NoticePage';
import ReasonGiven from '../common/ReasonGiven';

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
    <NoticePage
      icon={status === 'banned' ? 'ban-outline' : 'time-outline'}
      iconColor="danger"
      title={t(`${status}.title`)}
      message={t(`${status}.message`, { until: suspendedUntil && momentText(suspendedUntil) })}
      footer={<AccountExits />}>
      <ReasonGiven reason={sanctionReason} />
    </NoticePage>
  );
}
