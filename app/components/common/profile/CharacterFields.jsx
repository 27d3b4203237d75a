import { BIO_LENGTH, INTEREST_COUNT, textLength } from '@adult-dating-chat/rules/limits';
import { profileSchema } from '@adult-dating-chat/rules/schemas/profile';
import { INTENTIONS, INTEREST_GROUPS, LIFESTYLE_GROUPS } from '@adult-dating-chat/rules/vocabulary';
import { useTranslation } from 'react-i18next';

import { problemWith } from '../../../utils/errors';
import { groupsOf, optionsOf } from '../../../utils/vocabulary';
import ChoiceRow from '../ChoiceRow';
import TextField from '../TextField';

/** Intention, interests, lifestyle and bio. `onChange` gets the fields of `profile` that changed. */
export default function CharacterFields({ profile, onChange }) {
  const { t } = useTranslation();
  const bioCount = t('profileForm.bioCount', { count: textLength(profile.bio), ...BIO_LENGTH });

  return (
    <>
      <ChoiceRow
        question={t('profileForm.intention')}
        groups={[{ options: optionsOf(INTENTIONS) }]}
        single
        value={profile.intention}
        onChange={(intention) => onChange({ intention })}
      />
      <ChoiceRow
        question={t('profileForm.interests')}
        placeholder={t('profileForm.interestsHint', INTEREST_COUNT)}
        subtitle={t('profileForm.interestsHint', INTEREST_COUNT)}
        groups={groupsOf(INTEREST_GROUPS)}
        {...INTEREST_COUNT}
        value={profile.interests}
        onChange={(interests) => onChange({ interests })}
      />
      <ChoiceRow
        question={t('profileForm.lifestyle')}
        placeholder={t('profileForm.optional')}
        subtitle={t('profileForm.lifestyleHint')}
        groups={groupsOf(LIFESTYLE_GROUPS)}
        onePerGroup
        value={profile.lifestyle}
        onChange={(lifestyle) => onChange({ lifestyle })}
      />
      <TextField
        label={t('profileForm.bio')}
        count={bioCount}
        error={problemWith(profileSchema.fields.bio, profile.bio)}
        multiline
        value={profile.bio}
        onChangeText={(bio) => onChange({ bio })}
      />
    </>
  );
}
