import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { dayText } from '../../utils/dates';
import { panelRow } from '../../utils/theme';
import { labelOf } from '../../utils/vocabulary';
import Button from '../common/Button';
import Text from '../common/Text';

/** `onLift` is given the name that the row shows. */
export default function SanctionRow({
  item: { member, suspendedUntil, reason, createdAt },
  onLift,
}) {
  const { t } = useTranslation();
  const name = member ? t('common.nameAndAge', member) : t('moderation.wiped');
  const action = t('moderation.decisions.lift.label');
  return (
    <View style={panelRow}>
      <View style={styles.words}>
        <Text variant="strong">{name}</Text>
        <Text variant="small" color="muted">
          {suspendedUntil
            ? t('moderation.sanctions.suspension.state', { day: dayText(suspendedUntil) })
            : t('moderation.sanctions.ban.state', { day: dayText(createdAt) })}
        </Text>
        {reason && (
          <Text variant="small" color="muted">
            {t('common.reasonGiven', { reason: labelOf(reason) })}
          </Text>
        )}
      </View>
      <Button
        variant="plain"
        label={action}
        aria-label={`${action}: ${name}`}
        onPress={() => onLift(name)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, gap: 2 },
});
