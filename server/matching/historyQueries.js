// What a member, `me`, has done, as the index needs it. Lists of numbers travel packed as bytes.
import { FREE_LIKES } from '@adult-dating-chat/rules/matching/likeAllowance';
import { sql } from 'kysely';

import { unseenStamps } from './index/feedQueries.js';
import { sessionMember } from '../auth/sessionQueries.js';
import { compiledOnce } from '../platform/database/compiledOnce.js';
import { opaque } from '../platform/database/opaque.js';

/** SQL: one row of `count` and `oldest_at`, as `likeAllowance` takes them. */
export const recentLikes = (since) => sql`
  select count(*) as count, min(created_at) as oldest_at from (
    select created_at from swipes
    where from_number = me.number and action = 'like' and created_at > ${opaque(since, 'timestamptz')}
    order by created_at desc limit ${sql.lit(FREE_LIKES)}
  ) newest`;

/** SQL: the member's latest swipe. */
export const LATEST_SWIPE = sql`
  select * from swipes where from_number = me.number order by seq desc limit 1`;

const LOOSE_SWIPES = sql`
  select string_agg(int4send(to_number), '') as to_numbers, max(seq) as last_seq from swipes
  where from_number = me.number and not undone
    and seq > (select coalesce(max(last_seq), 0) from swipe_batches where from_number = me.number)`;

const SWIPED_AND_BLOCKED = sql`
  (select string_agg(to_numbers, '') from swipe_batches where from_number = me.number) as batched,
  (select to_numbers from (${LOOSE_SWIPES}) loose) as loose,
  (select string_agg(int4send(number), '') from (
    select unnest(array(select number from users where address_hash = blocked_hash)) as number
    from blocks where blocker_id = me.id
    union all
    select (select number from users where id = blocker_id)
    from blocks where blocked_hash = me.address_hash
  ) others) as blocked`;

const withDeckHistory = (member, { heldIds, likesSince, xmax, running }) => sql`
  select me.*, ${SWIPED_AND_BLOCKED}, likes.count, likes.oldest_at,
    (select coalesce(json_object_agg(id, number), '{}') from users
      where id = any(${opaque(heldIds, 'uuid[]')})) as held,
    exists (${unseenStamps({ xmax, running })}) as index_is_behind
  from (${member}) me, lateral (${recentLikes(likesSince)}) likes`;

export const findViewerBySession = compiledOnce((values) =>
  withDeckHistory(sessionMember(values.tokenHash), values)
);

export const findViewerById = compiledOnce((values) =>
  withDeckHistory(sql`select * from members where id = ${values.id}`, values)
);

export const findLikesHistory = compiledOnce(
  ({ id }) => sql`
    select ${SWIPED_AND_BLOCKED},
      (select string_agg(int4send(from_number), '') from swipes
        where to_number = me.number and action = 'like') as admirers,
      (select to_number from (${LATEST_SWIPE}) latest
        where action = 'pass' and not undone) as undoable
    from users me where id = ${id}`
);

/** Needs the member's lock, or it could miss a swipe or keep an undone one. */
export const batchLooseSwipes = (trx, id) =>
  sql`insert into swipe_batches (from_number, last_seq, to_numbers)
    select me.number, last_seq, to_numbers from users me, lateral (${LOOSE_SWIPES}) loose
    where me.id = ${id} and last_seq is not null`.execute(trx);
