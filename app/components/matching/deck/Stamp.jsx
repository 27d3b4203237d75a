import { StyleSheet } from 'react-native';
import Animated, { Extrapolation, interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { DECIDING_SHARE } from './swipeGesture';
import { colors, radius, shadows, space } from '../../../utils/theme';
import Icon from '../../common/Icon';

const LOOKS = {
  like: { direction: 1, icon: 'heart', ink: 'onAccent' },
  pass: { direction: -1, icon: 'close', ink: 'text' },
};

/** The mark that grows on a card dragged `x` points, and is whole once letting go would decide. */
export default function Stamp({ action, x, width }) {
  const { direction, icon, ink } = LOOKS[action];
  const appearance = useAnimatedStyle(() => {
    const reached = (direction * x.get()) / (width * DECIDING_SHARE);
    const shown = interpolate(reached, [0.2, 1], [0, 1], Extrapolation.CLAMP);
    return { opacity: shown, transform: [{ scale: 0.6 + 0.4 * shown }] };
  });
  return (
    <Animated.View style={[styles.stamp, styles[action], appearance]}>
      <Icon name={icon} size={44} color={ink} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  stamp: {
    position: 'absolute',
    top: space.xxl,
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.surface,
    pointerEvents: 'none',
    ...shadows.floating,
  },
  like: { left: space.xl, backgroundColor: colors.accent },
  pass: { right: space.xl, backgroundColor: colors.surface },
});
