import {
  GENDERS,
  INTENTIONS,
  INTERESTS,
  LIFESTYLE_TAGS,
} from '@adult-dating-chat/rules/vocabulary';
import * as fc from 'fast-check';
import assert from 'node:assert/strict';

import { LISBON, must } from './apiClient.js';
import { expectedDeck } from './bruteForce.js';

/** Set TEST_SEED to explore other cases. */
export const SEED = Number(process.env.TEST_SEED ?? 20280229);

/** Hours before a 29 February, so that passing time crosses birthdays. */
export const START = '2028-02-28T20:00:00Z';

export const PLACES = {
  'in a city': LISBON,
  'at (0, 0)': { lat: 0, lng: 0 },
  'across the date line': { lat: -16.8, lng: 180 },
  'across the date line in the Arctic': { lat: 71, lng: -179.99 },
  'at the North Pole': { lat: 90, lng: 0 },
  'near the South Pole': { lat: -89.5, lng: 45 },
};

// Few tags, from both ends of each list, so that overlaps and ties are common.
const interests = [...INTERESTS.slice(0, 3), ...INTERESTS.slice(28, 32), ...INTERESTS.slice(-3)];
const lifestyle = [0, 2, 8, 15, 19].map((place) => LIFESTYLE_TAGS[place]);

const mostly = (usual, rare) => fc.oneof({ arbitrary: usual, weight: 3 }, rare);
const plain = (fields) => fc.record(fields, { noNullPrototype: true });

export const anyProfile = plain({
  gender: fc.constantFrom(...GENDERS),
  seekGenders: mostly(fc.constant(GENDERS), fc.subarray(GENDERS, { minLength: 1 })),
  intention: fc.constantFrom(...INTENTIONS),
  interests: fc.subarray(interests, { minLength: 3 }),
  lifestyle: fc.subarray(lifestyle),
  verification: fc.constantFrom('none', 'pending', 'approved'),
  birthDate: fc
    .tuple(
      fc.constantFrom(1924, 1928, 1996, 2000, 2004),
      fc.constantFrom('02-28', '02-29', '03-01', '03-02', '03-09', '12-31')
    )
    .map((parts) => parts.join('-')),
});

export const anyRanges = plain({
  ageMin: mostly(fc.constant(18), fc.constantFrom(24, 28, 32, 99)),
  ageMax: mostly(fc.constant(99), fc.constantFrom(23, 27, 31)),
  maxKm: fc.oneof(fc.constantFrom(1, 10, 50, 300), fc.integer({ min: 1, max: 300 })),
}).map((ranges) => ({ ...ranges, ageMax: Math.max(ranges.ageMin, ranges.ageMax) }));

export const anyVipFilters = plain({
  intention: mostly(fc.constant([]), fc.subarray(INTENTIONS)),
  interests: fc.subarray(interests, { maxLength: 2 }),
  lifestyle: mostly(fc.constant([]), fc.subarray(lifestyle)),
  verifiedOnly: mostly(fc.constant(false), fc.constant(true)),
});

/** Grid points from one street away to a few hundred kilometres; any longitude near a pole. */
export function anyPlaceAround({ lat, lng }) {
  const steps = fc.oneof(...[2, 30, 300].map((max) => fc.integer({ min: -max, max })));
  const east = Math.abs(lat) > 85 ? fc.integer({ min: -18000, max: 18000 }) : steps;
  return fc.tuple(steps, east).map(([north, eastward]) => {
    const lngSteps = Math.round(lng * 100) + eastward;
    return {
      lat: Math.max(-9000, Math.min(9000, Math.round(lat * 100) + north)) / 100,
      lng: (Math.abs(lngSteps) > 18000 ? lngSteps - Math.sign(lngSteps) * 36000 : lngSteps) / 100,
    };
  });
}

export const anyMemberAround = (centre) =>
  fc
    .tuple(anyProfile, anyRanges, anyPlaceAround(centre))
    .map((parts) => Object.assign({}, ...parts));

/** Holds the server's deck and count against brute force, and returns the expected answer. */
export async function assertExactDeck(client, world, now, { limit = 20, exclude = [] } = {}) {
  const expected = expectedDeck(world, client.id, now, { limit, exclude });
  const deck = must(await client.get(`/discover?limit=${limit}&exclude=${exclude}`));
  const { preferences } = must(await client.get('/me')).user;
  const { count } = must(await client.post('/discover/count', preferences));
  const cards = deck.cards.map(({ id, age, distanceKm, compatibility }) => ({
    id,
    age,
    distanceKm,
    compatibility,
  }));
  assert.deepEqual({ cards, gone: deck.gone, nearestKm: deck.nearestKm, count }, expected);
  return expected;
}
