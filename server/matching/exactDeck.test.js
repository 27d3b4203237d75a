import { DAY, MINUTE } from '@adult-dating-chat/rules/time';
import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';

import { must } from '../testing/apiClient.js';
import { kmBetween, readWorld } from '../testing/bruteForce.js';
import { anyMemberAround, assertExactDeck, PLACES, SEED, START } from '../testing/deckCheck.js';
import {
  addMembers,
  addReport,
  alike,
  setSanction,
  setVipUntil,
  stoppedClock,
} from '../testing/population.js';
import { startTestServer } from '../testing/testServer.js';

let server;
before(async () => (server = await startTestServer({ clock: stoppedClock(START) })));
beforeEach(() => server.db.deleteFrom('users').execute());
after(() => server.close());

const add = (...columnSets) => addMembers(server.db, columnSets);
const idsOf = (some) => some.map((one) => one.id);
const deckOf = async (member, query = '') =>
  idsOf(must(await member.at(server).get(`/discover?${query}`)).cards);
const inFuture = (ms) => new Date(server.clock.now() + ms);

for (const [where, centre] of Object.entries(PLACES)) {
  test(`decks equal brute force ${where}`, async () => {
    const crowd = await add(...fc.sample(anyMemberAround(centre), { seed: SEED, numRuns: 300 }));
    const world = await readWorld(server.db);
    const anyMember = fc.constantFrom(...crowd);
    let cardsSeen = 0;
    await fc.assert(
      fc.asyncProperty(
        anyMember,
        fc.integer({ min: 1, max: 50 }),
        fc.uniqueArray(anyMember, { maxLength: 12 }),
        async (viewer, limit, held) => {
          const asked = { limit, exclude: idsOf(held) };
          const deck = await assertExactDeck(viewer.at(server), world, server.clock.now(), asked);
          cardsSeen += deck.cards.length;
        }
      ),
      { seed: SEED, numRuns: 30 }
    );
    assert.ok(cardsSeen > 100);
  });
}

test('the radius holds to the grid point, and an empty deck names the next distance', async () => {
  const [inside, outside] = [0.44, 0.45].map((north) => ({ lat: north, lng: 0 }));
  const origin = { lat: 0, lng: 0 };
  assert.ok(kmBetween(origin, inside) < 50 && kmBetween(origin, outside) > 50);
  const [viewer, near] = await add(origin, { ...inside, maxKm: 1 }, outside);
  assert.deepEqual(await deckOf(viewer), [near.id]);
  const { body } = await viewer.at(server).get(`/discover?exclude=${near.id}`);
  assert.deepEqual([body.cards, body.nearestKm], [[], 51]);
});

test('equal scores go by ascending id, also across the cut', async () => {
  const [viewer, ...twins] = await add(...alike(60));
  assert.deepEqual(await deckOf(viewer, 'limit=7'), idsOf(twins).sort().slice(0, 7));
});

test('a birthday moves someone in and out of range at midnight UTC', async () => {
  const [viewer, turning30, turning31] = await add(
    { ageMin: 30, ageMax: 30 },
    { birthDate: '1998-03-01' },
    { birthDate: '1997-03-01' }
  );
  server.clock.advance(Date.parse('2028-03-01') - 1 - server.clock.now());
  assert.deepEqual(await deckOf(viewer), [turning31.id]);
  server.clock.advance(1);
  assert.deepEqual(await deckOf(viewer), [turning30.id]);
});

test('a boost lifts a rank until it ends, and neither shows nor passes a filter', async () => {
  const boostUntil = inFuture(MINUTE);
  const [viewer, best, boosted] = await add(
    { seekGenders: ['woman'] },
    {},
    { intention: 'chat', boostUntil },
    { gender: 'man', boostUntil }
  );
  const { cards } = must(await viewer.at(server).get('/discover'));
  assert.deepEqual(
    cards.map(({ id, compatibility }) => [id, compatibility]),
    [
      [boosted.id, 65],
      [best.id, 85],
    ]
  );
  server.clock.advance(MINUTE);
  assert.deepEqual(await deckOf(viewer), [best.id, boosted.id]);
});

test('a suspension, and a VIP’s filters, end by the clock alone', async () => {
  const vipFilters = { intention: [], interests: [], lifestyle: [], verifiedOnly: true };
  const [viewer, suspended, unverified] = await add(
    { vipFilters },
    { verification: 'approved' },
    { intention: 'chat' }
  );
  await setSanction(server.db, suspended, { suspendedUntil: inFuture(DAY) });
  await setVipUntil(server.db, viewer, inFuture(2 * DAY));
  assert.deepEqual(await deckOf(viewer), []);
  server.clock.advance(DAY);
  assert.deepEqual(await deckOf(viewer), [suspended.id]);
  server.clock.advance(DAY);
  assert.deepEqual(await deckOf(viewer), [suspended.id, unverified.id]);
});

test('the third open report hides a member until one is closed', async () => {
  const [viewer, reported] = await add({}, {});
  await addReport(server.db, reported);
  await addReport(server.db, reported);
  await addReport(server.db, reported, { countsTowardsHiding: false });
  assert.deepEqual(await deckOf(viewer), [reported.id]);
  await addReport(server.db, reported, { reason: 'other' });
  assert.deepEqual(await deckOf(viewer), []);
  const close = server.db.updateTable('reports').set({ state: 'dismissed' });
  await close.where('reason', '=', 'other').execute();
  assert.deepEqual(await deckOf(viewer), [reported.id]);
});

test('unfinished and unplaced members are not offered, and a card gives nothing private', async () => {
  const [viewer, , unplaced] = await add({}, { onboardedAt: null }, { lat: null, lng: null }, {});
  const { cards } = must(await viewer.at(server).get('/discover'));
  assert.equal(cards.length, 1);
  assert.equal(
    Object.keys(cards[0]).sort().join(' '),
    'age bio compatibility displayName distanceKm id intention interests isSample lifestyle ' +
      'photos sharedInterests sharedLifestyle verified'
  );
  assert.equal((await unplaced.at(server).get('/discover')).body.error.code, 'location_required');
  for (const query of ['limit=0', 'limit=51', 'limit=many', 'exclude=nobody']) {
    assert.equal((await viewer.at(server).get(`/discover?${query}`)).status, 400);
  }
});
