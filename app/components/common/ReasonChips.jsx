import { REPORT_REASONS } from '@adult-dating-chat/rules/vocabulary';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Chip from './Chip';
import { space } from '../../utils/theme';
import { labelOf } from '../../utils/vocabulary';

/** One of the report reasons, or null. */
export default function ReasonChips({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('common.reason')} style={styles.chips}>
      {REPORT_REASONS.map((reason) => (
        <Chip
          key={reason}
          role="radio"
          label={labelOf(reason)}
          selected={reason === value}
          onPress={() => onChange(reason)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
