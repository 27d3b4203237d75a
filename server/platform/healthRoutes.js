import { sql } from 'kysely';

export async function healthRoutes(app, { db, settings }) {
  app.get('/health', { config: { access: 'public' } }, async () => {
    await sql`select 1`.execute(db);
    return { ok: true, trial: settings.trial };
  });
}
