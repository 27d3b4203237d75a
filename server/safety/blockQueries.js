import { sql } from 'kysely';

import { allRows } from '../platform/database/rows.js';
import { PAGE_FETCH } from '../platform/paging.js';

export const insertBlock = (db, blockerId, { id, addressHash }, now) =>
  sql`insert into blocks (blocker_id, blocked_hash, blocked_id, created_at)
    values (${blockerId}, ${addressHash}, ${id}, ${new Date(now)})
    on conflict (blocker_id, blocked_hash) do update set blocked_id = excluded.blocked_id`.execute(
    db
  );

export const deleteBlock = (db, blockerId, userId) =>
  sql`delete from blocks where blocker_id = ${blockerId} and coalesce(blocked_id, id) = ${userId}`.execute(
    db
  );

export const findBlockPage = (db, blockerId, { at, id }) =>
  allRows(
    db,
    sql`select id, blocked_id, created_at,
        (select display_name from users where id = blocked_id and deleted_at is null)
      from blocks where blocker_id = ${blockerId} and (created_at, id) < (${at}, ${id})
      order by created_at desc, id desc limit ${sql.lit(PAGE_FETCH)}`
  );
