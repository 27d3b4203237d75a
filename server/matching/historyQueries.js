// What a member has done, as the index needs it. Long lists of numbers travel packed as bytes.
import { FREE_LIKES, likeWindowStart } from '@adult-dating-chat/rules/matching/likeAllowance';
import { sql } from 'kysely';

import { opaque } from '../platform/database/opaque.js';
import { firstRow } from '../platform/database/rows.js';

/** SQL: one row of `count` and `oldest_at`, as `likeAllowance` takes them. */
export const recentLikes = (number, now) => sql`
  select count(*) as count, min(created_at) as oldest_at from (
    select created_at from swipes
    where from_number = ${opaque(number, 'int')} and action = 'like'
      and created_at > ${opaque(new Date(likeWindowStart(now)), 'timestamptz')}
    order by created_at desc limit ${sql.lit(FREE_LIKES)}
  ) newest`;

/** SQL: the member's latest swipe. */
export const latestSwipe = (number) =>
  sql`select * from swipes where from_number = ${opaque(number, 'int')} order by seq desc limit 1`;

const swiped = ({ number }) =>
  sql`select string_agg(int4send(to_number), '') from swipes
    where from_number = ${opaque(number, 'int')} and not undone`;

const blockedEitherWay = ({ id, addressHash }) => sql`
  select string_agg(int4send(number), '') from (
    select unnest(array(select number from users where address_hash = blocked_hash)) as number
    from blocks where blocker_id = ${opaque(id, 'uuid')}
    union all
    select (select number from users where id = blocker_id)
    from blocks where blocked_hash = ${opaque(addressHash, 'text')}
  ) others`;

export const findDeckHistory = (db, viewer, heldIds, now) =>
  firstRow(
    db,
    sql`select (${swiped(viewer)}) as swiped, (${blockedEitherWay(viewer)}) as blocked,
        (select coalesce(json_object_agg(id, number), '{}') from users where id = any(${opaque(heldIds, 'uuid[]')})) as held,
        likes.count, likes.oldest_at
      from (${recentLikes(viewer.number, now)}) likes`
  );

export const findLikesHistory = (db, viewer) =>
  firstRow(
    db,
    sql`select (${swiped(viewer)}) as swiped, (${blockedEitherWay(viewer)}) as blocked,
      (select string_agg(int4send(from_number), '') from swipes
        where to_number = ${opaque(viewer.number, 'int')} and action = 'like') as admirers,
      (select to_number from (${latestSwipe(viewer.number)}) latest
        where action = 'pass' and not undone) as undoable`
  );
