import { sql } from 'kysely';

import { allRows, firstRow } from '../platform/database/rows.js';

const between = ({ reportedHash, reporterHash }) =>
  sql`reported_hash = ${reportedHash} and reporter_hash = ${reporterHash}`;

export const findOpenReport = (db, pair) =>
  firstRow(db, sql`select * from reports where ${between(pair)} and state = 'open'`);

/** The end of the pair's chat, oldest first. */
export const findRecentMessages = (db, reporterId, reportedId, { endedAfter, limit }) =>
  allRows(
    db,
    sql`select seq, sender_id = ${reportedId} as from_reported, kind, body, photo_key, sent_at
      from match_sides s join messages on match_id = s.id and seq > s.last_seq - ${sql.lit(limit)}
      where user_id = ${reporterId} and other_id = ${reportedId}
        and (ended_at is null or ended_at > ${new Date(endedAfter)})
      order by seq`
  );

export const saveReport = (db, report, now) =>
  firstRow(
    db,
    sql`insert into reports (reporter_id, reporter_hash, reported_id, reported_hash, reason, note,
        evidence, counts_towards_hiding, created_at)
      values (${report.reporterId}, ${report.reporterHash}, ${report.reportedId},
        ${report.reportedHash}, ${report.reason}, ${report.note},
        ${JSON.stringify(report.evidence)}::text::jsonb,
        not exists (select from reports where ${between(report)} and state = 'dismissed'),
        ${new Date(now)})
      on conflict (reported_hash, reporter_hash) where state = 'open' do update
      set reporter_id = excluded.reporter_id, reported_id = excluded.reported_id,
        reason = excluded.reason, note = excluded.note, evidence = excluded.evidence
      returning id`
  );

export const holdMedia = (db, reportId, keys) =>
  sql`insert into report_media
    select ${reportId}, storage_key from media where storage_key = any(${keys}) for key share
    on conflict do nothing`.execute(db);
