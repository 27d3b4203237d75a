import { spawn } from 'node:child_process';
import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';

import { freePort } from '../../server/testing/freePort';

/** Starts the real server once for the whole run, with an empty embedded database. */
export default async function startServer() {
  const port = await freePort();
  const dataDir = mkdtempSync(path.join(tmpdir(), 'app-tests-'));
  const url = `http://127.0.0.1:${port}`;
  // Only these settings, so that a developer's own DATABASE_URL or SMTP_URL is never used.
  const env = { PORT: port, DATA_DIR: dataDir, SAMPLE_MEMBERS: 'off', SIGN_IN_RATE_LIMIT: 100000 };
  const server = spawn(process.execPath, [path.resolve(__dirname, '../../server/main.js')], {
    env,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  globalThis.serverProcess = server;
  Object.assign(process.env, { TEST_SERVER_URL: url, TEST_SERVER_DATA: dataDir });

  // A connection kept open would time out while Jest compiles, and fail the first test to reuse it.
  const headers = { connection: 'close' };
  while (!(await fetch(`${url}/health`, { headers }).catch(() => null))?.ok) {
    if (server.exitCode !== null) throw new Error('The server stopped before it was ready.');
    await pause(100);
  }
}
