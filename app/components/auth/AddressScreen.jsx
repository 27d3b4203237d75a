import { addressSchema } from '@adult-dating-chat/rules/schemas/signIn';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import SignInPage from './SignInPage';
import { requestCode } from '../../api/signIn';
import { deviceRegion } from '../../device/region';
import { errorText } from '../../utils/errors';
import Button from '../common/Button';
import TextField from '../common/TextField';

const METHODS = {
  email: {
    other: 'phone',
    input: { inputMode: 'email', autoComplete: 'email' },
    addressOf: (email) => ({ email }),
  },
  phone: {
    other: 'email',
    input: { inputMode: 'tel', autoComplete: 'tel' },
    addressOf: (phone) => ({ phone, region: deviceRegion() }),
  },
};

export default function AddressScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { method } = route.params;
  const { other, input, addressOf } = METHODS[method];
  const [typed, setTyped] = useState({ email: '', phone: '' });
  const blank = typed[method].trim() === '';

  const sending = useMutation({
    async mutationFn() {
      const address = await addressSchema.validate(addressOf(typed[method]));
      await requestCode(address);
      return address;
    },
  });

  function send() {
    if (blank || sending.isPending) return;
    sending.mutate(undefined, { onSuccess: (address) => navigation.navigate('Code', { address }) });
  }

  function edit(text) {
    setTyped({ ...typed, [method]: text });
    if (sending.isError) sending.reset();
  }

  function switchMethod() {
    sending.reset();
    navigation.setParams({ method: other });
  }

  return (
    <SignInPage
      title={t(`auth.${method}.title`)}
      lead={t('auth.addressLead')}
      action={{
        label: t('auth.sendCode'),
        disabled: blank,
        busy: sending.isPending,
        onPress: send,
      }}>
      <TextField
        key={method}
        label={t(`auth.${method}.label`)}
        hint={t(`auth.${method}.hint`)}
        error={sending.error && errorText(sending.error)}
        value={typed[method]}
        onChangeText={edit}
        onSubmitEditing={send}
        enterKeyHint="send"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        {...input}
      />
      <Button variant="plain" label={t(`auth.${method}.other`)} onPress={switchMethod} />
    </SignInPage>
  );
}
