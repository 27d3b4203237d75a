import { sql } from 'kysely';

import { allRows, firstRow } from '../platform/database/rows.js';

/** Makes counting and recording attempts on one address atomic across processes. */
export const lockAddress = (trx, addressHash) =>
  sql`select pg_advisory_xact_lock(hashtextextended(${addressHash}, 0))`.execute(trx);

export const countAttempts = (db, { addressHash, networkHash, kind }, since) =>
  firstRow(
    db,
    sql`select count(*) as from_all, count(*) filter (where network_hash = ${networkHash}) as from_here
      from sign_in_attempts
      where address_hash = ${addressHash} and kind = ${kind} and created_at > ${new Date(since)}`
  );

export const insertAttempt = (db, attempt, now) =>
  db
    .insertInto('signInAttempts')
    .values({ ...attempt, createdAt: new Date(now) })
    .returning('id')
    .executeTakeFirst();

export const deleteAttempt = (db, id) =>
  db.deleteFrom('signInAttempts').where('id', '=', id).execute();

/** A new code replaces only the one asked from the same network, so a stranger cannot void yours. */
export const saveCode = (db, code) =>
  db
    .insertInto('signInCodes')
    .values(code)
    .onConflict((conflict) => conflict.columns(['addressHash', 'networkHash']).doUpdateSet(code))
    .execute();

export const findCodes = (db, addressHash) =>
  allRows(
    db,
    sql`select code_hash, expires_at from sign_in_codes where address_hash = ${addressHash}`
  );

export const deleteCodes = (db, addressHash) =>
  db.deleteFrom('signInCodes').where('addressHash', '=', addressHash).execute();

export async function deleteSignInTraces(db, before) {
  await db.deleteFrom('signInAttempts').where('createdAt', '<=', new Date(before)).execute();
  await db.deleteFrom('signInCodes').where('expiresAt', '<=', new Date(before)).execute();
}
