// The index with tiny regions and the whole vocabulary, which crowds made through the database
// would take too long to reach.
import { AGE_RANGE, INTEREST_COUNT } from '@adult-dating-chat/rules/limits';
import { INTERESTS, LIFESTYLE_GROUPS, LIFESTYLE_TAGS } from '@adult-dating-chat/rules/vocabulary';
import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MemberIndex } from './MemberIndex.js';
import { Search } from './Search.js';
import { SIFT_ROWS } from './Sieve.js';
import { expectedDeck } from '../../testing/bruteForce.js';
import { anyMemberAround, PLACES, SEED, START } from '../../testing/deckCheck.js';

const NOW = Date.parse(START);
const NO_HISTORY = { sanctions: [], entitlements: [], reports: [], blocks: [], swipes: [] };

const sample = (any, numRuns) => fc.sample(fc.noBias(any), { seed: SEED, numRuns });

const someOf = (tags, minLength, maxLength) =>
  fc.oneof(
    fc.subarray(tags, { minLength, maxLength }),
    fc.subarray(tags.slice(-maxLength - 2), { minLength, maxLength })
  );

const anyExtras = fc.record({
  id: fc.uuid(),
  interests: someOf(INTERESTS, INTEREST_COUNT.min, INTEREST_COUNT.max),
  lifestyle: someOf(LIFESTYLE_TAGS, 0, Object.keys(LIFESTYLE_GROUPS).length),
  boostUntil: fc.integer({ min: -200, max: 5 }).map((minutes) => NOW + minutes * 60_000),
});

const crowdAround = (centre, size, columns) =>
  sample(fc.tuple(anyMemberAround(centre), anyExtras), size).map(([member, extras], place) => ({
    ...member,
    ...extras,
    number: place + 1,
    openReporters: 0,
    ...columns,
  }));

function assertExact(index, users, viewers) {
  const idOf = new Map(users.map(({ number, id }) => [number, id]));
  let cardsSeen = 0;
  for (const viewer of viewers) {
    const limit = [1, 20, 50][viewer.number % 3];
    const expected = expectedDeck({ ...NO_HISTORY, users }, viewer.id, NOW, { limit, exclude: [] });
    const search = new Search(index, viewer, NOW);
    assert.deepEqual(
      { ids: search.best(limit).map((number) => idOf.get(number)), count: search.count() },
      { ids: expected.cards.map((card) => card.id), count: expected.count }
    );
    cardsSeen += expected.cards.length;
  }
  assert.ok(cardsSeen > viewers.length);
}

for (const [where, centre] of Object.entries(PLACES)) {
  test(`halved regions equal brute force ${where}, also after members move and leave`, () => {
    const index = new MemberIndex({ crowd: 40 });
    const users = crowdAround(centre, 3000);
    for (const user of users) index.put(user, NOW);
    assert.ok(index.buckets.filter((bucket) => bucket?.size).length > 50);
    assertExact(index, users, users.slice(0, 40));

    for (const { number } of users.splice(0, 1500)) index.remove(number);
    for (const [place, user] of users.slice(0, 700).entries()) {
      const { lat, lng, intention, interests } = users.at(-1 - place);
      index.put(Object.assign(user, { lat, lng, intention, interests }), NOW);
    }
    assertExact(index, users, users.slice(680, 720));
  });
}

test('a crowd on one grid point, which no region can part, equals brute force', () => {
  const centre = PLACES['in a city'];
  const alike = { ...centre, gender: 'woman', intention: 'chat' };
  const users = crowdAround(centre, 2 * SIFT_ROWS, alike);
  const index = new MemberIndex();
  for (const user of users) index.put(user, NOW);
  assertExact(index, users, users.slice(0, 90));
});

test('every age and age range, across the bands of the sieve, equals brute force', () => {
  const anyAges = fc.record({
    born: fc.date({
      min: new Date('1920-01-01'),
      max: new Date('2010-02-28'),
      noInvalidDate: true,
    }),
    from: fc.integer(AGE_RANGE),
    to: fc.integer({ ...AGE_RANGE, max: AGE_RANGE.max + 20 }),
  });
  const users = crowdAround(PLACES['in a city'], 1500, { maxKm: 300 });
  const index = new MemberIndex();
  for (const [place, { born, from, to }] of sample(anyAges, users.length).entries()) {
    const birthDate = born.toISOString().slice(0, 10);
    const [ageMin, ageMax] = [Math.min(from, to), Math.min(Math.max(from, to), AGE_RANGE.max)];
    index.put(Object.assign(users[place], { birthDate, ageMin, ageMax }), NOW);
  }
  assertExact(index, users, users.slice(0, 300));
});
