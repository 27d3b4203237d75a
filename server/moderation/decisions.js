import { SUSPENSION_LENGTH } from '@adult-dating-chat/rules/limits';
import { choice } from '@adult-dating-chat/rules/schemas/fields';
import { MODERATION_DECISIONS, REPORT_REASONS } from '@adult-dating-chat/rules/vocabulary';
import { object } from 'yup';

import * as queries from './decisionQueries.js';
import { imposeSanction } from './sanctionQueries.js';
import { withdrawMember } from './withdraw.js';
import { findActiveSides } from '../matching/matchQueries.js';
import { announceEnded } from '../matching/matches.js';
import { discardMedia } from '../media/mediaOperations.js';
import { releaseMedia } from '../media/mediaQueries.js';
import { inTransaction } from '../platform/database/rows.js';
import { parse } from '../platform/parse.js';
import { Refusal } from '../platform/refusal.js';
import { lockAccountsAt } from '../safety/subjects.js';
import { settleVerification } from '../safety/verificationQueries.js';

const SANCTIONS = ['suspend', 'ban'];

const NOTICES = {
  reports: { warn: 'warning' },
  verifications: { reject: 'verification_rejected' },
  photos: { reject: 'photo_removed' },
};

export const reasonSchema = choice(REPORT_REASONS, 'reason_required').notRequired();

const decisionSchema = (queue) =>
  object({ decision: choice(MODERATION_DECISIONS[queue]), reason: reasonSchema });

// Each takes an item off its queue, and returns the keys of files that may now go.
const SETTLE = {
  reports: (trx, { item, decision }) =>
    queries.closeReport(trx, item.id, decision === 'dismiss' ? 'dismissed' : 'actioned'),

  async verifications(trx, { item, decision, moderator, now }) {
    const state = decision === 'approve' ? 'approved' : 'rejected';
    const keys = await settleVerification(trx, item.userId, state, moderator.id);
    await releaseMedia(trx, keys, now);
    return keys;
  },

  async photos(trx, { item, decision }) {
    await queries.settlePhoto(trx, item.id, decision === 'approve' ? 'ok' : 'removed');
    return [];
  },
};

/** The waiting item, and the account now at its address, if there is one. */
export async function lockItem(trx, moderator, { queue, itemId }) {
  const seen = await queries.findItem(trx, queue, itemId);
  if (!seen) throw new Refusal('not_found');
  if (seen.addressHash === moderator.addressHash) throw new Refusal('own_case');
  const accounts = await lockAccountsAt(trx, seen.addressHash);
  if (queue === 'reports') await queries.lockReport(trx, itemId);

  const item = await queries.findItem(trx, queue, itemId);
  if (!item) throw new Refusal('not_found');
  if (!item.isWaiting) throw new Refusal('already_decided');
  return { item, userId: accounts.find(({ deleting }) => !deleting)?.id };
}

async function carryOut(trx, ruling) {
  const { queue, item, userId, decision, reason, moderator, now } = ruling;
  const createdAt = new Date(now);
  const keys = await SETTLE[queue](trx, ruling);
  await queries.insertAction(trx, {
    moderatorId: moderator.id,
    subjectId: userId ?? item.userId,
    queue,
    itemId: item.id,
    decision,
    reason,
    createdAt,
  });

  const kind = NOTICES[queue][decision];
  if (kind && userId) await queries.insertNotice(trx, { userId, kind, reason, createdAt });
  if (SANCTIONS.includes(decision)) {
    const { addressHash } = item;
    const banned = decision === 'ban';
    const suspendedUntil = banned ? null : new Date(now + SUSPENSION_LENGTH);
    await imposeSanction(trx, { addressHash, banned, suspendedUntil, reason, createdAt });
  }
  if (decision !== 'ban' || !userId) return { keys, ended: [] };

  const withdrawn = await withdrawMember(trx, userId, now);
  return { keys: [...keys, ...withdrawn.keys], ended: withdrawn.ended };
}

async function tellMember({ db, live }, userId, { queue, decision }) {
  // A member is never told that they were reported, unless something comes of it.
  if (decision === 'dismiss') return;
  live.tell(userId, 'me:changed');
  if (SANCTIONS.includes(decision)) live.dropMember(userId);
  if (queue === 'verifications' && decision === 'approve') {
    for (const { id, otherId } of await findActiveSides(db, userId)) {
      live.tell(otherId, 'match:changed', { id });
    }
  }
}

export async function decide(services, moderator, target, body) {
  const { queue } = target;
  const { decision, reason: given } = parse(decisionSchema(queue), body);
  const now = services.clock.now();

  const { userId, keys, ended } = await inTransaction(services.db, async (trx) => {
    const locked = await lockItem(trx, moderator, target);
    const reason = given ?? locked.item.reason ?? null;
    const ruling = { ...locked, queue, decision, reason, moderator, now };
    return { userId: locked.userId, ...(await carryOut(trx, ruling)) };
  });

  announceEnded(services, ended);
  if (userId) await tellMember(services, userId, { queue, decision });
  await discardMedia(services, keys);
}
