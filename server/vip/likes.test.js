import { PAGE_SIZE, SUSPENSION_LENGTH } from '@adult-dating-chat/rules/limits';
import { DAY } from '@adult-dating-chat/rules/time';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';

import { scenesOn } from '../safety/testing/scenes.js';
import { must } from '../testing/apiClient.js';
import { startTestServer } from '../testing/testServer.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

const likesOf = async (member, cursor = '') => must(await member.get(`/likes?cursor=${cursor}`));
const idsOf = (people) => people.map(({ id }) => id);

async function admire(member, count, traits = () => ({})) {
  const admirers = [];
  while (admirers.length < count) {
    admirers.push(await server.join(traits(admirers.length)));
    must(await admirers.at(-1).swipe(member));
  }
  return admirers;
}

test('a VIP pages through every admirer once, most compatible first', async () => {
  const ana = await server.join({ vip: true });
  const admirers = await admire(ana, PAGE_SIZE + 3, (n) => ({
    intention: n % 2 ? 'casual' : 'long_term',
  }));
  const first = await likesOf(ana);
  const second = await likesOf(ana, first.next);
  const cards = [...first.cards, ...second.cards];
  const scores = cards.map((card) => card.compatibility);
  assert.deepEqual([first.count, first.cards.length, second.next], [53, PAGE_SIZE, null]);
  assert.deepEqual(idsOf(cards).sort(), idsOf(admirers).sort());
  assert.ok(scores[0] > scores.at(-1));
  assert.deepEqual(
    scores,
    scores.toSorted((one, other) => other - one)
  );
});

test('a free member’s count falls only when a pass can no longer be undone', async () => {
  const ana = await server.join();
  const [admirer] = await admire(ana, 2);
  const passId = randomUUID();
  must(await ana.swipe(admirer, 'pass', passId));
  assert.deepEqual(await likesOf(ana), { count: 2, cards: [], next: null });
  must(await ana.post('/swipes/undo', { id: passId }));
  must(await ana.swipe(admirer, 'pass'));
  assert.equal((await likesOf(ana)).count, 2);
  must(await ana.swipe(await server.join(), 'pass'));
  assert.equal((await likesOf(ana)).count, 1);
});

test('the answered and the unavailable leave the list', async () => {
  const ana = await server.join({ vip: true });
  const [waiting, liked, passed, blocked, leaving] = await admire(ana, 5);
  assert.ok(must(await ana.swipe(liked)).match);
  must(await ana.swipe(passed, 'pass'));
  must(await ana.post('/blocks', { userId: blocked.id }));
  must(await leaving.delete('/me'));
  const { count, cards } = await likesOf(ana);
  assert.deepEqual([count, idsOf(cards)], [1, [waiting.id]]);
});

test('banned, suspended and deleting admirers leave, and the suspended one returns by the clock', async () => {
  const { sanction } = scenesOn(server);
  const [vip, free] = [await server.join({ vip: true }), await server.join()];
  const admirers = await admire(vip, 4);
  for (const admirer of admirers) must(await admirer.swipe(free));
  async function assertLikedBy(...expected) {
    const { count, cards } = await likesOf(vip);
    assert.deepEqual(idsOf(cards).sort(), idsOf(expected).sort());
    assert.deepEqual([count, (await likesOf(free)).count], [expected.length, expected.length]);
  }

  const [staying, banned, suspended, leaving] = admirers;
  await assertLikedBy(...admirers);
  await sanction(banned, 'ban');
  await assertLikedBy(staying, suspended, leaving);
  await sanction(suspended, 'suspend');
  await assertLikedBy(staying, leaving);
  must(await leaving.delete('/me'));
  await assertLikedBy(staying);

  server.clock.advance(SUSPENSION_LENGTH - DAY);
  await assertLikedBy(staying);
  server.clock.advance(DAY);
  await assertLikedBy(staying, suspended);
});

test('once VIP has run out, only the count is given', async () => {
  const ana = await server.join();
  must(await ana.post('/billing/purchase', { planId: 'vip_week' }));
  await admire(ana, 1);
  assert.equal((await likesOf(ana)).cards.length, 1);
  server.clock.advance(7 * DAY);
  assert.deepEqual(await likesOf(ana), { count: 1, cards: [], next: null });
});
