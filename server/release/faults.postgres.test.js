import { DAY } from '@adult-dating-chat/rules/time';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import http from 'node:http';
import { syncBuiltinESMExports } from 'node:module';
import { afterEach, beforeEach, test } from 'node:test';

import { clientFor, must } from '../testing/apiClient.js';
import { eventually, startDeployment } from '../testing/deployment.js';

const CROWD = 16;

let deployment;
beforeEach(async () => (deployment = await startDeployment()));
afterEach(() => deployment.close());

async function storedFiles() {
  const entries = await fs.readdir(`${deployment.dataDir}/media`, {
    recursive: true,
    withFileTypes: true,
  });
  return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
}

test('a PostgreSQL crash under load gives 503s, then recovers with every acknowledged swipe', async () => {
  const server = await deployment.addProcess();
  const crowd = await Promise.all(Array.from({ length: CROWD }, () => server.join()));
  const refusals = new Set();
  let saved = 0;
  let crash;

  function passUntilSaved(member, other) {
    const id = randomUUID();
    return eventually(async () => {
      const { status, body } = await member.swipe(other, 'pass', id);
      if (status !== 200) refusals.add(`${status} ${body.error.code}`);
      return status === 200;
    });
  }

  await Promise.all(
    crowd.map(async (member) => {
      for (const other of crowd.filter(({ id }) => id !== member.id)) {
        await passUntilSaved(member, other);
        if (++saved === CROWD * 2) crash = deployment.cluster.restart('immediate');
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
  const server = await deployment.addProcess();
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

test('an upload to a full disk is refused with its cause, leaves nothing, and works once there is room', async (t) => {
  const server = await deployment.addServer({ env: { LOG_LEVEL: 'silent' } });
  const member = await server.signIn();
  const noSpace = Object.assign(new Error('No space left on device'), { code: 'ENOSPC' });
  const { writeFile } = fs;
  const full = t.mock.method(fs, 'writeFile', async (file, content) => {
    await writeFile(file, content.subarray(0, 100));
    throw noSpace;
  });
  syncBuiltinESMExports();
  const { status, body } = await member.upload();
  full.mock.restore();
  syncBuiltinESMExports();

  assert.deepEqual([status, body.error.code], [503, 'storage_full']);
  assert.deepEqual(await storedFiles(), []);
  assert.deepEqual(await server.db.selectFrom('media').selectAll().execute(), []);
  assert.equal((await member.upload()).status, 200);
});

test('two servers running the jobs at once remove what is due and nothing else', async () => {
  const one = await deployment.addServer();
  const other = await deployment.addServer({ clock: one.clock });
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
  const files = await storedFiles();
  assert.deepEqual(files, stayer.profile.photos);
  assert.equal((await clientFor(other.url, stayer.token).get(`/media/${files[0]}`)).status, 200);
});
