import { ageOn } from '@adult-dating-chat/rules/age';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import StepPage from './StepPage';
import { turnAwayMinor } from '../../caching/account';
import { errorText } from '../../utils/errors';
import { space } from '../../utils/theme';
import { readBirthDate, typedPartsOf } from '../../utils/typedBirthDate';
import ConfirmSheet from '../common/ConfirmSheet';
import FieldError from '../common/FieldError';
import TextField from '../common/TextField';
import useStacked from '../common/useStacked';

const PARTS = ['day', 'month', 'year'];
const DATE_IN_WORDS = { day: 'numeric', month: 'long', year: 'numeric', timeZone: 'UTC' };
const AUTOFILL = Platform.OS === 'web' ? 'bday' : 'birthdate';

export default function BirthStep({ page, profile, onChange }) {
  const { t, i18n } = useTranslation();
  const [typed, setTyped] = useState(typedPartsOf(profile.birthDate));
  const [refusal, setRefusal] = useState(null);
  const [confirming, setConfirming] = useState(null);
  const stacked = useStacked();
  const filled = PARTS.every((part) => typed[part].trim() !== '');

  function review() {
    if (!filled) return;
    const now = Date.now();
    const read = readBirthDate(typed, now);
    // A minor is asked the same question, so that a slip in the year does not block the device.
    if (read.refusal && read.refusal !== 'underage') return setRefusal(read.refusal);
    Keyboard.dismiss();
    setConfirming({ ...read, age: ageOn(read.birthDate, now) });
  }

  function confirm() {
    if (confirming.refusal) return turnAwayMinor(confirming.birthDate);
    onChange({ birthDate: confirming.birthDate });
    page.onContinue();
  }

  function edit(part, text) {
    setTyped({ ...typed, [part]: text });
    setRefusal(null);
  }

  const inWords = (birthDate) =>
    new Date(birthDate).toLocaleDateString(i18n.language, DATE_IN_WORDS);

  return (
    <StepPage {...page} ready={filled} onContinue={review}>
      <View style={[styles.parts, !stacked && styles.row]}>
        {PARTS.map((part) => (
          <TextField
            key={part}
            label={t(`onboarding.birth.${part}`)}
            placeholder={t(`onboarding.birth.${part}Format`)}
            invalid={refusal !== null}
            value={typed[part]}
            onChangeText={(text) => edit(part, text)}
            onSubmitEditing={review}
            inputMode="numeric"
            autoComplete={`${AUTOFILL}-${part}`}
            style={!stacked && (part === 'year' ? styles.year : styles.part)}
          />
        ))}
      </View>
      <FieldError>{refusal && errorText({ code: refusal })}</FieldError>
      {confirming && (
        <ConfirmSheet
          title={t('onboarding.birth.confirmTitle', { age: confirming.age })}
          message={t('onboarding.birth.confirmMessage', { date: inWords(confirming.birthDate) })}
          confirmLabel={t('onboarding.birth.confirm', { age: confirming.age })}
          cancelLabel={t('onboarding.birth.correct')}
          onConfirm={confirm}
          onClose={() => setConfirming(null)}
        />
      )}
    </StepPage>
  );
}

const styles = StyleSheet.create({
  parts: { gap: space.sm },
  row: { flexDirection: 'row' },
  part: { flex: 3 },
  year: { flex: 4 },
});
