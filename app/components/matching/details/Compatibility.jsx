import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { reasonsFor } from './reasons';
import { useSession } from '../../../stores/session';
import { colors, radius, space } from '../../../utils/theme';
import Icon from '../../common/Icon';
import Text from '../../common/Text';
import Meter from '../common/Meter';

const ICONS = {
  interests: 'sparkles-outline',
  intention: 'flag-outline',
  lifestyle: 'sunny-outline',
  distance: 'location-outline',
};

/** A card's score, explained term by term. */
export default function Compatibility({ card }) {
  const { t } = useTranslation();
  const viewer = useSession((session) => session.user);

  return (
    <View style={styles.reasons}>
      <Text role="heading" variant="heading" color="accent">
        {t('matching.card.inCommon', { percent: card.compatibility })}
      </Text>
      {reasonsFor(viewer, card).map(({ name, weight, share, words }) => (
        <View key={name} accessible style={styles.reason}>
          <View style={styles.disc}>
            <Icon name={ICONS[name]} size={18} color="accent" />
          </View>
          <View style={styles.words}>
            <View style={styles.titleRow}>
              <Text variant="smallLabel">{t(`matching.why.${name}`)}</Text>
              <Text variant="caption" color="muted">
                {t('matching.why.weight', { percent: Math.round(weight * 100) })}
              </Text>
            </View>
            <Meter share={share} />
            <Text variant="small" color="muted">
              {words}
            </Text>
          </View>
        </View>
      ))}
      <Text variant="caption" color="muted">
        {t('matching.why.caveat')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  reasons: { gap: space.md },
  reason: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  disc: { padding: 9, borderRadius: radius.pill, backgroundColor: colors.accentWash },
  words: { flex: 1, gap: space.xs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
