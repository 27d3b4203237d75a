import { NO_VIP_FILTERS } from '@adult-dating-chat/rules/limits';
import { DAY, MINUTE } from '@adult-dating-chat/rules/time';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { after, before, test } from 'node:test';

import { must } from '../testing/apiClient.js';
import { startTestServer } from '../testing/testServer.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

const buy = (member, order) => member.post('/billing/purchase', { planId: 'vip_week', ...order });
const me = async (member) => must(await member.get('/me')).user;
const codeOf = ({ body }) => body.error?.code;
const daysLeft = ({ vipUntil }) => Math.round((Date.parse(vipUntil) - server.clock.now()) / DAY);

test('a purchase makes a VIP, and tells their other devices', async () => {
  const ana = await server.join();
  assert.deepEqual(must(await ana.get('/billing/entitlement')), { entitlement: null });
  const told = once(await ana.connect(), 'me:changed');
  const { user } = must(await buy(ana, { source: 'play_store' }));
  await told;
  ana.disconnect();
  assert.equal(user.isVip, true);
  assert.equal(daysLeft(user), 7);
  assert.deepEqual(must(await ana.get('/billing/entitlement')).entitlement, {
    product: 'vip_week',
    expiresAt: user.vipUntil,
    source: 'play_store',
  });
});

test('a retried purchase counts once, and another one extends it', async () => {
  const ana = await server.join();
  const purchaseId = randomUUID();
  (await Promise.all([1, 2, 3].map(() => buy(ana, { purchaseId })))).forEach(must);
  assert.equal(daysLeft(await me(ana)), 7);
  assert.equal(daysLeft(must(await buy(ana, { planId: 'vip_month' })).user), 37);
});

test('a refusal, a bad order or an empty restore leaves the member free', async () => {
  const ana = await server.join();
  assert.equal(codeOf(await buy(ana, { outcome: 'refuse' })), 'payment_refused');
  for (const order of [{ planId: 'for_ever' }, { purchaseId: '1' }, { source: 'shop' }]) {
    assert.equal(codeOf(await buy(ana, order)), 'invalid_request');
  }
  assert.equal(must(await ana.post('/billing/restore')).user.isVip, false);
});

test('restore grants what the store holds, and not once that has run out', async () => {
  const ana = await server.join();
  const { vipUntil } = must(await buy(ana)).user;
  await server.db.deleteFrom('entitlements').where('userId', '=', ana.id).execute();
  assert.equal((await me(ana)).isVip, false);
  assert.equal(must(await ana.post('/billing/restore')).user.vipUntil, vipUntil);
  server.clock.advance(7 * DAY);
  assert.equal(must(await ana.post('/billing/restore')).user.isVip, false);
});

test('expiry brings the like limit back and resets the filters for good', async () => {
  const ana = await server.join();
  must(await buy(ana));
  const vipFilters = { ...NO_VIP_FILTERS, intention: ['casual'] };
  const preferences = { ageMin: 18, ageMax: 99, maxKm: 50, vipFilters };
  must(await ana.put('/me/preferences', preferences));
  assert.deepEqual(must(await buy(ana)).user.preferences.vipFilters, vipFilters);
  assert.equal(must(await ana.get('/discover')).likesLeft, null);

  server.clock.advance(14 * DAY);
  const lapsed = await me(ana);
  assert.deepEqual([lapsed.isVip, lapsed.preferences.vipFilters], [false, NO_VIP_FILTERS]);
  assert.equal(must(await ana.get('/discover')).likesLeft, 50);
  assert.equal(must(await ana.get('/billing/entitlement')).entitlement, null);
  assert.equal(codeOf(await ana.put('/me/preferences', preferences)), 'vip_required');
  assert.deepEqual(must(await buy(ana)).user.preferences.vipFilters, NO_VIP_FILTERS);
});

test('a boost lifts a VIP for 30 minutes, once in seven days', async () => {
  const location = { lat: 10, lng: 10 };
  const viewer = await server.join({ location });
  const best = await server.join({ location });
  const booster = await server.join({ location, intention: 'casual', vip: true });
  const first = async () => must(await viewer.get('/discover')).cards[0].id;
  assert.equal(codeOf(await viewer.post('/boost')), 'vip_required');
  assert.equal(await first(), best.id);

  must(await booster.post('/boost'));
  server.clock.advance(29 * MINUTE);
  assert.equal(await first(), booster.id);
  server.clock.advance(MINUTE);
  assert.equal(await first(), best.id);

  server.clock.advance(7 * DAY - 31 * MINUTE);
  assert.equal(codeOf(await booster.post('/boost')), 'boost_used');
  server.clock.advance(MINUTE);
  must(await booster.post('/boost'));
});

test('with the store off, nothing is on sale', async (t) => {
  const closed = await startTestServer({ env: { SANDBOX_STORE: 'off' } });
  t.after(() => closed.close());
  const ana = await closed.join();
  assert.deepEqual(must(await ana.get('/billing/plans')), { plans: [] });
  assert.equal(codeOf(await buy(ana)), 'store_off');
  assert.equal(must(await ana.post('/billing/restore')).user.isVip, false);
});
