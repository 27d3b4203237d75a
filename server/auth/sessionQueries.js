import { DEFAULT_PREFERENCES } from '@adult-dating-chat/rules/limits';
import { sql } from 'kysely';

import { compiledOnce } from '../platform/database/compiledOnce.js';
import { firstRow } from '../platform/database/rows.js';

export async function findOrCreateUser(trx, { authId, addressHash, now }) {
  const known = await firstRow(trx, sql`select id from users where auth_id = ${authId}`);
  return (
    known ??
    trx
      .insertInto('users')
      .values({ authId, addressHash, createdAt: new Date(now), ...DEFAULT_PREFERENCES })
      .returning('id')
      .executeTakeFirst()
  );
}

export const insertSession = (db, session) => db.insertInto('sessions').values(session).execute();

/** SQL: the member whose session this is. */
export const sessionMember = (tokenHash) =>
  sql`select m.*, s.last_used_at from sessions s join members m on m.id = s.user_id
    where s.token_hash = ${tokenHash}`;

export const findSessionMember = compiledOnce(({ tokenHash }) => sessionMember(tokenHash));

export const touchSession = (db, tokenHash, now) =>
  sql`update sessions set last_used_at = ${new Date(now)} where token_hash = ${tokenHash}`.execute(
    db
  );

export const deleteSession = (db, tokenHash) =>
  db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();

export const deleteSessionsOf = (db, userId) =>
  db.deleteFrom('sessions').where('userId', '=', userId).execute();

export const deleteUnusedSessions = (db, before) =>
  db.deleteFrom('sessions').where('lastUsedAt', '<=', new Date(before)).execute();
