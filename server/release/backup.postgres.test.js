import { INTERESTS } from '@adult-dating-chat/rules/vocabulary';
import { sql } from 'kysely';
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cp } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';

import { clientFor, must } from '../testing/apiClient.js';
import { startDeployment } from '../testing/deployment.js';
import { findPostgres } from '../testing/postgresCluster.js';

const PATH = [findPostgres(), process.env.PATH].join(path.delimiter);
const tool = (name, args, input) => execFileSync(name, args, { input, env: { PATH } });

test('a backup restored into a new cluster deals the same decks, and its index stays idle', async (t) => {
  const [oldHost, newHost] = await Promise.all([startDeployment(), startDeployment()]);
  t.after(() => Promise.all([oldHost.close(), newHost.close()]));
  const original = await oldHost.addServer();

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

  const dump = tool('pg_dump', ['--format=custom', oldHost.cluster.url]);
  tool('createdb', [`--maintenance-db=${newHost.cluster.url}`, 'restored']);
  const DATABASE_URL = new URL('restored', newHost.cluster.url).href;
  tool('pg_restore', ['--no-owner', '--exit-on-error', `--dbname=${DATABASE_URL}`], dump);
  await cp(oldHost.dataDir, newHost.dataDir, { recursive: true });
  const restored = await newHost.addServer({ env: { DATABASE_URL } });

  const moved = members.map(({ token }) => clientFor(restored.url, token));
  for (const [place, member] of members.entries()) {
    const deck = must(await member.get('/discover'));
    assert.ok(deck.cards.length >= 10);
    assert.deepEqual(must(await moved[place].get('/discover')), deck);
    must(await moved[place].get(`/media/${deck.cards[0].photos[0]}`));
  }
  assert.equal(await restored.services.members.refresh(), 0);

  must(await moved[5].put('/me/paused', { paused: true }));
  const { cards } = must(await moved[4].get('/discover'));
  assert.equal(cards.length, 10);
  assert.equal(await restored.services.members.refresh(), 0);
});
