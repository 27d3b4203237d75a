import assert from 'node:assert/strict';
import { test } from 'node:test';

import { isAvailable, isVip, statusOf } from './standing.js';

test('ending one state uncovers the next, and lifts none', () => {
  const member = { deleting: true, banned: true, suspendedUntil: 10, paused: true };
  assert.equal(statusOf(member, 9), 'deleting');
  assert.equal(statusOf({ ...member, deleting: false, paused: false }, 10), 'banned');
  const suspended = { suspendedUntil: new Date(10), paused: true };
  assert.deepEqual([statusOf(suspended, 9), statusOf(suspended, 10)], ['suspended', 'paused']);
  assert.deepEqual([isAvailable(suspended, 9), isAvailable(suspended, 10)], [false, true]);
});

test('VIP ends at its moment', () => {
  assert.deepEqual(
    [9, 10].map((now) => isVip({ vipUntil: new Date(10) }, now)),
    [true, false]
  );
  assert.equal(isVip({ vipUntil: null }, 9), false);
});
