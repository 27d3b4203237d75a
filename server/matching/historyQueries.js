// What a member, `me`, has done, as the index needs it. Lists of numbers travel packed as bytes.
import { FREE_LIKES } from '@adult-dating-chat/rules/matching/likeAllowance';
import { sql } from 'kysely';

import { MATCHING_COLUMNS, milliseconds, unseenStamps } from './index/feedQueries.js';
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

const deckFacts = ({ heldIds, likesSince, xmax, running }) => sql`
  select ${MATCHING_COLUMNS}, auth_id as "authId", onboarded, max_km as "maxKm",
    vip_filters as "vipFilters", ${milliseconds('vipUntil')} as "vipUntil",
    ${milliseconds('lastUsedAt')} as "lastUsedAt", count, ${milliseconds('oldestAt')} as "oldestAt",
    (select coalesce(json_object_agg(id, number), '{}') from users
      where id = any(${opaque(heldIds, 'uuid[]')})) as held,
    exists (${unseenStamps({ xmax, running })}) as "indexIsBehind"
  from (${recentLikes(likesSince)}) likes`;

function viewerFinder(member) {
  // One JSON value is read several times faster than as many columns.
  const find = compiledOnce(
    (values) => sql`
      select (select to_json(f) from (${deckFacts(values)}) f) as facts, ${SWIPED_AND_BLOCKED}
      from (${member(values)}) me`
  );
  return async (db, values) => {
    const { facts, batched, loose, blocked } = (await find(db, values)) ?? {};
    return facts && Object.assign(facts, { batched, loose, blocked });
  };
}

export const findViewerBySession = viewerFinder(({ tokenHash }) => sessionMember(tokenHash));

export const findViewerById = viewerFinder(
  ({ id }) => sql`select *, null::timestamptz as last_used_at from members where id = ${id}`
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
