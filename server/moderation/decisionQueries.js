import { sql } from 'kysely';

import { allRows, firstRow } from '../platform/database/rows.js';

const ITEMS = {
  reports: sql`select id, reported_id as user_id, reported_hash as address_hash, reason,
    state = 'open' as is_waiting from reports`,
  verifications: sql`select v.id, user_id, address_hash, state = 'pending' as is_waiting
    from verifications v join users u on u.id = user_id`,
  photos: sql`select p.id, user_id, address_hash, moderation = 'pending' as is_waiting
    from photos p join users u on u.id = user_id`,
};

export const findItem = (db, queue, id) =>
  firstRow(db, sql`select * from (${ITEMS[queue]}) item where id = ${id}`);

/** A report may outlive every account at its address, and then has no member to lock. */
export const lockReport = (trx, id) =>
  sql`select from reports where id = ${id} for no key update`.execute(trx);

/** Drops the note and the evidence, and returns the keys of the photos that it held. */
export async function closeReport(trx, id, state) {
  const rows = await allRows(
    trx,
    sql`with closed as (
        update reports set state = ${state}, note = null, evidence = null where id = ${id}
      )
      delete from report_media where report_id = ${id} returning storage_key`
  );
  return rows.map((row) => row.storageKey);
}

export const settlePhoto = (db, id, moderation) =>
  db.updateTable('photos').set({ moderation }).where('id', '=', id).execute();

/** Returns `{id}`, or nothing if the photo is not on this member's profile. */
export const removePhoto = (db, userId, storageKey) =>
  firstRow(
    db,
    sql`update photos set moderation = 'removed'
      where user_id = ${userId} and storage_key = ${storageKey} and moderation <> 'removed'
      returning id`
  );

export const removePendingPhotos = (db, userId) =>
  sql`update photos set moderation = 'removed'
    where user_id = ${userId} and moderation = 'pending'`.execute(db);

export const insertNotice = (db, notice) => db.insertInto('notices').values(notice).execute();

export const insertAction = (db, action) =>
  db.insertInto('moderationActions').values(action).execute();
