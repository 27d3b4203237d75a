import { BOOST_FACTOR, BOOST_LENGTH } from '@adult-dating-chat/rules/matching/boost';
import { MINUTE } from '@adult-dating-chat/rules/time';
import { useTranslation } from 'react-i18next';

import useCountdown from './useCountdown';
import { useStartBoost } from '../../../caching/vip';
import { useSession } from '../../../stores/session';
import { showToast } from '../../../stores/toast';
import { errorText } from '../../../utils/errors';
import Button from '../../common/Button';
import FieldError from '../../common/FieldError';
import HintBox from '../../common/HintBox';
import Sheet from '../../common/Sheet';
import Text from '../../common/Text';

const DAY_AND_TIME = { month: 'long', day: 'numeric', hour: 'numeric', minute: '2-digit' };

export default function BoostSheet({ timeLeft, onClose }) {
  const { t } = useTranslation();
  const nextAt = useSession(({ user }) => user?.nextBoostAt);
  const used = useCountdown(nextAt) > 0;
  const starting = useStartBoost();

  function onSuccess() {
    onClose();
    showToast(t('vip.boost.started'));
  }

  const footer = used ? (
    <Button variant="secondary" label={t('common.done')} onPress={onClose} />
  ) : (
    <>
      <FieldError>{starting.error && errorText(starting.error)}</FieldError>
      <Button
        icon="flash"
        label={t('vip.boost.start')}
        busy={starting.isPending}
        onPress={() => starting.mutate(undefined, { onSuccess })}
      />
    </>
  );

  return (
    <Sheet title={t('vip.boost.title')} onClose={onClose} footer={footer}>
      {timeLeft && (
        <Text role="timer" variant="title" color="accent">
          {t('vip.boost.left', { time: timeLeft })}
        </Text>
      )}
      <Text color="muted">
        {t('vip.boost.explanation', { minutes: BOOST_LENGTH / MINUTE, factor: BOOST_FACTOR })}
      </Text>
      {used && (
        <HintBox icon="time-outline">
          {t('vip.boost.next', { when: new Date(nextAt).toLocaleString(undefined, DAY_AND_TIME) })}
        </HintBox>
      )}
    </Sheet>
  );
}
