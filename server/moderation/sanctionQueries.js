import { sql } from 'kysely';

import { allRows, firstRow } from '../platform/database/rows.js';
import { PAGE_FETCH } from '../platform/paging.js';

/**
 * A ban replaces anything, and a suspension anything but a ban. The replacement has a new id, so
 * that lifting the sanction on a moderator's screen never lifts a later one.
 */
export const imposeSanction = (db, { addressHash, banned, suspendedUntil, reason, createdAt }) =>
  sql`insert into sanctions (address_hash, banned, suspended_until, reason, created_at)
    values (${addressHash}, ${banned}, ${suspendedUntil}, ${reason}, ${createdAt})
    on conflict (address_hash) do update
    set id = excluded.id, banned = excluded.banned, suspended_until = excluded.suspended_until,
      reason = excluded.reason, created_at = excluded.created_at
    where excluded.banned or not sanctions.banned`.execute(db);

const inForce = (now) =>
  sql`select s.*,
      (select id from users where address_hash = s.address_hash and deleted_at is null) as user_id
    from sanctions s where (banned or suspended_until > ${new Date(now)})`;

export const findSanctionPage = (db, now, { at, id }) =>
  allRows(
    db,
    sql`${inForce(now)} and (created_at, id) < (${at}, ${id})
      order by created_at desc, id desc limit ${sql.lit(PAGE_FETCH)}`
  );

export const findSanctionsAt = (db, now, addressHash) =>
  allRows(db, sql`${inForce(now)} and address_hash = ${addressHash}`);

export const findSanction = (db, now, id) => firstRow(db, sql`${inForce(now)} and id = ${id}`);

export const deleteSanction = (db, id) =>
  firstRow(db, sql`delete from sanctions where id = ${id} returning id`);
