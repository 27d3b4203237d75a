import { PHOTO_COUNT } from '@adult-dating-chat/rules/limits';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';

import { STEPS } from './steps';
import { signOut } from '../../caching/account';
import { errorText } from '../../utils/errors';
import { colors, radius, sizes, space } from '../../utils/theme';
import BackHeader from '../common/BackHeader';
import Button from '../common/Button';
import ConfirmSheet from '../common/ConfirmSheet';
import FieldError from '../common/FieldError';
import Headline from '../common/Headline';
import Screen from '../common/Screen';

/** The frame of every step: progress, headline and button. Back from the first offers to sign out. */
export default function StepPage({
  step,
  ready,
  busy,
  error,
  actionKey = 'common.continue',
  onBack,
  onContinue,
  children,
}) {
  const { t } = useTranslation();
  const [leaving, setLeaving] = useState(false);
  const { name } = STEPS[step];

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || step === 0) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [step, onBack])
  );

  const header = (
    <BackHeader onBack={step === 0 ? () => setLeaving(true) : onBack}>
      <View
        accessible
        role="progressbar"
        aria-label={t('onboarding.progress', { step: step + 1, count: STEPS.length })}
        style={styles.pills}>
        {STEPS.map((other, position) => (
          <View key={other.name} style={[styles.pill, position <= step && styles.reached]} />
        ))}
      </View>
    </BackHeader>
  );
  const footer = (
    <>
      <FieldError>{error && errorText(error)}</FieldError>
      <Button label={t(actionKey)} disabled={!ready} busy={busy} onPress={onContinue} />
    </>
  );

  return (
    <Screen scroll header={header} footer={footer}>
      <Headline
        title={t(`onboarding.${name}.title`)}
        lead={t(`onboarding.${name}.lead`, PHOTO_COUNT)}
      />
      {children}
      <ConfirmSheet
        visible={leaving}
        title={t('onboarding.leave.title')}
        message={t('onboarding.leave.message')}
        confirmLabel={t('onboarding.leave.confirm')}
        destructive
        onConfirm={signOut}
        onClose={() => setLeaving(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  pills: { flex: 1, flexDirection: 'row', gap: 6, marginRight: sizes.target + space.xs },
  pill: { flex: 1, height: 6, borderRadius: radius.pill, backgroundColor: colors.line },
  reached: { backgroundColor: colors.accent },
});
