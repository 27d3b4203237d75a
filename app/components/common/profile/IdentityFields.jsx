import { NAME_LENGTH, textLength } from '@adult-dating-chat/rules/limits';
import { profileSchema } from '@adult-dating-chat/rules/schemas/profile';
import { GENDERS } from '@adult-dating-chat/rules/vocabulary';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { problemWith } from '../../../utils/errors';
import { space } from '../../../utils/theme';
import { optionsOf } from '../../../utils/vocabulary';
import ChoiceRow from '../ChoiceRow';
import Segmented from '../Segmented';
import Text from '../Text';
import TextField from '../TextField';

/** Name, gender and the genders sought. `onChange` gets the fields of `profile` that changed. */
export default function IdentityFields({ profile, onChange }) {
  const { t } = useTranslation();
  const [nameLeft, setNameLeft] = useState(profile.displayName !== '');
  // A name is not too short while its first letter is being typed.
  const judgeName = nameLeft || textLength(profile.displayName) >= NAME_LENGTH.min;
  const sought = GENDERS.map((value) => ({ value, label: t(`vocabulary.plural.${value}`) }));

  return (
    <>
      <TextField
        label={t('profileForm.name')}
        hint={t('profileForm.nameHint')}
        error={judgeName && problemWith(profileSchema.fields.displayName, profile.displayName)}
        value={profile.displayName}
        onChangeText={(displayName) => onChange({ displayName })}
        onBlur={() => setNameLeft(true)}
        autoCapitalize="words"
        autoComplete="given-name"
        autoCorrect={false}
      />
      <View style={styles.gender}>
        <Text variant="label">{t('profileForm.gender')}</Text>
        <Segmented
          label={t('profileForm.gender')}
          options={optionsOf(GENDERS)}
          value={profile.gender}
          onChange={(gender) => onChange({ gender })}
        />
      </View>
      <ChoiceRow
        question={t('profileForm.seekGenders')}
        subtitle={t('profileForm.seekGendersHint')}
        groups={[{ options: sought }]}
        min={1}
        value={profile.seekGenders}
        onChange={(seekGenders) => onChange({ seekGenders })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  gender: { gap: space.sm, marginVertical: space.sm },
});
