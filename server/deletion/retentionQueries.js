import { sql } from 'kysely';

import { allRows, firstRow } from '../platform/database/rows.js';

const column = async (db, name, query) => (await allRows(db, query)).map((row) => row[name]);

export const lockEndedChats = (trx, before, limit) =>
  column(
    trx,
    'id',
    sql`select id from matches where ended_at <= ${new Date(before)} and last_seq > 0
      limit ${limit} for no key update skip locked`
  );

export const findMatchIds = (db, userId) =>
  column(db, 'id', sql`select id from match_sides where user_id = ${userId}`);

/** Returns the keys of the photos among the messages. */
export const deleteMessages = (db, matchIds) =>
  column(
    db,
    'photoKey',
    sql`with emptied as (
        update matches set last_seq = 0, a_read_seq = 0, b_read_seq = 0, a_unread = 0, b_unread = 0
        where id = any(${matchIds})
      ), deleted as (
        delete from messages where match_id = any(${matchIds}) returning photo_key
      )
      select photo_key from deleted where photo_key is not null`
  );

export const lockDeletedAccount = (trx, before) =>
  firstRow(
    trx,
    sql`select id from users where deleted_at <= ${new Date(before)} limit 1 for update skip locked`
  );

/** Their open reports stay, without their own words. */
export const removeReporter = (db, userId) =>
  sql`update reports set note = null, evidence = jsonb_set(evidence, '{messages}',
      jsonb_path_query_array(evidence, '$.messages[*] ? (@.fromReported == true)'))
    where reporter_id = ${userId} and state = 'open'`.execute(db);

/** Returns the keys of the photos that the evidence held. */
export const dropEvidenceAgainst = (db, userId) =>
  column(
    db,
    'storageKey',
    sql`with emptied as (
        update reports set evidence = null where reported_id = ${userId} returning id
      )
      delete from report_media where report_id in (select id from emptied) returning storage_key`
  );

export const deleteLapsedSuspensions = (db, now) =>
  sql`delete from sanctions where not banned and suspended_until <= ${new Date(now)}`.execute(db);

export const deleteClosedReportsOfWiped = (db) =>
  sql`delete from reports
    where state <> 'open' and (reporter_id is null or reported_id is null)`.execute(db);
