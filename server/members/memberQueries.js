import { sql } from 'kysely';

import { compiledOnce } from '../platform/database/compiledOnce.js';
import { opaque } from '../platform/database/opaque.js';
import { allRows, firstRow } from '../platform/database/rows.js';

export const findMember = (db, id) => firstRow(db, sql`select * from members where id = ${id}`);

export const findOwnAccount = (db, id) =>
  firstRow(
    db,
    sql`select m.*,
        (select coalesce(json_agg(json_build_object(
            'storageKey', storage_key, 'moderation', moderation) order by position), '[]')
          from photos where user_id = m.id) as photos,
        (select coalesce(json_agg(json_build_object(
            'id', id, 'kind', kind, 'reason', reason, 'createdAt', created_at) order by created_at), '[]')
          from notices where user_id = m.id) as notices
      from members m where id = ${id}`
  );

const lockRows = compiledOnce(
  ({ ids }) => sql`select from users where id = any(${opaque(ids, 'uuid[]')})
    order by id for no key update`
);

/**
 * Whatever changes what two members are to each other takes this lock first, and reads in a later
 * statement. Id order keeps two such transactions from waiting on each other.
 */
export const lockMembers = (trx, ids) => lockRows(trx, { ids });

export const updateUser = (db, id, changes) =>
  db.updateTable('users').set(changes).where('id', '=', id).execute();

export const deleteUser = (db, id) => db.deleteFrom('users').where('id', '=', id).execute();

export async function findPhotoKeys(db, userId) {
  const rows = await allRows(db, sql`select storage_key from photos where user_id = ${userId}`);
  return rows.map((row) => row.storageKey);
}

/** Makes `keys` the member's photos, in that order. A kept photo keeps its review. */
export const arrangePhotos = (db, userId, keys, now) =>
  sql`with dropped as (
      delete from photos where user_id = ${userId} and storage_key <> all(${keys})
    )
    insert into photos (user_id, storage_key, position, created_at)
    select ${userId}, key, place - 1, ${new Date(now)}
    from unnest(${keys}::text[]) with ordinality as given (key, place)
    on conflict (storage_key) do update set position = excluded.position`.execute(db);

export const deleteNotice = (db, userId, id) =>
  db.deleteFrom('notices').where('userId', '=', userId).where('id', '=', id).execute();

export const holdsSampleMembers = async (db) =>
  Boolean(await firstRow(db, sql`select 1 from users where is_sample limit 1`));

export const findUnfinishedAccounts = (db, before) =>
  allRows(
    db,
    sql`select id, auth_id from users where onboarded_at is null and created_at <= ${new Date(before)}`
  );
