import { boolean, number, object, string } from 'yup';

import { choice, choices, distinct, text } from './fields.js';
import { BIO_LENGTH, INTEREST_COUNT, NAME_LENGTH, PHOTO_COUNT } from '../limits.js';
import { GENDERS, INTENTIONS, INTERESTS, LIFESTYLE_GROUPS, LIFESTYLE_TAGS } from '../vocabulary.js';

// Controls and direction overrides would let a name rewrite the text around it.
const tidyName = (name) =>
  typeof name === 'string'
    ? name
        .normalize('NFC')
        .replace(/[\u200b\u202a-\u202e\u2066-\u2069]/g, '')
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim()
    : name;

const hasOnePerGroup = (tags) =>
  Object.values(LIFESTYLE_GROUPS).every(
    (group) => group.filter((tag) => tags.includes(tag)).length <= 1
  );

export const storageKeySchema = string()
  .required('photo_unusable')
  .matches(/^[\w-]{1,64}$/, 'photo_unusable');

/** The birth date needs the time, so `birthDateRefusal` in age.js judges it. */
export const profileSchema = object({
  birthDate: string().typeError('birth_date_invalid'),
  displayName: text(NAME_LENGTH, 'name_length')
    .transform(tidyName)
    .required('name_length')
    .matches(/[\p{L}\p{N}\p{S}]/u, { message: 'name_invisible', excludeEmptyString: true }),
  gender: choice(GENDERS, 'gender_required'),
  seekGenders: choices(GENDERS).required('seek_genders_required').min(1, 'seek_genders_required'),
  intention: choice(INTENTIONS, 'intention_required'),
  interests: choices(INTERESTS)
    .required('interests_count')
    .min(INTEREST_COUNT.min, 'interests_count')
    .max(INTEREST_COUNT.max, 'interests_count'),
  lifestyle: choices(LIFESTYLE_TAGS)
    .default([])
    .test('groups', 'lifestyle_conflict', hasOnePerGroup),
  bio: text(BIO_LENGTH, 'bio_length').nullable().default(''),
  photos: distinct(storageKeySchema)
    .required('photos_required')
    .min(PHOTO_COUNT.min, 'photos_required')
    .max(PHOTO_COUNT.max, 'photos_too_many'),
  acceptsSafetyRules: boolean().required('safety_rules_required').isTrue('safety_rules_required'),
});

const degrees = (limit) =>
  number()
    .typeError('location_invalid')
    .min(-limit, 'location_invalid')
    .max(limit, 'location_invalid');

export const locationSchema = object({
  lat: degrees(90),
  lng: degrees(180),
  cityId: string().typeError('location_invalid'),
}).test('one place', 'location_invalid', ({ lat, lng, cityId }) =>
  cityId === undefined
    ? lat !== undefined && lng !== undefined
    : lat === undefined && lng === undefined
);

export const pausedSchema = object({ paused: boolean().required() });
