import { sql } from 'kysely';

import { blockedBetween } from '../platform/database/blockedBetween.js';
import { allRows, firstRow } from '../platform/database/rows.js';

export const insertMedia = (db, row) => db.insertInto('media').values(row).execute();

/** Gives the owner's unattached uploads their one use, and returns how many there were. */
export async function claimUploads(db, { keys, ownerId, purpose, now }) {
  const claimed = await allRows(
    db,
    sql`update media set purpose = ${purpose}, discard_after = null
      where storage_key = any(${keys}) and owner_id = ${ownerId}
        and purpose is null and discard_after > ${new Date(now)}
      returning storage_key`
  );
  return claimed.length;
}

export const releaseMedia = (db, keys, now) =>
  sql`update media set discard_after = ${new Date(now)} where storage_key = any(${keys})`.execute(
    db
  );

/** Everything a member uploaded, copies held as evidence included. Returns the keys. */
export async function releaseMediaOf(db, ownerId, now) {
  const rows = await allRows(
    db,
    sql`with unheld as (
        delete from report_media
        where storage_key in (select storage_key from media where owner_id = ${ownerId})
      )
      update media set discard_after = ${new Date(now)} where owner_id = ${ownerId}
      returning storage_key`
  );
  return rows.map((row) => row.storageKey);
}

/** Locks media that is due to go and that no report holds; `keys` narrows the search. */
export async function lockDiscardable(db, { now, keys, limit }) {
  const rows = await allRows(
    db,
    sql`select storage_key from media m
      where discard_after <= ${new Date(now)}
        ${keys ? sql`and storage_key = any(${keys})` : sql``}
        and not exists (select from report_media r where r.storage_key = m.storage_key)
      limit ${limit} for update skip locked`
  );
  return rows.map((row) => row.storageKey);
}

export const deleteMedia = (db, keys) =>
  sql`delete from media where storage_key = any(${keys})`.execute(db);

/** The facts that decide whether a member may read a file. */
export const findMediaFacts = (db, key, readerId) =>
  firstRow(
    db,
    sql`select m.purpose, m.discard_after, m.owner_id = reader.id as is_own,
        p.moderation = 'ok' and not owner.deleting and not owner.banned
          and not ${blockedBetween('reader', 'owner')} as is_on_show,
        exists (
          select from messages join matches on matches.id = match_id
          where photo_key = m.storage_key and state = 'active' and reader.id in (user_a, user_b)
        ) as is_in_own_chat,
        exists (select from report_media r where r.storage_key = m.storage_key) as is_evidence
      from media m
      join members owner on owner.id = m.owner_id
      join users reader on reader.id = ${readerId}
      left join photos p on p.storage_key = m.storage_key
      where m.storage_key = ${key}`
  );
