import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import BoostSheet from './BoostSheet';
import useCountdown from './useCountdown';
import { useIsVip } from '../../../caching/vip';
import { useSession } from '../../../stores/session';
import { colors, radius, space } from '../../../utils/theme';
import Icon from '../../common/Icon';
import IconButton from '../../common/IconButton';
import Text from '../../common/Text';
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
          style={[styles.button, styles.running]}>
          <Icon name="flash" size={16} color="gold" />
          <Text variant="caption" color="gold" growth="tight" style={styles.clock}>
            {timeLeft}
          </Text>
        </Touchable>
      ) : (
        <IconButton
          icon="flash-outline"
          style={styles.button}
          label={t('vip.boost.title')}
          onPress={() => (isVip ? setOpen(true) : navigation.navigate('Paywall'))}
        />
      )}
      {open && focused && <BoostSheet timeLeft={timeLeft} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  // Borrows the spare end of the wordmark's box, which a small phone would otherwise cut short.
  button: { marginLeft: -space.md },
  running: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.goldWash,
  },
  clock: { fontVariant: ['tabular-nums'] },
});
