// Each page is read in the order of a partial index, and leaves out the moderator's own cases.
import { sql } from 'kysely';

import { allRows } from '../platform/database/rows.js';
import { PAGE_FETCH } from '../platform/paging.js';

export const findReportPage = (db, moderator, { priority, at, id }) =>
  allRows(
    db,
    sql`select id, priority, created_at, state, reason, note, evidence,
        coalesce((select id from users where address_hash = reported_hash
          and deleted_at is null and onboarded_at is not null), reported_id) as user_id
      from reports
      where state = 'open' and reported_hash <> ${moderator.addressHash}
        and (priority, created_at, id) > (${priority}::bigint, ${at}, ${id})
      order by priority, created_at, id limit ${sql.lit(PAGE_FETCH)}`
  );

const pageOf =
  (waiting) =>
  (db, moderator, { at, id }) =>
    allRows(
      db,
      sql`${waiting} and user_id <> ${moderator.id} and (created_at, id) > (${at}, ${id})
      order by created_at, id limit ${sql.lit(PAGE_FETCH)}`
    );

export const findVerificationPage = pageOf(
  sql`select * from verifications where state = 'pending'`
);

export const findPhotoPage = pageOf(sql`select * from photos where moderation = 'pending'`);
