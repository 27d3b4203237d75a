import { MESSAGE_PAGE_SIZE } from '@adult-dating-chat/rules/limits';
import { sql } from 'kysely';

import { allRows, firstRow } from '../platform/database/rows.js';

/** The other member of an active match, with their standing. */
export const findPartner = (db, memberId, matchId) =>
  firstRow(
    db,
    sql`select m.id, verification, deleting, banned, suspended_until
      from match_sides s join members m on m.id = s.other_id
      where s.id = ${matchId} and s.user_id = ${memberId} and state = 'active'`
  );

/**
 * Takes the next seq and stores the message in one statement. The match's row lock orders it among
 * other messages and whatever ends the match, and a failed insert gives its seq back.
 * Returns `{seq}`, or nothing if the match has ended or the id is already stored.
 */
export function appendMessage(db, { id, matchId, senderId, kind, body, photoKey, sentAt }) {
  return firstRow(
    db,
    sql`with advanced as (
        update matches m set last_seq = last_seq + 1, active_at = ${sentAt},
          a_unread = a_unread + (user_a <> ${senderId})::int,
          b_unread = b_unread + (user_b <> ${senderId})::int
        where m.id = ${matchId} and state = 'active'
          and not exists (select from messages where match_id = ${matchId} and id = ${id})
        returning m.id, last_seq
      ), stored as (
        insert into messages (id, match_id, seq, sender_id, kind, body, photo_key, sent_at)
        select ${id}, id, last_seq, ${senderId}, ${kind}, ${body}, ${photoKey}, ${sentAt} from advanced
      )
      select last_seq as seq from advanced`
  );
}

export const findMessage = (db, matchId, id) =>
  firstRow(db, sql`select * from messages where match_id = ${matchId} and id = ${id}`);

/** Seqs have no gaps, so a page is a range of the primary key, however long the chat. */
export const findMessagePage = (db, matchId, { after, before }) =>
  allRows(
    db,
    sql`select * from messages where match_id = ${matchId}
      and seq > ${after} and seq < ${Math.min(before, after + MESSAGE_PAGE_SIZE + 1)}::bigint order by seq`
  );

const advanceSide = (side, readerId) => {
  const [user, readSeq, unread] = [`user_${side}`, `${side}_read_seq`, `${side}_unread`].map(
    sql.ref
  );
  // Subtracting, where counting afresh would miss a message committed while this waits for the row.
  return sql`${readSeq} = case when ${user} = ${readerId} then reached.seq else ${readSeq} end,
    ${unread} = ${unread} - (select count(*) from messages
      where m.${user} = ${readerId} and match_id = m.id and sender_id <> ${readerId}
        and seq > m.${readSeq} and seq <= reached.seq)`;
};

/** Moves the reader's mark forward, never past the last message. Returns `{seq, otherId}` if it moved. */
export const advanceReadMark = (db, { id, tokenHash }, { matchId, seq }) =>
  firstRow(
    db,
    sql`update matches m set ${advanceSide('a', id)}, ${advanceSide('b', id)}
      from (select max(seq) as seq from messages where match_id = ${matchId} and seq <= ${seq}) reached
      where m.id = ${matchId} and state = 'active' and ${id} in (user_a, user_b)
        and reached.seq > case when user_a = ${id} then a_read_seq else b_read_seq end
        and exists (select from sessions where token_hash = ${tokenHash})
      returning reached.seq, case when user_a = ${id} then user_b else user_a end as other_id`
  );
