import { useTranslation } from 'react-i18next';

import IconLine from './IconLine';
import Text from './Text';

const ICONS = {
  adults: 'shield-checkmark-outline',
  honest: 'person-outline',
  respect: 'heart-outline',
  money: 'wallet-outline',
  meeting: 'cafe-outline',
  report: 'flag-outline',
};

export default function SafetyRules() {
  const { t } = useTranslation();
  return Object.entries(ICONS).map(([rule, icon]) => (
    <IconLine key={rule} icon={icon}>
      <Text variant="strong">{t(`safetyRules.${rule}.title`)}</Text>
      <Text variant="small" color="muted">
        {t(`safetyRules.${rule}.text`)}
      </Text>
    </IconLine>
  ));
}
