import { addressSchema } from '@adult-dating-chat/rules/schemas/signIn';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { deviceRegion } from '../../device/region';
import { problemWith } from '../../utils/errors';
import { space } from '../../utils/theme';
import IconButton from '../common/IconButton';
import TextField from '../common/TextField';

const addressIn = (typed) =>
  /[@a-z]/i.test(typed) ? { email: typed } : { phone: typed, region: deviceRegion() };

/** Calls `onSearch` with a sign-in address, or with null once the field is emptied. */
export default function AddressSearch({ onSearch }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'moderation.sanctions' });
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState(null);

  function type(text) {
    setTyped(text);
    setProblem(null);
    if (text.trim() === '') onSearch(null);
  }

  function search() {
    if (typed.trim() === '') return;
    const found = problemWith(addressSchema, addressIn(typed));
    setProblem(found);
    if (!found) onSearch(addressIn(typed));
  }

  return (
    <View style={styles.row}>
      <TextField
        label={t('address')}
        value={typed}
        error={problem}
        inputMode="email"
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        onChangeText={type}
        onSubmitEditing={search}
        style={styles.field}
      />
      <IconButton icon="search" label={t('search')} onPress={search} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xs },
  field: { flex: 1 },
  button: { marginTop: space.md },
});
