import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import CardFace from './CardFace';
import Stamp from './Stamp';
import useCardMotion from './useCardMotion';
import { colors, radius, shadows } from '../../../utils/theme';

const TILT_DEGREES = 14;
const SHRINK_BEHIND = 0.05;

export default function SwipeCard({ card, tagRows, onDetails, ...motion }) {
  const { t } = useTranslation();
  const { place, width, pull } = motion;
  const { x, y, depth, gesture, wasDragged } = useCardMotion({ id: card.id, ...motion });
  const still = useReducedMotion();
  const onTop = place === 'top';

  const movement = useAnimatedStyle(() => ({
    transform: [
      { translateX: x.get() },
      { translateY: y.get() },
      { rotate: `${still ? 0 : (x.get() / width) * TILT_DEGREES}deg` },
      { scale: still ? 1 : 1 - SHRINK_BEHIND * depth.get() * (1 - pull.get()) },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        role="group"
        aria-label={t('matching.card.label', { name: card.displayName })}
        aria-hidden={!onTop}
        style={[styles.card, !onTop && styles.untouchable, movement]}>
        <CardFace
          card={card}
          active={onTop}
          tagRows={tagRows}
          wasDragged={wasDragged}
          onDetails={onDetails}
        />
        <Stamp action="like" x={x} width={width} />
        <Stamp action="pass" x={x} width={width} />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  untouchable: { pointerEvents: 'none' },
});
