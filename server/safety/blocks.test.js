import { ENDED_CHAT_RETENTION, PAGE_SIZE } from '@adult-dating-chat/rules/limits';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';

import { block, canRead, codeOf, heard, scenesOn, sees } from './testing/scenes.js';
import { must } from '../testing/apiClient.js';
import { startTestServer } from '../testing/testServer.js';

const server = await startTestServer();
after(() => server.close());
const { couple } = scenesOn(server);

const blocksOf = async (member) => must(await member.get('/blocks')).blocks;

test('a block hides each from the other until it is lifted', async () => {
  const [ana, bo] = [await server.join({ approvePhotos: true }), await server.join()];
  const view = async () => [
    await sees(ana, bo),
    await sees(bo, ana),
    await canRead(bo, ana.profile.photos[0]),
  ];
  await block(ana, bo);
  await block(ana, bo);
  assert.deepEqual(await view(), [false, false, false]);
  assert.equal(await codeOf(bo.swipe(ana)), 'unavailable');
  assert.deepEqual(
    (await blocksOf(ana)).map(({ userId, displayName }) => [userId, displayName]),
    [[bo.id, bo.displayName]]
  );
  assert.deepEqual(await blocksOf(bo), []);

  must(await bo.delete(`/blocks/${ana.id}`));
  assert.deepEqual(await view(), [false, false, false]);
  must(await ana.delete(`/blocks/${bo.id}`));
  assert.deepEqual(await view(), [true, true, true]);
});

test('a block ends the match on both devices, and lifting it restores none', async () => {
  const { ana, bo, matchId } = await couple();
  const sockets = [await ana.connect(), await bo.connect()];
  const told = Promise.all(sockets.map((socket) => heard(socket, 'match:ended')));
  await block(ana, bo);
  assert.deepEqual(await told, [{ id: matchId }, { id: matchId }]);
  must(await ana.delete(`/blocks/${bo.id}`));
  assert.equal(await codeOf(bo.get(`/matches/${matchId}`)), 'match_not_found');
});

test('a block that races the returning like never leaves a match', async () => {
  for (let round = 0; round < 8; round += 1) {
    const [ana, bo] = [
      await server.join({ location: null }),
      await server.join({ location: null }),
    ];
    must(await ana.swipe(bo));
    await Promise.all([bo.swipe(ana), block(ana, bo)]);
    assert.deepEqual(must(await bo.get('/matches')).matches, []);
  }
});

test('blocking yourself or nobody is refused', async () => {
  const ana = await server.join();
  assert.equal(await codeOf(ana.post('/blocks', { userId: ana.id })), 'not_yourself');
  assert.equal(await codeOf(ana.post('/blocks', { userId: randomUUID() })), 'unavailable');
});

test('a block follows the address, and the list does not name the new account', async () => {
  const [ana, bo] = [await server.join(), await server.join()];
  await block(ana, bo);
  must(await bo.delete('/me'));
  server.clock.advance(ENDED_CHAT_RETENTION);
  await server.runJobs();
  const again = await server.join({ email: bo.email, displayName: 'Someone New' });
  assert.equal(await sees(again, ana), false);

  const [entry] = await blocksOf(ana);
  assert.equal(entry.displayName, null);
  assert.notEqual(entry.userId, again.id);
  must(await ana.delete(`/blocks/${entry.userId}`));
  assert.equal(await sees(again, ana), true);
});

test('blocking an old account ends a match with the new one', async () => {
  const [ana, bo] = [await server.join(), await server.join()];
  must(await bo.delete('/me'));
  await server.match(ana, await server.join({ email: bo.email }));
  await block(ana, bo);
  assert.deepEqual(must(await ana.get('/matches')).matches, []);
});

test('the list is paged, and loses no block made in the same instant', async () => {
  const ana = await server.join();
  const createdAt = new Date(server.clock.now());
  const rows = Array.from({ length: PAGE_SIZE + 5 }, () => ({
    blockerId: ana.id,
    blockedHash: randomUUID(),
    createdAt,
  }));
  await server.db.insertInto('blocks').values(rows).execute();
  const first = must(await ana.get('/blocks'));
  const second = must(await ana.get(`/blocks?cursor=${first.next}`));
  assert.deepEqual([first.blocks.length, second.next], [PAGE_SIZE, null]);
  assert.equal(
    new Set([...first.blocks, ...second.blocks].map(({ userId }) => userId)).size,
    rows.length
  );
});
