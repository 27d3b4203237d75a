import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radius, shadows, space } from '../../utils/theme';
import { labelOf, labelsOf } from '../../utils/vocabulary';
import Text from '../common/Text';
import useStacked from '../common/useStacked';

/** What the member has said about themselves, a strip for each answer. */
export default function ProfileFacts({ user }) {
  const { t } = useTranslation();
  const stacked = useStacked();
  const facts = Object.entries({
    intention: labelOf(user.intention),
    interests: labelsOf(user.interests),
    lifestyle: labelsOf(user.lifestyle),
    bio: user.bio,
  }).filter(([, answer]) => answer);

  return (
    <View style={styles.facts}>
      {facts.map(([name, answer]) => (
        <View key={name} style={[styles.strip, !stacked && styles.row]}>
          <View style={styles.tile}>
            <Text variant="smallLabel" color="accent" centered>
              {t(`profile.facts.${name}`)}
            </Text>
          </View>
          <Text variant="small" style={[styles.answer, !stacked && styles.beside]}>
            {answer}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: space.sm },
  row: { flexDirection: 'row' },
  strip: {
    padding: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.accentStrip,
  },
  tile: {
    minWidth: 88,
    justifyContent: 'center',
    padding: space.sm,
    borderRadius: radius.control - space.xs,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  answer: { padding: space.md },
  beside: { flex: 1 },
});
