import { profileSchema } from '@adult-dating-chat/rules/schemas/profile';

/** In order, each with the profile fields that it asks for. */
export const STEPS = [
  { name: 'birth', fields: ['birthDate'] },
  { name: 'identity', fields: ['displayName', 'gender', 'seekGenders'] },
  { name: 'character', fields: ['intention', 'interests', 'lifestyle', 'bio'] },
  { name: 'photos', fields: ['photos'] },
  { name: 'location', fields: [] },
  { name: 'rules', fields: [] },
];

export const isAnswered = ({ fields }, profile) =>
  fields.every((field) => profileSchema.fields[field].isValidSync(profile[field]));

/** The step that asks for a refusal's `field`, such as "photos[2]"; -1 if none does. */
export const stepAskingFor = (field) =>
  STEPS.findIndex(({ fields }) => fields.some((name) => field?.startsWith(name)));
