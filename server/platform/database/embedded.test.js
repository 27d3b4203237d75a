import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';

import { clientFor, must } from '../../testing/apiClient.js';
import { startServerProcess } from '../../testing/serverProcess.js';
import { copyBlankEmbedded } from '../../testing/testDatabase.js';

test('one process holds the folder, and killing it frees the folder with its data', async (t) => {
  const env = { DATA_DIR: await mkdtemp(path.join(tmpdir(), 'dating-test-')) };
  let server;
  t.after(async () => {
    await server.kill();
    await rm(env.DATA_DIR, { recursive: true });
  });
  await copyBlankEmbedded(env.DATA_DIR);
  server = await startServerProcess(env);
  const [ana, ben] = [await server.join(), await server.join()];
  await assert.rejects(startServerProcess(env), /Another process is using/);

  await server.kill();
  server = await startServerProcess(env);
  const { cards } = must(await clientFor(server.url, ana.token).get('/discover'));
  assert.deepEqual(
    cards.map((card) => card.id),
    [ben.id]
  );
});
