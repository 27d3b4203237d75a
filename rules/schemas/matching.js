import { boolean, object } from 'yup';

import { choice, choices, uuid, wholeNumber } from './fields.js';
import { AGE_RANGE, DISTANCE_KM } from '../limits.js';
import { INTENTIONS, INTERESTS, LIFESTYLE_TAGS } from '../vocabulary.js';

const age = wholeNumber(AGE_RANGE, 'age_range_invalid').required('age_range_invalid');

export const preferencesSchema = object({
  ageMin: age,
  ageMax: age,
  maxKm: wholeNumber(DISTANCE_KM, 'distance_invalid').required('distance_invalid'),
  vipFilters: object({
    intention: choices(INTENTIONS).default([]),
    interests: choices(INTERESTS).default([]),
    lifestyle: choices(LIFESTYLE_TAGS).default([]),
    verifiedOnly: boolean().default(false),
  }).nullable(),
}).test('order', 'age_range_invalid', ({ ageMin, ageMax }) => !(ageMin > ageMax));

export const swipeSchema = object({ id: uuid(), toId: uuid(), action: choice(['like', 'pass']) });
