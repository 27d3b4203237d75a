import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';

import { startPostgres } from './postgresCluster.js';
import { startServerProcess } from './serverProcess.js';
import { startTestServer } from './testServer.js';
import { openDatabase } from '../platform/database/openDatabase.js';

const PATIENCE = 60_000;

/** Resolves to the first truthy answer of `check`. */
export async function eventually(check) {
  const deadline = Date.now() + PATIENCE;
  while (Date.now() < deadline) {
    const answer = await check();
    if (answer) return answer;
    await pause(50);
  }
  throw new Error(`Never came true: ${check}`);
}

/**
 * A PostgreSQL cluster and a data folder. `addProcess` starts one more server on them, and
 * `addServer` one inside this process, whose clock and jobs a test can drive.
 */
export async function startDeployment() {
  const cluster = await startPostgres();
  const dataDir = await mkdtemp(path.join(tmpdir(), 'dating-test-'));
  const shared = { DATABASE_URL: cluster.url, DATA_DIR: dataDir };
  const { db } = await openDatabase({ databaseUrl: cluster.url, databaseConnections: 4 });
  const endings = [];

  return {
    cluster,
    dataDir,
    db,
    async addProcess(env, options) {
      const server = await startServerProcess({ ...shared, ...env }, options);
      endings.push(server.kill);
      return server;
    },
    async addServer({ env, ...parts } = {}) {
      const server = await startTestServer({ env: { ...shared, ...env }, ...parts });
      endings.push(server.close);
      return server;
    },
    async close() {
      await Promise.all(endings.map((end) => end()));
      await db.destroy();
      cluster.stop();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
