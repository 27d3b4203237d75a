import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import BoostSheet from './BoostSheet';
import useCountdown from './useCountdown';
import { useIsVip } from '../../../caching/vip';
import { useSession } from '../../../stores/session';
import IconButton from '../../common/IconButton';
import Tag from '../../common/Tag';
import Touchable from '../../common/Touchable';

const clockText = (seconds) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

export default function BoostButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const isVip = useIsVip();
  const secondsLeft = useCountdown(useSession(({ user }) => user?.boostUntil));
  const [open, setOpen] = useState(false);
  const timeLeft = secondsLeft > 0 && clockText(secondsLeft);

  return (
    <>
      {timeLeft ? (
        <Touchable
          label={t('vip.boost.running', { time: timeLeft })}
          onPress={() => setOpen(true)}
          style={styles.running}>
          <Tag tone="gold" icon="flash" label={timeLeft} style={styles.clock} />
        </Touchable>
      ) : (
        <IconButton
          icon="flash-outline"
          label={t('vip.boost.title')}
          onPress={() => (isVip ? setOpen(true) : navigation.navigate('Paywall'))}
        />
      )}
      {open && focused && <BoostSheet timeLeft={timeLeft} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  running: { justifyContent: 'center' },
  // Wide enough for any digits, so that the header keeps still as they change.
  clock: { minWidth: 74 },
});
