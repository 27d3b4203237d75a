import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { ageOn, birthDateRefusal } from './age.js';

test('age rises by one at midnight UTC on each birthday', () => {
  const range = { min: new Date('1900-01-01'), max: new Date('2020-01-01'), noInvalidDate: true };
  fc.assert(
    fc.property(fc.date(range), fc.integer({ min: 1, max: 120 }), (born, years) => {
      const birthDate = born.toISOString().slice(0, 10);
      const birthday = Date.UTC(
        born.getUTCFullYear() + years,
        born.getUTCMonth(),
        born.getUTCDate()
      );
      assert.deepEqual(
        [ageOn(birthDate, birthday - 1), ageOn(birthDate, birthday)],
        [years - 1, years]
      );
    }),
    { seed: 1, numRuns: 2000 }
  );
});

test('someone born on 29 February comes of age on 1 March', () => {
  assert.equal(birthDateRefusal('2008-02-29', Date.parse('2026-02-28T23:59:59Z')), 'underage');
  assert.equal(birthDateRefusal('2008-02-29', Date.parse('2026-03-01')), null);
});

test('impossible and future dates are told apart from being too young', () => {
  const now = Date.parse('2026-06-15');
  for (const date of [
    '1990-02-30',
    '1999-02-29',
    '1990-13-01',
    '90-01-01',
    '1899-12-31',
    '',
    1990,
  ]) {
    assert.equal(birthDateRefusal(date, now), 'birth_date_invalid', String(date));
  }
  assert.equal(birthDateRefusal('2026-06-16', now), 'birth_date_future');
  assert.equal(birthDateRefusal('2026-06-15', now), 'underage');
});
