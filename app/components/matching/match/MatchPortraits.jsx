import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { mainPhotoKey, useSession } from '../../../stores/session';
import { colors, radius, shadows, space } from '../../../utils/theme';
import Icon from '../../common/Icon';
import Photo from '../../common/Photo';

const MEETING = { damping: 13, stiffness: 140, mass: 1 };

/** The two photos, leaning in to meet under a heart. */
export default function MatchPortraits({ member }) {
  const ownPhoto = useSession(mainPhotoKey);
  const met = useSharedValue(0);
  useEffect(() => met.set(withSpring(1, MEETING)), [met]);
  const heart = useAnimatedStyle(() => ({ transform: [{ scale: met.get() }] }));

  return (
    <View aria-hidden style={styles.pair}>
      <Portrait storageKey={ownPhoto} side={-1} met={met} />
      <Portrait storageKey={member.photos[0]} side={1} met={met} />
      <View style={styles.heartSlot}>
        <Animated.View style={[styles.heart, heart]}>
          <Icon name="heart" size={24} color="onAccent" />
        </Animated.View>
      </View>
    </View>
  );
}

function Portrait({ storageKey, side, met }) {
  const lean = useAnimatedStyle(() => ({
    transform: [
      { translateX: side * (56 - 62 * met.get()) },
      { rotate: `${side * 7 * met.get()}deg` },
    ],
  }));
  return (
    <Animated.View style={[styles.frame, lean]}>
      <Photo storageKey={storageKey} compact style={styles.photo} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', justifyContent: 'center', alignSelf: 'stretch' },
  frame: {
    width: '44%',
    aspectRatio: 0.86,
    padding: space.xs,
    borderRadius: radius.card + space.xs,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  photo: { flex: 1, borderRadius: radius.card },
  heartSlot: { position: 'absolute', left: 0, right: 0, bottom: -space.lg, alignItems: 'center' },
  heart: {
    padding: 10,
    borderRadius: radius.pill,
    borderWidth: space.xs,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
  },
});
