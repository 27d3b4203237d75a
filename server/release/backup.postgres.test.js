import { INTERESTS } from '@adult-dating-chat/rules/vocabulary';
import { sql } from 'kysely';
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { test } from 'node:test';

import { clientFor, must } from '../testing/apiClient.js';
import { findPostgres, startPostgres } from '../testing/postgresCluster.js';
import { startTestServer } from '../testing/testServer.js';

const PATH = [findPostgres(), process.env.PATH].join(path.delimiter);
const tool = (name, args, input) => execFileSync(name, args, { input, env: { PATH } });

test('a backup restored into a new cluster deals the same decks, and its index stays idle', async (t) => {
  const [oldCluster, newCluster] = await Promise.all([startPostgres(), startPostgres()]);
  const original = await startTestServer({ env: { DATABASE_URL: oldCluster.url } });
  const servers = [original];
  t.after(async () => {
    for (const server of servers.toReversed()) await server.close();
    oldCluster.stop();
    newCluster.stop();
  });

  // Puts this cluster's transaction ids far ahead of the new one's.
  for (let count = 0; count < 500; count++)
    await sql`select pg_current_xact_id()`.execute(original.db);
  const members = await Promise.all(
    Array.from({ length: 12 }, (_, place) =>
      original.join({ interests: INTERESTS.slice(place, place + 5), approvePhotos: true })
    )
  );
  await original.match(members[0], members[1]);
  must(await members[2].post('/blocks', { userId: members[3].id }));

  const dump = tool('pg_dump', ['--format=custom', oldCluster.url]);
  tool('pg_restore', ['--no-owner', '--exit-on-error', `--dbname=${newCluster.url}`], dump);
  const env = { DATABASE_URL: newCluster.url, DATA_DIR: original.dataDir };
  const restored = await startTestServer({ env });
  servers.push(restored);

  const moved = members.map(({ token }) => clientFor(restored.url, token));
  for (const [place, member] of members.entries()) {
    const deck = must(await member.get('/discover'));
    assert.ok(deck.cards.length >= 10);
    assert.deepEqual(must(await moved[place].get('/discover')), deck);
  }
  assert.equal(await restored.services.members.refresh(), 0);

  must(await moved[5].put('/me/paused', { paused: true }));
  const { cards } = must(await moved[4].get('/discover'));
  assert.equal(cards.length, 10);
  assert.equal(await restored.services.members.refresh(), 0);
});
