import { useTranslation } from 'react-i18next';

import BackHeader from '../common/BackHeader';
import SafetyRules from '../common/SafetyRules';
import Screen from '../common/Screen';

export default function SafetyRulesScreen() {
  const { t } = useTranslation();
  return (
    <Screen scroll header={<BackHeader title={t('settings.rules.title')} />}>
      <SafetyRules />
    </Screen>
  );
}
