import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { dayText } from '../../utils/dates';
import { colors, radius, shadows, space } from '../../utils/theme';
import Icon from '../common/Icon';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

/** One card split between the Paywall and Settings. */
export default function Shortcuts({ vipUntil }) {
  const { t } = useTranslation();
  return (
    <View style={styles.card}>
      <Shortcut
        screen="Paywall"
        icon="star"
        ink="gold"
        ground="goldWash"
        title={t(vipUntil ? 'profile.vip' : 'profile.upgrade')}
        hint={
          vipUntil ? t('profile.vipUntil', { day: dayText(vipUntil) }) : t('profile.upgradeHint')
        }
      />
      <View style={styles.divider} />
      <Shortcut
        screen="Settings"
        icon="settings"
        ink="accent"
        ground="accentSoft"
        title={t('settings.title')}
        hint={t('profile.settingsHint')}
      />
    </View>
  );
}

function Shortcut({ screen, icon, ink, ground, title, hint }) {
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate(screen)} style={styles.half}>
      <View style={[styles.disc, { backgroundColor: colors[ground] }]}>
        <Icon name={icon} size={20} color={ink} />
      </View>
      <Text variant="strong" growth="headline" centered>
        {title}
      </Text>
      <Text variant="caption" growth="headline" color="muted" centered>
        {hint}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  divider: { width: 1, marginVertical: space.lg, backgroundColor: colors.line },
  half: { flex: 1, alignItems: 'center', gap: 2, padding: space.md },
  disc: { marginBottom: space.xs, padding: space.md, borderRadius: radius.pill },
});
