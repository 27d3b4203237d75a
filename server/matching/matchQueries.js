import { sql } from 'kysely';

import { allRows, firstRow } from '../platform/database/rows.js';
import { PAGE_FETCH } from '../platform/paging.js';

const ofPair = (one, other) => {
  const [userA, userB] = [one, other].sort();
  return sql`user_a = ${userA} and user_b = ${userB}`;
};

export async function insertMatch(trx, one, other, now) {
  const [userA, userB] = [one, other].sort();
  const { id } = await trx
    .insertInto('matches')
    .values({ userA, userB, createdAt: new Date(now), activeAt: new Date(now) })
    .returning('id')
    .executeTakeFirst();
  return id;
}

export const findActiveMatchId = async (db, one, other) =>
  (await firstRow(db, sql`select id from matches where ${ofPair(one, other)} and state = 'active'`))
    ?.id;

const endMatches = (db, condition, now) =>
  allRows(
    db,
    sql`update matches set state = 'unmatched', ended_at = ${new Date(now)}, active_at = ${new Date(now)}
      where ${condition} and state = 'active' returning id, user_a, user_b`
  );

export const endMatchOfPair = (db, one, other, now) => endMatches(db, ofPair(one, other), now);

export const endMatchesOf = (db, id, now) => endMatches(db, sql`${id} in (user_a, user_b)`, now);

export const findActiveSides = (db, userId) =>
  allRows(
    db,
    sql`select id, other_id from match_sides where user_id = ${userId} and state = 'active'`
  );

export const findSide = (db, userId, id) =>
  firstRow(db, sql`select * from match_sides where id = ${id} and user_id = ${userId}`);

const withLastMessage = (db, sides) =>
  allRows(
    db,
    sql`select s.*, (select json_build_object(
          'id', m.id, 'matchId', m.match_id, 'senderId', sender_id, 'seq', seq, 'kind', kind,
          'body', body, 'photoKey', photo_key, 'sentAt', extract(epoch from sent_at) * 1000)
        from messages m where m.match_id = s.id and m.seq = s.last_seq) as last_message
      from (${sides}) s`
  );

const sidesOf = (userId, state) =>
  sql`select * from match_sides where user_id = ${userId} and state = ${sql.lit(state)}`;

const pageBefore = ({ at, id }) =>
  sql`(active_at, id) < (${at}, ${id}) order by active_at desc, id desc limit ${sql.lit(PAGE_FETCH)}`;

export const findMatchPage = (db, userId, cursor) =>
  withLastMessage(db, sql`${sidesOf(userId, 'active')} and ${pageBefore(cursor)}`);

export const findMatch = (db, userId, id) =>
  withLastMessage(db, sql`${sidesOf(userId, 'active')} and id = ${id}`);

export const findUnseenMatches = (db, userId) =>
  withLastMessage(
    db,
    sql`${sidesOf(userId, 'active')} and not seen order by created_at limit ${sql.lit(PAGE_FETCH)}`
  );

/** For an ended match, `active_at` is when it ended. */
export const findEndedMatches = (db, userId, since, cursor) =>
  allRows(
    db,
    sql`select id, other_id, active_at, (select display_name from users where id = other_id)
      from (${sidesOf(userId, 'unmatched')} and active_at > ${new Date(since)} and ${pageBefore(cursor)}) s`
  );

export async function countUnread(db, userId) {
  const { total } = await firstRow(
    db,
    sql`select coalesce(sum(unread), 0) as total from (${sidesOf(userId, 'active')} and unread > 0) s`
  );
  return total;
}

export const markSeen = (db, userId, id) =>
  firstRow(
    db,
    sql`update matches set a_seen = a_seen or user_a = ${userId}, b_seen = b_seen or user_b = ${userId}
      where id = ${id} and ${userId} in (user_a, user_b) returning id`
  );
