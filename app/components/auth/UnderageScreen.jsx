import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Notice from '../common/Notice';
import Screen from '../common/Screen';

export default function UnderageScreen() {
  const { t } = useTranslation();
  return (
    <Screen scroll contentStyle={styles.content}>
      <Notice
        icon="hand-left-outline"
        title={t('refusals.underage')}
        message={t('auth.underageLead')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
