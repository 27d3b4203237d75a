import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { compareProfiles } from './compatibility.js';
import { countBits, highInterestMask, lowInterestMask } from './traits.js';
import { INTERESTS } from '../vocabulary.js';

const ana = { intention: 'chat', interests: ['art', 'tea', 'yoga'], lifestyle: ['vegan', 'sober'] };

test('the score is the weighted sum of its four terms', () => {
  const ben = { intention: 'chat', interests: ['tea', 'art', 'cars'], lifestyle: ['sober'] };
  assert.deepEqual(compareProfiles(ana, ben, 10, 50), {
    sharedInterests: ['tea', 'art'],
    sharedLifestyle: ['sober'],
    terms: { interests: 0.5, intention: 1, lifestyle: 0.5, distance: 0.8 },
    percent: 65,
  });
});

test('empty lifestyles share nothing, and distance never counts against', () => {
  const plain = { ...ana, lifestyle: [] };
  assert.equal(compareProfiles(plain, plain, 0, 50).percent, 85);
  assert.equal(compareProfiles(plain, plain, 5000, 50).percent, 70);
  assert.equal(compareProfiles(plain, plain, null, 50).percent, 70);
});

test('bit masks count shared interests as sets do', () => {
  fc.assert(
    fc.property(fc.subarray(INTERESTS), fc.subarray(INTERESTS), (mine, theirs) => {
      const [low, high] = [lowInterestMask, highInterestMask].map(
        (mask) => mask(mine) & mask(theirs)
      );
      assert.equal(countBits(low, high), mine.filter((tag) => theirs.includes(tag)).length);
    }),
    { seed: 1, numRuns: 1000 }
  );
});
