import { MESSAGE_PAGE_SIZE } from '@adult-dating-chat/rules/limits';
import { isAvailable, isVerified } from '@adult-dating-chat/rules/standing';

import { appendMessage, findMessage, findMessagePage, findStanding } from './messageQueries.js';
import { authenticate, refuseSanctioned } from '../auth/sessions.js';
import { findSide } from '../matching/matchQueries.js';
import { presentMessage } from '../matching/matches.js';
import { attachUploads } from '../media/mediaOperations.js';
import { inTransaction } from '../platform/database/rows.js';
import { Refusal } from '../platform/refusal.js';

async function activeSide(db, memberId, matchId) {
  const side = await findSide(db, memberId, matchId);
  if (side?.state !== 'active') throw new Refusal('match_not_found');
  return side;
}

function appendPhoto(db, message, tokenHash) {
  return inTransaction(db, async (trx) => {
    const place = await appendMessage(trx, message, tokenHash);
    const { photoKey, senderId: ownerId, sentAt: now } = message;
    if (place) await attachUploads(trx, { keys: [photoKey], ownerId, purpose: 'chat', now });
    return place;
  });
}

async function append({ db, clock }, sender, draft) {
  const sentAt = new Date(clock.now());
  const message = { body: null, photoKey: null, ...draft, senderId: sender.id, sentAt };
  const store = draft.kind === 'photo' ? appendPhoto : appendMessage;
  try {
    const place = await store(db, message, sender.tokenHash);
    return (
      place && { message: { ...message, seq: place.seq, status: 'sent' }, tell: place.otherId }
    );
  } catch (error) {
    if (error.constraint === 'messages_by_photo') throw new Refusal('photo_unusable');
    // Another copy of this message won the race.
    if (error.constraint === 'messages_once') return undefined;
    throw error;
  }
}

/** Why a message was not appended: it is already stored, which is returned, or it is refused. */
async function explain(services, sender, { id, matchId }) {
  const { db, clock } = services;
  const member = await authenticate(services, sender.token);
  refuseSanctioned(member);
  const side = await activeSide(db, sender.id, matchId);
  const message = await findMessage(db, matchId, id);
  if (message?.senderId === sender.id) return { message };
  if (message) throw new Refusal('message_id_taken');
  if (!isVerified(member)) throw new Refusal('you_unverified');
  const other = await findStanding(db, side.otherId);
  if (!other || !isAvailable(other, clock.now())) throw new Refusal('unavailable');
  if (!isVerified(other)) throw new Refusal('they_unverified');
  return undefined;
}

/** Returns the committed `message` and, unless it was stored before, whom to `tell`. */
export async function storeMessage(services, sender, draft) {
  const outcome =
    (await append(services, sender, draft)) ??
    (await explain(services, sender, draft)) ??
    // What stood in the way has just passed, as when the session was renewed.
    (await append(services, sender, draft));
  if (!outcome) throw new Refusal('server_unavailable');
  return outcome;
}

export async function listMessages({ db }, member, matchId, range) {
  const side = await activeSide(db, member.id, matchId);
  const before = Math.min(range.before ?? Infinity, side.lastSeq + 1);
  const after = range.after ?? before - MESSAGE_PAGE_SIZE - 1;
  const rows = await findMessagePage(db, matchId, { after, before });
  return { messages: rows.map((row) => presentMessage(row, side)) };
}
