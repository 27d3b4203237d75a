import { DAY, HOUR } from '@adult-dating-chat/rules/time';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { after, before, test } from 'node:test';

import { must } from '../testing/apiClient.js';
import {
  addMembers,
  alike,
  setSanction,
  setVipUntil,
  stoppedClock,
} from '../testing/population.js';
import { startTestServer } from '../testing/testServer.js';

let server;
before(async () => (server = await startTestServer({ clock: stoppedClock('2030-01-01') })));
after(() => server.close());

async function people(count, columns) {
  const members = await addMembers(server.db, alike(count, columns));
  return members.map((member) => ({ ...member.at(server), addressHash: member.addressHash }));
}
const refusalOf = async (request) => (await request).body.error?.code;
const matchIdsOf = async (member, list = '/matches') =>
  must(await member.get(list)).matches.map((match) => match.id);

test('a mutual like makes one match, and both members hear of it', async (t) => {
  const [ana, ben] = await people(2);
  t.after(() => [ana, ben].forEach((member) => member.disconnect()));
  const sockets = await Promise.all([ana.connect(), ben.connect()]);
  const heard = Promise.all(sockets.map((socket) => once(socket, 'match:new')));
  assert.equal(must(await ana.swipe(ben)).match, null);
  const { match } = must(await ben.swipe(ana));
  assert.equal(match.member.id, ana.id);
  assert.deepEqual(
    (await heard).map(([{ id, member }]) => [id, member.id]),
    [
      [match.id, ben.id],
      [match.id, ana.id],
    ]
  );
  must(await ben.post(`/matches/${match.id}/seen`));
  assert.deepEqual(await matchIdsOf(ben, '/matches/unseen'), []);
  assert.deepEqual(await matchIdsOf(ana, '/matches/unseen'), [match.id]);
});

test('a retry gets the first answer, and a second swipe changes nothing', async () => {
  const [ana, ben, cat] = await people(3);
  const id = randomUUID();
  await ben.swipe(ana);
  const first = must(await ana.swipe(ben, 'like', id));
  assert.deepEqual(must(await ana.swipe(ben, 'like', id)), first);

  await cat.swipe(ana);
  await ana.swipe(cat, 'pass');
  const second = must(await ana.swipe(cat, 'like'));
  assert.deepEqual([second.match, second.likesLeft], [null, 49]);
});

test('a like is saved whatever the preferences have become', async () => {
  const [ana] = await people(1, { seekGenders: ['man'] });
  const [far] = await people(1, { lat: 0, lng: 0, paused: true });
  assert.ok(await server.match(ana, far));
});

test('unknown, blocking, suspended and banned people get one neutral refusal', async () => {
  const [ana, blocker, suspended, banned] = await people(4);
  must(await blocker.post('/blocks', { userId: ana.id }));
  await setSanction(server.db, suspended, { suspendedUntil: new Date(server.clock.now() + DAY) });
  await setSanction(server.db, banned, { banned: true });
  for (const target of [{ id: randomUUID() }, ana, blocker, suspended, banned]) {
    assert.equal(await refusalOf(ana.swipe(target)), 'unavailable');
  }
  assert.equal(must(await ana.get('/discover')).likesLeft, 50);
});

test('like 51 is refused even if it would match, and likes return one by one', async () => {
  const [ana, admirer, passed, ...others] = await people(54);
  const firstAt = server.clock.now();
  await admirer.swipe(ana);
  await ana.swipe(others.pop());
  server.clock.advance(HOUR);
  for (const other of others.splice(0, 49)) must(await ana.swipe(other));

  assert.equal(await refusalOf(ana.swipe(admirer)), 'out_of_likes');
  const { likesLeft, likesResetAt } = must(await ana.swipe(passed, 'pass'));
  assert.deepEqual([likesLeft, Date.parse(likesResetAt)], [0, firstAt + DAY]);
  server.clock.advance(DAY - HOUR - 1);
  assert.equal(await refusalOf(ana.swipe(admirer)), 'out_of_likes');
  server.clock.advance(1);
  assert.ok(must(await ana.swipe(admirer)).match);
  assert.equal(await refusalOf(ana.swipe(others[0])), 'out_of_likes');

  await setVipUntil(server.db, ana, server.clock.now() + DAY);
  assert.equal(must(await ana.swipe(others[0])).likesLeft, null);
});

test('only the latest swipe can be undone, and only if it is a pass', async () => {
  const [ana, ben, cat, dan] = await people(4);
  const [older, latest, like] = [randomUUID(), randomUUID(), randomUUID()];
  const undo = (id, member = ana) => member.post('/swipes/undo', { id });
  await ana.swipe(ben, 'pass', older);
  await ana.swipe(cat, 'pass', latest);
  assert.equal(await refusalOf(undo(older)), 'nothing_to_undo');
  assert.equal(await refusalOf(undo(latest, ben)), 'nothing_to_undo');
  assert.equal(must(await undo(latest)).card.id, cat.id);
  assert.equal(must(await undo(latest)).card.id, cat.id);
  assert.equal(await refusalOf(undo(older)), 'nothing_to_undo');

  must(await ana.swipe(cat, 'pass', latest));
  assert.ok(await server.match(cat, ana), 'replaying the undone pass leaves the pair open');
  await ana.swipe(dan, 'like', like);
  assert.equal(await refusalOf(undo(like)), 'nothing_to_undo');
});

test('an unmatch is final, and only the pair can make it', async () => {
  const [ana, ben, stranger] = await people(3);
  const id = await server.match(ana, ben);
  assert.equal(await refusalOf(stranger.delete(`/matches/${id}`)), 'match_not_found');
  must(await ana.delete(`/matches/${id}`));
  assert.equal(must(await ana.swipe(ben)).match, null);
  assert.deepEqual(await matchIdsOf(ben), []);
  assert.deepEqual(await matchIdsOf(ben, '/matches/past'), [id]);
});

test('matches made in the same instant page without a gap or a repeat', async () => {
  const [ana, ...others] = await people(56);
  await setVipUntil(server.db, ana, server.clock.now() + DAY);
  const made = [];
  for (const other of others) made.push(await server.match(ana, other));
  const first = must(await ana.get('/matches'));
  const second = must(await ana.get(`/matches?cursor=${first.next}`));
  assert.deepEqual([first.matches.length, second.next], [50, null]);
  const listed = [...first.matches, ...second.matches].map((match) => match.id);
  assert.deepEqual(listed.sort(), made.sort());
});
