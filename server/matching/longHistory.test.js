import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';

import { SWIPES_PER_BATCH } from './viewer.js';
import { deleteUser } from '../members/memberQueries.js';
import { must } from '../testing/apiClient.js';
import { readWorld } from '../testing/bruteForce.js';
import { assertExactDeck } from '../testing/deckCheck.js';
import { addMembers, alike } from '../testing/population.js';
import { startTestServer } from '../testing/testServer.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

test('batching a long history changes no deck and no Likes, whatever is undone', async () => {
  const crowd = await addMembers(server.db, alike(2 * SWIPES_PER_BATCH + 10));
  const [viewer, ...others] = crowd.map((member) => member.at(server));
  const batches = async () =>
    (await server.db.selectFrom('swipeBatches').select('lastSeq').execute()).length;
  const check = async () => assertExactDeck(viewer, await readWorld(server.db), server.clock.now());
  async function passOn(count) {
    const passes = others.splice(0, count).map((other) => ({ other, id: randomUUID() }));
    for (const { other, id } of passes) must(await viewer.swipe(other, 'pass', id));
    await check();
    return passes;
  }

  for (const admirer of [others[0], others.at(-1)]) must(await admirer.swipe(viewer));
  await passOn(SWIPES_PER_BATCH - 1);
  assert.equal(await batches(), 0);
  await passOn(1);
  assert.equal(await batches(), 1);
  assert.equal(must(await viewer.get('/likes')).count, 1);

  const [earlier, latest] = (await passOn(SWIPES_PER_BATCH + 1)).slice(-2);
  assert.equal(await batches(), 2);
  // Wiping the latest target makes the pass before it the latest.
  await deleteUser(server.db, latest.other.id);
  must(await viewer.post('/swipes/undo', { id: earlier.id }));
  const { cards } = await check();
  assert.ok(cards.some((card) => card.id === earlier.other.id));
  await passOn(1);
});
