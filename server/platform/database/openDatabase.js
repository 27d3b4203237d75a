import { CamelCasePlugin, Kysely, Migrator, PostgresDialect, sql } from 'kysely';

import { openPostgres } from './postgres.js';
import { MIGRATIONS } from '../../migrations/index.js';

async function migrate(db) {
  const migrations = Object.fromEntries(
    Object.entries(MIGRATIONS).map(([name, script]) => [
      name,
      { up: (trx) => sql.raw(script).execute(trx) },
    ])
  );
  const provider = { getMigrations: async () => migrations };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}

async function openEngine(settings) {
  if (settings.databaseUrl) return openPostgres(settings);
  const { openEmbedded } = await import('./embedded.js');
  return openEmbedded(settings);
}

/** Kysely on PostgreSQL or the embedded engine, migrated. Only PostgreSQL has `openChannel`. */
export async function openDatabase(settings) {
  const { pool, openChannel } = await openEngine(settings);
  const db = new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  try {
    await migrate(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return { db, openChannel };
}
