import { ENDED_CHAT_RETENTION } from '@adult-dating-chat/rules/limits';

import { findProfilesById } from './cardQueries.js';
import { cardFor, cardsById } from './cards.js';
import * as queries from './matchQueries.js';
import { lockMembers } from '../members/memberQueries.js';
import { inTransaction } from '../platform/database/rows.js';
import { toPage } from '../platform/paging.js';
import { Refusal } from '../platform/refusal.js';

const byActivity = (side) => [side.activeAt, side.id];

/** A stored message as one side of its match sees it. */
export function presentMessage(message, { userId, readSeq, otherReadSeq }) {
  const { id, matchId, senderId, seq, kind, body, photoKey, sentAt } = message;
  const status = seq <= (senderId === userId ? otherReadSeq : readSeq) ? 'read' : 'sent';
  return { id, matchId, senderId, seq, kind, body, photoKey, status, sentAt: new Date(sentAt) };
}

async function presentMatches(services, viewer, sides) {
  const otherIds = sides.map((side) => side.otherId);
  const cards = await cardsById(services, viewer, otherIds);
  return sides.map((side) => ({
    id: side.id,
    member: cards.get(side.otherId),
    createdAt: side.createdAt,
    lastMessage: side.lastMessage && presentMessage(side.lastMessage, side),
    unread: side.unread,
    readSeq: side.readSeq,
    otherReadSeq: side.otherReadSeq,
  }));
}

/** Tells both members of their new match, and returns it as the first of them sees it. */
export async function announceMatch({ db, live, clock }, id, firstId, secondId) {
  const pair = await findProfilesById(db, [firstId, secondId]);
  const matches = pair.map((viewer, place) => {
    const match = { id, member: cardFor(viewer, pair[1 - place], clock.now()) };
    live.tell(viewer.id, 'match:new', match);
    return match;
  });
  return matches.find((match) => match.member.id === secondId);
}

export function announceEnded({ live }, endedMatches) {
  for (const { id, userA, userB } of endedMatches) live.tell([userA, userB], 'match:ended', { id });
}

export async function listMatches(services, viewer, cursor) {
  const [sides, unreadTotal] = await Promise.all([
    queries.findMatchPage(services.db, viewer.id, cursor),
    queries.countUnread(services.db, viewer.id),
  ]);
  const { rows, next } = toPage(sides, byActivity);
  return { matches: await presentMatches(services, viewer, rows), next, unreadTotal };
}

export async function listUnseenMatches(services, viewer) {
  const { rows } = toPage(await queries.findUnseenMatches(services.db, viewer.id), byActivity);
  return { matches: await presentMatches(services, viewer, rows) };
}

export async function listPastMatches({ db, clock }, viewer, cursor) {
  const since = clock.now() - ENDED_CHAT_RETENTION;
  const { rows, next } = toPage(
    await queries.findEndedMatches(db, viewer.id, since, cursor),
    byActivity
  );
  const matches = rows.map(({ id, otherId, displayName, activeAt }) => ({
    id,
    userId: otherId,
    displayName,
    endedAt: activeAt,
  }));
  return { matches, next };
}

export async function showMatch(services, viewer, id) {
  const sides = await queries.findMatch(services.db, viewer.id, id);
  if (sides.length === 0) throw new Refusal('match_not_found');
  return { match: (await presentMatches(services, viewer, sides))[0] };
}

export async function markMatchSeen({ db }, viewer, id) {
  if (!(await queries.markSeen(db, viewer.id, id))) throw new Refusal('match_not_found');
}

export async function unmatch(services, member, id) {
  const side = await queries.findSide(services.db, member.id, id);
  if (!side) throw new Refusal('match_not_found');
  const ended = await inTransaction(services.db, async (trx) => {
    await lockMembers(trx, [member.id, side.otherId]);
    return queries.endMatchOfPair(trx, member.id, side.otherId, services.clock.now());
  });
  announceEnded(services, ended);
}
