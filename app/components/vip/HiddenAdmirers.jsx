import { BlurTargetView, BlurView } from 'expo-blur';
import { LinearGradient } from 'expo-linear-gradient';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '../../utils/theme';
import Icon from '../common/Icon';
import Tag from '../common/Tag';
import Touchable from '../common/Touchable';

const MOST_SHOWN = 12;
const GROUNDS = ['lavender', 'periwinkle', 'lilac'];

/** One blurred card for each admirer. The figures are drawn: the device knows only the `count`. */
export default function HiddenAdmirers({ count, onPress }) {
  return (
    <View style={styles.grid}>
      {Array.from({ length: Math.min(count, MOST_SHOWN) }, (_, place) => (
        <HiddenAdmirer key={place} place={place} onPress={onPress} />
      ))}
    </View>
  );
}

function HiddenAdmirer({ place, onPress }) {
  const { t } = useTranslation();
  const figure = useRef(null);
  return (
    <Touchable label={t('vip.likes.hidden')} onPress={onPress} style={styles.card}>
      <BlurTargetView ref={figure} style={StyleSheet.absoluteFill}>
        <LinearGradient
          colors={[colors[GROUNDS[place % GROUNDS.length]], colors.accentSoft]}
          style={styles.ground}>
          <Icon name="person" size={140} color={place % 2 ? 'idleIcon' : 'accent'} />
        </LinearGradient>
      </BlurTargetView>
      <BlurView blurTarget={figure} blurMethod="dimezisBlurView" style={StyleSheet.absoluteFill} />
      <Tag tone="gold" icon="lock-closed" label={t('common.vip')} style={styles.lock} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: space.md,
  },
  card: { width: '48.3%', aspectRatio: 0.82, overflow: 'hidden', borderRadius: radius.card },
  ground: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  lock: { position: 'absolute', left: space.md, bottom: space.md },
});
