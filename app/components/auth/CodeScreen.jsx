import { CODE_DIGITS } from '@adult-dating-chat/rules/limits';
import { codeSchema } from '@adult-dating-chat/rules/schemas/signIn';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import SignInPage from './SignInPage';
import { requestCode } from '../../api/signIn';
import { signIn, useIsTrial } from '../../caching/account';
import { showToast } from '../../stores/toast';
import { errorText } from '../../utils/errors';
import { fonts } from '../../utils/theme';
import Button from '../common/Button';
import HintBox from '../common/HintBox';
import TextField from '../common/TextField';

export default function CodeScreen({ route }) {
  const { t } = useTranslation();
  const { address } = route.params;
  const trial = useIsTrial();
  const [code, setCode] = useState('');
  const [error, setError] = useState(null);
  const blank = code.trim() === '';
  const reporting = { onMutate: () => setError(null), onError: setError };

  const verifying = useMutation({
    mutationFn: async () => signIn(address, await codeSchema.validate(code)),
    ...reporting,
  });
  const resending = useMutation({
    mutationFn: () => requestCode(address),
    onSuccess() {
      setCode('');
      showToast(t('auth.resent'));
    },
    ...reporting,
  });

  const verify = () => !blank && !verifying.isPending && verifying.mutate();

  function edit(text) {
    setCode(text);
    setError(null);
  }

  return (
    <SignInPage
      title={t('auth.codeTitle')}
      lead={t('auth.codeLead', { digits: CODE_DIGITS, address: address.email ?? address.phone })}
      action={{
        label: t('auth.signIn'),
        disabled: blank,
        busy: verifying.isPending,
        onPress: verify,
      }}>
      <TextField
        label={t('auth.codeLabel')}
        error={error && errorText(error)}
        value={code}
        onChangeText={edit}
        onSubmitEditing={verify}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        inputStyle={styles.code}
      />
      {trial && <HintBox icon="terminal-outline">{t('auth.trialCode')}</HintBox>}
      <Button
        variant="plain"
        label={t('auth.resend')}
        busy={resending.isPending}
        onPress={() => resending.mutate()}
      />
    </SignInPage>
  );
}

const styles = StyleSheet.create({
  code: { minHeight: 42, fontFamily: fonts.medium, fontSize: 24, letterSpacing: 6 },
});
