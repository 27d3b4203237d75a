import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import pg from 'pg';

// Under node_modules, so that a new version of the engine comes with a new one.
const BLANK_EMBEDDED = path.resolve(
  import.meta.dirname,
  '../../node_modules/.cache/blank-database'
);

async function administer(clusterUrl, statement) {
  const client = new pg.Client(clusterUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database in the cluster at `clusterUrl`. */
export async function createTestDatabase(clusterUrl) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(clusterUrl, `create database ${name}`);
  return {
    url: Object.assign(new URL(clusterUrl), { pathname: name }).href,
    drop: () => administer(clusterUrl, `drop database ${name} with (force)`),
  };
}

/** Puts an empty embedded database in `dataDir`. Copying one saves seconds over making it. */
export async function copyBlankEmbedded(dataDir) {
  if (!existsSync(BLANK_EMBEDDED)) {
    const { PGlite } = await import('@electric-sql/pglite');
    const draft = `${BLANK_EMBEDDED}.${randomUUID()}`;
    await mkdir(draft, { recursive: true });
    await (await PGlite.create(draft)).close();
    // Another test file may have got there first.
    await rename(draft, BLANK_EMBEDDED).catch(() => rm(draft, { recursive: true }));
  }
  await cp(BLANK_EMBEDDED, path.join(dataDir, 'database'), { recursive: true });
}
