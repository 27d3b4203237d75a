import { sql } from 'kysely';

import { LATEST_SWIPE, recentLikes } from './historyQueries.js';
import { blockedBetween } from '../platform/database/blockedBetween.js';
import { compiledOnce } from '../platform/database/compiledOnce.js';
import { firstRow } from '../platform/database/rows.js';

const STANDING = (alias) =>
  sql.raw(`json_build_object('deleting', ${alias}.deleting, 'banned', ${alias}.banned,
    'suspendedUntil', extract(epoch from ${alias}.suspended_until) * 1000)`);

/** Everything that decides a swipe, in one statement. */
export const findSwipeFacts = compiledOnce(
  ({ swiperId, id, toId, likesSince }) =>
    sql`select likes.count, likes.oldest_at, ${STANDING('me')} as swiper, ${STANDING('them')} as target,
        them.number as to_number, ${blockedBetween('me', 'them')} as blocked,
        (select json_build_object('madeMatch', made_match,
            'toId', (select id from users where number = to_number))
          from swipes where from_number = me.number and id = ${id}) as first_try,
        exists (select from swipes
          where from_number = me.number and to_number = them.number and not undone) as already_swiped,
        coalesce((select action = 'like' from swipes
          where from_number = them.number and to_number = me.number and not undone), false) as likes_me
      from members me
      cross join lateral (${recentLikes(likesSince)}) likes
      left join members them on them.id = ${toId} and them.onboarded and them.id <> me.id
      where me.id = ${swiperId}`
);

export const insertSwipe = compiledOnce(
  ({ id, fromNumber, toNumber, action, madeMatch, createdAt }) =>
    sql`insert into swipes (id, from_number, to_number, action, made_match, created_at)
    values (${id}, ${fromNumber}, ${toNumber}, ${action}, ${madeMatch}, ${createdAt})`
);

export const findPassFacts = (trx, swiper, id) =>
  firstRow(
    trx,
    sql`select them.id as to_id, s.undone, ${STANDING('them')} as target,
        ${blockedBetween('me', 'them')} as blocked,
        s.seq = (select seq from (${LATEST_SWIPE}) latest) as is_latest
      from swipes s
      join users me on me.number = s.from_number
      join members them on them.number = s.to_number
      where s.from_number = ${swiper.number} and s.id = ${id} and s.action = 'pass'`
  );

/** The batch that holds the pass goes too. Its other swipes are loose until a deck batches them. */
export const markUndone = (trx, swiper, id) =>
  sql`with pass as (
      update swipes set undone = true where from_number = ${swiper.number} and id = ${id}
      returning from_number, seq
    )
    delete from swipe_batches batch using pass
    where batch.from_number = pass.from_number and last_seq >= seq`.execute(trx);
