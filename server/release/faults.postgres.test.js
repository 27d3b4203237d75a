import { DAY } from '@adult-dating-chat/rules/time';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import http from 'node:http';
import { syncBuiltinESMExports } from 'node:module';
import { after, before, test } from 'node:test';
import { setTimeout } from 'node:timers/promises';

import { clientFor, must } from '../testing/apiClient.js';
import { startPostgres } from '../testing/postgresCluster.js';
import { startServerProcess } from '../testing/serverProcess.js';
import { startTestServer } from '../testing/testServer.js';

const CROWD = 16;
const MOST_TRIES = 1200;

let cluster;
before(async () => (cluster = await startPostgres()));
after(() => cluster.stop());

test('a PostgreSQL crash under load gives 503s, then recovers with every acknowledged swipe', async (t) => {
  const server = await startServerProcess({ DATABASE_URL: cluster.url });
  t.after(server.stop);
  const crowd = await Promise.all(Array.from({ length: CROWD }, () => server.join()));
  const refusals = new Set();
  let saved = 0;
  let crash;

  async function passUntilSaved(member, other) {
    const id = randomUUID();
    for (let tries = 0; tries < MOST_TRIES; tries++) {
      const { status, body } = await member.swipe(other, 'pass', id);
      if (status === 200) return;
      refusals.add(`${status} ${body.error.code}`);
      await setTimeout(50);
    }
    assert.fail('The server did not recover.');
  }

  await Promise.all(
    crowd.map(async (member) => {
      for (const other of crowd.filter(({ id }) => id !== member.id)) {
        await passUntilSaved(member, other);
        if (++saved === CROWD * 2) crash = cluster.restart('immediate');
      }
    })
  );
  await crash;

  assert.deepEqual([...refusals], ['503 server_unavailable']);
  for (const member of crowd) assert.deepEqual(must(await member.get('/discover')).cards, []);
  const newcomer = await server.join();
  assert.equal(must(await crowd[0].get('/discover')).cards[0].id, newcomer.id);
});

test('shutting down finishes a request under way, lets sockets reconnect, and exits cleanly', async () => {
  const server = await startServerProcess({ DATABASE_URL: cluster.url });
  const member = await server.join();
  const dropped = once(await member.connect(), 'disconnect');
  const request = http.request(`${server.url}/me/paused`, {
    method: 'PUT',
    agent: false,
    headers: {
      authorization: `Bearer ${member.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(request, 'continue');

  const exited = server.stop();
  assert.equal((await dropped)[0], 'transport close');
  const [response] = await once(request.end('{"paused":true}'), 'response');
  assert.equal(response.resume().statusCode, 200);
  assert.equal(await exited, 0);
});

test('an upload to a full disk is refused with its cause, and works once there is room', async (t) => {
  const server = await startTestServer({ env: { DATABASE_URL: cluster.url, LOG_LEVEL: 'silent' } });
  t.after(server.close);
  const member = await server.signIn();
  const noSpace = Object.assign(new Error('No space left on device'), { code: 'ENOSPC' });
  const full = t.mock.method(fs, 'writeFile', () => Promise.reject(noSpace));
  syncBuiltinESMExports();
  const { status, body } = await member.upload();
  full.mock.restore();
  syncBuiltinESMExports();

  assert.deepEqual([status, body.error.code], [503, 'storage_full']);
  assert.equal((await member.upload()).status, 200);
});

test('two servers running the jobs at once remove what is due and nothing else', async (t) => {
  const one = await startTestServer({ env: { DATABASE_URL: cluster.url } });
  const env = { DATABASE_URL: cluster.url, DATA_DIR: one.dataDir };
  const other = await startTestServer({ env, clock: one.clock });
  t.after(() => other.close().then(one.close));
  const stayer = await one.join();
  const due = [];
  while (due.length < 20) {
    const [leaver, quitter] = await Promise.all([one.join(), one.signIn()]);
    must(await quitter.upload());
    must(await leaver.delete('/me'));
    due.push(leaver.id, quitter.id);
  }

  one.clock.advance(20 * DAY);
  await Promise.all([one.runJobs(), other.runJobs()]);

  assert.deepEqual(
    await one.db.selectFrom('users').select('id').where('id', 'in', due).execute(),
    []
  );
  const entries = await fs.readdir(`${one.dataDir}/media`, {
    recursive: true,
    withFileTypes: true,
  });
  const files = entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
  assert.deepEqual(files, stayer.profile.photos);
  assert.equal((await clientFor(other.url, stayer.token).get(`/media/${files[0]}`)).status, 200);
});
