import { randomUUID } from 'node:crypto';
import pg from 'pg';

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
