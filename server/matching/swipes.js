import { likeAllowance, likeWindowStart } from '@adult-dating-chat/rules/matching/likeAllowance';
import { isAvailable, isVip } from '@adult-dating-chat/rules/standing';

import { cardsById } from './cards.js';
import { findActiveMatchId, insertMatch } from './matchQueries.js';
import { announceMatch } from './matches.js';
import { findPassFacts, findSwipeFacts, insertSwipe, markUndone } from './swipeQueries.js';
import { lockMembers } from '../members/memberQueries.js';
import { inTransaction } from '../platform/database/rows.js';
import { Refusal } from '../platform/refusal.js';

const isReachable = ({ target, blocked }, now) => !blocked && isAvailable(target, now);

/** Decides and saves a swipe. `likes` is the swiper's recent likes once it is done. */
async function recordSwipe(trx, swiper, { id, toId, action }, now) {
  await lockMembers(trx, [swiper.id, toId]);
  const likesSince = new Date(likeWindowStart(now));
  const facts = await findSwipeFacts(trx, { swiperId: swiper.id, id, toId, likesSince });
  if (!facts) throw new Refusal('session_over');
  const { firstTry, toNumber } = facts;
  const likes = { vip: isVip(swiper, now), count: facts.count, oldestAt: facts.oldestAt };

  if (firstTry) {
    const matchId = firstTry.madeMatch && (await findActiveMatchId(trx, swiper.id, firstTry.toId));
    return { likes, matchId, otherId: firstTry.toId };
  }
  if (toNumber === null || !isReachable(facts, now) || !isAvailable(facts.swiper, now)) {
    throw new Refusal('unavailable');
  }
  if (facts.alreadySwiped) return { likes };

  const isLike = action === 'like';
  if (isLike && likeAllowance(likes).likesLeft === 0) throw new Refusal('out_of_likes');
  const madeMatch = isLike && facts.likesMe;
  const saved = { id, fromNumber: swiper.number, toNumber, action, madeMatch };
  await insertSwipe(trx, { ...saved, createdAt: new Date(now) });
  if (!isLike) return { likes };

  return {
    isNewLike: true,
    likes: { ...likes, count: likes.count + 1, oldestAt: likes.oldestAt ?? now },
    matchId: madeMatch && (await insertMatch(trx, swiper.id, toId, now)),
    otherId: toId,
  };
}

async function matchFor(services, swiper, { matchId, otherId, isNewLike }) {
  if (!matchId) return null;
  if (isNewLike) return announceMatch(services, matchId, swiper.id, otherId);
  return { id: matchId, member: (await cardsById(services, swiper, [otherId])).get(otherId) };
}

export async function swipe(services, swiper, input) {
  const outcome = await inTransaction(services.db, (trx) =>
    recordSwipe(trx, swiper, input, services.clock.now())
  );
  if (outcome.isNewLike && !outcome.matchId) services.live.tell(input.toId, 'likes:changed');
  return { match: await matchFor(services, swiper, outcome), ...likeAllowance(outcome.likes) };
}

export async function undoPass(services, swiper, id) {
  const pass = await inTransaction(services.db, async (trx) => {
    await lockMembers(trx, [swiper.id]);
    const facts = await findPassFacts(trx, swiper, id);
    if (!facts?.undone && !facts?.isLatest) throw new Refusal('nothing_to_undo');
    if (!facts.undone) await markUndone(trx, swiper, id);
    return facts;
  });
  if (!isReachable(pass, services.clock.now())) return { card: null };
  return { card: (await cardsById(services, swiper, [pass.toId])).get(pass.toId) ?? null };
}
