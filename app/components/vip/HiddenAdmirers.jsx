import { BlurView } from 'expo-blur';
import { LinearGradient } from 'expo-linear-gradient';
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
  const { t } = useTranslation();
  return (
    <View style={styles.grid}>
      {Array.from({ length: Math.min(count, MOST_SHOWN) }, (_, place) => (
        <Touchable key={place} label={t('vip.likes.hidden')} onPress={onPress} style={styles.card}>
          <LinearGradient
            colors={[colors[GROUNDS[place % GROUNDS.length]], colors.accentSoft]}
            style={StyleSheet.absoluteFill}
          />
          <Icon name="person" size={140} color={place % 2 ? 'onBanner' : 'accent'} />
          <BlurView intensity={50} tint="default" style={StyleSheet.absoluteFill} />
          <Tag tone="gold" icon="lock-closed" label={t('common.vip')} style={styles.lock} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: space.md,
  },
  card: {
    width: '48.3%',
    aspectRatio: 0.82,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
  },
  lock: { position: 'absolute', left: space.md, bottom: space.md },
});
