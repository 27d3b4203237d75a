import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { connectApi } from './apiClient.js';
import { copyBlankEmbedded, createTestDatabase } from './testDatabase.js';
import { buildServer } from '../buildServer.js';
import { jobsFor } from '../jobs.js';
import { readSettings } from '../platform/settings.js';

/** Runs with real time, and can be moved forward. */
function movableClock() {
  let offset = 0;
  return { now: () => Date.now() + offset, advance: (ms) => (offset += ms) };
}

/**
 * The real server on a free port, with a database of its own: in the cluster that
 * TEST_POSTGRES_URL names, else embedded. Other options go to `buildServer`.
 */
export async function startTestServer({ env, clock = movableClock(), ...parts } = {}) {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'dating-test-'));
  const clusterUrl = !env?.DATABASE_URL && process.env.TEST_POSTGRES_URL;
  const database = clusterUrl ? await createTestDatabase(clusterUrl) : null;
  const settings = readSettings({
    PORT: 0,
    DATA_DIR: dataDir,
    DATABASE_URL: database?.url,
    SIGN_IN_RATE_LIMIT: 100_000,
    MEMBER_RATE_LIMIT: 100_000,
    LOG_LEVEL: 'error',
    ...env,
  });

  if (!settings.databaseUrl && !env?.DATA_DIR) await copyBlankEmbedded(dataDir);

  const codes = new Map();
  const keepCode = async (to, code) => codes.set(to, code);
  const codeSenders = { email: keepCode, phone: keepCode };
  const { app, services } = await buildServer({ settings, clock, codeSenders, ...parts });
  const routes = [];
  app.addHook('onRoute', (route) => routes.push(route));
  const url = await app.listen({ port: settings.port, host: settings.host });
  const codeFor = (address) => codes.get(address);

  return {
    url,
    clock,
    services,
    routes,
    db: services.db,
    dataDir: settings.dataDir,
    codeFor,
    ...connectApi({ url, codeFor }),
    async runJobs() {
      for (const job of jobsFor(services)) await job.run();
    },
    async close() {
      const closed = app.close();
      app.server.closeAllConnections();
      await closed;
      await database?.drop();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
