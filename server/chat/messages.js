import { MESSAGE_PAGE_SIZE } from '@adult-dating-chat/rules/limits';
import { isAvailable, isVerified } from '@adult-dating-chat/rules/standing';

import { appendMessage, findMessage, findMessagePage, findPartner } from './messageQueries.js';
import { authenticate, refuseSanctioned } from '../auth/sessions.js';
import { findSide } from '../matching/matchQueries.js';
import { presentMessage } from '../matching/matches.js';
import { attachUploads } from '../media/mediaOperations.js';
import { inTransaction } from '../platform/database/rows.js';
import { Refusal } from '../platform/refusal.js';

function appendPhoto(db, message) {
  return inTransaction(db, async (trx) => {
    const place = await appendMessage(trx, message);
    const { photoKey, senderId: ownerId, sentAt: now } = message;
    if (place) await attachUploads(trx, { keys: [photoKey], ownerId, purpose: 'chat', now });
    return place;
  });
}

async function append({ db, clock }, senderId, draft) {
  const sentAt = new Date(clock.now());
  const message = { body: null, photoKey: null, ...draft, senderId, sentAt };
  const store = draft.kind === 'photo' ? appendPhoto : appendMessage;
  try {
    const place = await store(db, message);
    return place && { ...message, seq: place.seq, status: 'sent' };
  } catch (error) {
    if (error.constraint === 'messages_by_photo') throw new Refusal('photo_unusable');
    // Another copy of this message won the race.
    if (error.constraint === 'messages_once') return undefined;
    throw error;
  }
}

function obstacleBetween(sender, partner, now) {
  if (!isVerified(sender)) return 'you_unverified';
  if (!isAvailable(partner, now)) return 'unavailable';
  return isVerified(partner) ? null : 'they_unverified';
}

/** Returns the committed `message` and, unless it was stored before, whom to `tell`. */
export async function storeMessage(services, { id, token }, draft) {
  const { db, clock } = services;
  const [sender, partner] = await Promise.all([
    authenticate(services, token),
    findPartner(db, id, draft.matchId),
  ]);
  refuseSanctioned(sender);
  if (!partner) throw new Refusal('match_not_found');

  const obstacle = obstacleBetween(sender, partner, clock.now());
  const message = !obstacle && (await append(services, id, draft));
  if (message) return { message, tell: partner.id };

  // A retry is acknowledged even if something has since come between the two.
  const stored = await findMessage(db, draft.matchId, draft.id);
  if (stored?.senderId === id) return { message: stored };
  throw new Refusal(stored ? 'message_id_taken' : (obstacle ?? 'match_not_found'));
}

export async function listMessages({ db }, member, matchId, range) {
  const side = await findSide(db, member.id, matchId);
  if (side?.state !== 'active') throw new Refusal('match_not_found');
  const before = Math.min(range.before ?? Infinity, side.lastSeq + 1);
  const after = range.after ?? before - MESSAGE_PAGE_SIZE - 1;
  const rows = await findMessagePage(db, matchId, { after, before });
  return { messages: rows.map((row) => presentMessage(row, side)) };
}
