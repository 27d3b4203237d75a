import { sql } from 'kysely';

import { compiledOnce } from '../../platform/database/compiledOnce.js';
import { opaque } from '../../platform/database/opaque.js';
import { firstRow } from '../../platform/database/rows.js';

/** SQL: a time as a number, for JSON. */
export const milliseconds = (column) => sql`floor(extract(epoch from ${sql.ref(column)}) * 1000)`;

/** SQL: the columns of `members` that matching needs of both the viewer and the viewed, for JSON. */
export const MATCHING_COLUMNS = sql`
  number, id, birth_date as "birthDate", gender, seek_genders as "seekGenders", intention,
  interests, lifestyle, lat, lng, age_min as "ageMin", age_max as "ageMax", verification,
  paused, deleting, banned, ${milliseconds('suspendedUntil')} as "suspendedUntil"`;

// Rows travel as one JSON array, which parses far faster than as many rows of arrays.
const INDEXED_MEMBERS = sql`
  select ${MATCHING_COLUMNS}, ${milliseconds('boostUntil')} as "boostUntil",
    (select count(*) from reports
      where reported_hash = m.address_hash and state = 'open' and counts_towards_hiding
    ) as "openReporters"
  from members m where onboarded`;

/** After a restore into a new cluster, old stamps lie in that cluster's future. */
export const dropForeignStamps = (db) =>
  sql`delete from member_changes where xid >= pg_snapshot_xmax(pg_current_snapshot())`.execute(db);

export const readFeedStart = (db) =>
  firstRow(
    db,
    sql`select pg_current_snapshot()::text as snapshot, coalesce(max(number), 0) as last_number
      from users`
  );

export async function readMemberRange(db, after, upTo) {
  const { members } = await firstRow(
    db,
    sql`select coalesce(json_agg(m), '[]') as members
      from (${INDEXED_MEMBERS} and number > ${after} and number <= ${upTo}) m`
  );
  return members;
}

/**
 * SQL: the members stamped by a transaction that a snapshot did not see: one that began later, or
 * was still running. Asking for ranges, behind `offset 0`, keeps the planner on the indexes even
 * after a bulk load.
 */
export const unseenStamps = ({ xmax, running }) => sql`
  select number from (
    select ${opaque(xmax, 'text')}::xid8, pg_snapshot_xmax(pg_current_snapshot())
    union all
    select xid, xid from unnest(string_to_array(${opaque(running, 'text')}, ',')::xid8[]) xid
  ) unseen (low, high),
  lateral (select number from member_changes where xid between low and high offset 0) stamped`;

/** The present snapshot, and the members changed since. `member` is null for someone to forget. */
export const readChanges = compiledOnce(
  (position) => sql`
    select pg_current_snapshot()::text as snapshot,
      coalesce(json_agg(json_build_object('number', c.number, 'member', (
        select to_json(m) from (${INDEXED_MEMBERS} and number = c.number offset 0) m
      ))), '[]') as changes
    from (${unseenStamps(position)}) c`
);
