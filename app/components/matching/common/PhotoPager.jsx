import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, radius, space } from '../../../utils/theme';
import Icon from '../../common/Icon';
import Photo, { prefetchPhotos } from '../../common/Photo';

const shade = (alpha) => `${colors.text}${alpha}`;
// Eased at both ends, since a straight fade shows an edge.
const FADE = ['00', '0A', '24', '48', '6E', '8C', '9A'].map(shade);
// Dark enough for white text on a white photo.
const UNDER_CAPTION = ['9A', 'C8'].map(shade);

const PLACEHOLDER_ROOM = 220;

const SIDES = [
  { step: -1, labelKey: 'matching.card.previousPhoto', icon: 'chevron-back' },
  { step: 1, labelKey: 'matching.card.nextPhoto', icon: 'chevron-forward' },
];

/**
 * A card's photos, turned by a tap on either side while `active`, with `children` over their foot.
 * `wasDragged` tells a tap from the end of a drag. `headroom` is the least height kept above the children.
 */
export default function PhotoPager({ card, active = true, wasDragged, headroom, style, children }) {
  const { t } = useTranslation();
  const { photos, displayName } = card;
  const [turns, setTurns] = useState(0);
  const [cramped, setCramped] = useState(false);
  const total = photos.length;
  const page = ((turns % total) + total) % total;

  useEffect(() => {
    if (active) prefetchPhotos(photos);
  }, [active, photos]);

  return (
    <View
      style={style}
      onLayout={({ nativeEvent }) => setCramped(nativeEvent.layout.height < PLACEHOLDER_ROOM)}>
      <Photo
        storageKey={photos[page]}
        compact={cramped}
        label={t('matching.card.photo', { name: displayName, number: page + 1, total })}
        style={[StyleSheet.absoluteFill, total === 0 && styles.aboveCaption]}
      />
      <View style={styles.overlay}>
        <View style={[styles.dots, { minHeight: headroom }]}>
          {total > 1 &&
            photos.map((key, place) => (
              <View key={key} style={[styles.dot, place === page && styles.currentDot]} />
            ))}
        </View>
        <View style={styles.caption}>
          <LinearGradient colors={FADE} style={styles.fade} />
          <LinearGradient colors={UNDER_CAPTION} style={StyleSheet.absoluteFill} />
          {children}
        </View>
      </View>
      {active && total > 1 && (
        <View style={styles.sides}>
          {SIDES.map(({ step, labelKey, icon }) => (
            <Pressable
              key={step}
              role="button"
              aria-label={t(labelKey)}
              onPress={() => !wasDragged?.() && setTurns(turns + step)}
              style={[styles.side, step > 0 && styles.rightSide]}>
              {({ pressed, hovered }) => (
                <View style={[styles.arrow, !pressed && !hovered && styles.unseen]}>
                  <Icon name={icon} size={20} color="onAccent" />
                </View>
              )}
            </Pressable>
          ))}
        </View>
      )}
    </View>
  );
}

const FADE_HEIGHT = 64;

const styles = StyleSheet.create({
  aboveCaption: { paddingBottom: FADE_HEIGHT + space.xxl },
  overlay: { flexGrow: 1, justifyContent: 'space-between', pointerEvents: 'none' },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: 6, padding: space.md },
  dot: {
    width: 8,
    height: 8,
    borderRadius: radius.pill,
    backgroundColor: colors.onAccent,
    boxShadow: `0 0 3px ${colors.scrim}`,
    opacity: 0.6,
  },
  currentDot: { width: 22, opacity: 1 },
  caption: { paddingHorizontal: space.lg, paddingBottom: space.md },
  fade: { position: 'absolute', left: 0, right: 0, top: -FADE_HEIGHT, height: FADE_HEIGHT },
  sides: { position: 'absolute', inset: 0, flexDirection: 'row' },
  side: { flex: 1, alignItems: 'flex-start', justifyContent: 'center', padding: space.sm },
  rightSide: { alignItems: 'flex-end' },
  arrow: { padding: 6, borderRadius: radius.pill, backgroundColor: colors.scrim },
  unseen: { opacity: 0 },
});
