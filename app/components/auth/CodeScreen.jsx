import { CODE_DIGITS } from '@adult-dating-chat/rules/limits';
import { codeSchema } from '@adult-dating-chat/rules/schemas/signIn';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { requestCode } from '../../api/signIn';
import { signIn, useIsTrial } from '../../caching/account';
import { showToast } from '../../stores/toast';
import { errorText } from '../../utils/errors';
import { fonts } from '../../utils/theme';
import BackHeader from '../common/BackHeader';
import Button from '../common/Button';
import Headline from '../common/Headline';
import HintBox from '../common/HintBox';
import Screen from '../common/Screen';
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
    <Screen
      scroll
      header={<BackHeader />}
      footer={
        <Button
          label={t('auth.signIn')}
          disabled={blank}
          busy={verifying.isPending}
          onPress={verify}
        />
      }>
      <Headline
        title={t('auth.codeTitle')}
        lead={t('auth.codeLead', { digits: CODE_DIGITS, address: address.email ?? address.phone })}
      />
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
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { minHeight: 42, fontFamily: fonts.medium, fontSize: 24, letterSpacing: 6 },
});
