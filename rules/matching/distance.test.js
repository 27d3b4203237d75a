import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { distanceKm, roundCoordinate, shownKm } from './distance.js';

const HALF_WAY_ROUND = Math.PI * 6371.0088;
const at = (lat, lng) => ({ lat, lng });
const degrees = (max) => fc.double({ min: -max, max, noNaN: true });
const anyPoint = fc.record({ lat: degrees(90), lng: degrees(180) });

test('distances agree with geometry at the equator, the poles and the date line', () => {
  for (const [from, to, arc] of [
    [at(0, 0), at(0, 180), 180],
    [at(0, 179.5), at(0, -179.5), 1],
    [at(90, 10), at(90, -120), 0],
    [at(89, 0), at(89, 180), 2],
    [at(45, 0), at(45, 90), 60],
  ]) {
    assert.ok(Math.abs(distanceKm(from, to) - (HALF_WAY_ROUND * arc) / 180) < 1e-6);
  }
});

test('distance is the same both ways, and no detour is shorter', () => {
  fc.assert(
    fc.property(anyPoint, anyPoint, anyPoint, (a, b, c) => {
      assert.equal(distanceKm(a, b), distanceKm(b, a));
      assert.ok(distanceKm(a, c) <= distanceKm(a, b) + distanceKm(b, c) + 1e-3);
    }),
    { seed: 1, numRuns: 2000 }
  );
});

test('positions round to two decimals as written, and a shown distance is at least 1 km', () => {
  assert.deepEqual([1.005, -1.005, 38.7249, -0.004].map(roundCoordinate), [1.01, -1.01, 38.72, 0]);
  assert.deepEqual([0, 1.49, 1.5].map(shownKm), [1, 1, 2]);
});
