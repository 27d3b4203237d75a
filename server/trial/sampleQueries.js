import { sql } from 'kysely';

import { blockedBetween } from '../platform/database/blockedBetween.js';
import { allRows } from '../platform/database/rows.js';

/** A sample has no address. Its hash names the member it was made for. */
export const sampleHashPrefix = (viewer) => `sample:${viewer.id}:`;

/** The samples that the viewer has yet to answer. `isSpare` if nobody else would miss one. */
export const findUnansweredSamples = (db, viewer) =>
  allRows(
    db,
    sql`select m.*,
        exists (select from swipes where from_number = m.number and to_number = me.number) as likes_viewer,
        starts_with(m.address_hash, ${sampleHashPrefix(viewer)})
          and not exists (select from swipes where to_number = m.number)
          and not exists (select from swipes where from_number = m.number and to_number <> me.number)
          and not exists (select from reports where reported_id = m.id) as is_spare
      from members m join users me on me.id = ${viewer.id}
      where m.is_sample and not ${blockedBetween('me', 'm')} and not exists (
        select from swipes where from_number = me.number and to_number = m.number and not undone
      )`
  );

export async function insertSamples(trx, { users, photos }) {
  const media = photos.map(({ storageKey, userId }) => ({
    storageKey,
    ownerId: userId,
    purpose: 'profile',
  }));
  await trx.insertInto('users').values(users).execute();
  await trx.insertInto('media').values(media).execute();
  await trx.insertInto('photos').values(photos).execute();
}

/** Returns the keys of their photos, which are now due to be discarded. */
export async function deleteSamples(trx, ids, now) {
  const rows = await allRows(
    trx,
    sql`update media set discard_after = ${new Date(now)} where owner_id = any(${ids})
      returning storage_key`
  );
  await sql`delete from users where id = any(${ids})`.execute(trx);
  return rows.map((row) => row.storageKey);
}

/** Skips anyone the viewer has just answered: that like would come too late to make its match. */
export const insertLikes = (trx, sampleIds, viewer, now) =>
  sql`insert into swipes (id, from_number, to_number, action, created_at)
    select gen_random_uuid(), number, ${viewer.number}, 'like', ${new Date(now)} from users
    where id = any(${sampleIds}) and not exists (
      select from swipes where from_number = ${viewer.number} and to_number = number and not undone
    )
    on conflict do nothing`.execute(trx);
