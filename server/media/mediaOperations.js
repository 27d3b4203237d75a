import { DAY } from '@adult-dating-chat/rules/time';
import { randomUUID } from 'node:crypto';

import {
  claimUploads,
  deleteMedia,
  findMediaFacts,
  insertMedia,
  lockDiscardable,
} from './mediaQueries.js';
import { inTransaction } from '../platform/database/rows.js';
import { Refusal } from '../platform/refusal.js';

const UNATTACHED_LIFETIME = DAY;
const DISCARD_BATCH = 200;

/** The row is written first, so that a file is never left without one to find it by. */
export async function storeImage({ db, files, clock }, ownerId, image) {
  const storageKey = randomUUID();
  const discardAfter = new Date(clock.now() + UNATTACHED_LIFETIME);
  await insertMedia(db, { storageKey, ownerId, discardAfter });
  try {
    await files.put(storageKey, image);
  } catch (error) {
    // Part of a file would hold on to the last of a full disk. If this fails too, the job follows.
    await files
      .remove(storageKey)
      .then(() => deleteMedia(db, [storageKey]))
      .catch(() => {});
    throw error;
  }
  return storageKey;
}

export async function attachUploads(trx, { field, ...claim }) {
  const claimed = await claimUploads(trx, claim);
  if (claimed < claim.keys.length) throw new Refusal('photo_unusable', { field });
}

function mayRead(facts, { role }, now) {
  const isModerator = role === 'moderator';
  if (isModerator && facts.isEvidence) return true;
  if (facts.discardAfter !== null && facts.discardAfter <= now) return false;
  if (facts.purpose === 'profile') return facts.isOwn || isModerator || facts.isOnShow;
  if (facts.purpose === 'selfie') return isModerator;
  if (facts.purpose === 'chat') return facts.isInOwnChat;
  return facts.isOwn;
}

export async function readImage({ db, files, clock }, reader, key) {
  const facts = await findMediaFacts(db, key, reader.id);
  if (!facts || !mayRead(facts, reader, clock.now())) throw new Refusal('not_found');
  return files.get(key);
}

/** Removes released and expired files: those named, or all. */
export async function discardMedia({ db, files, clock }, keys) {
  let hasMore = keys?.length !== 0;
  while (hasMore) {
    hasMore = await inTransaction(db, async (trx) => {
      const due = await lockDiscardable(trx, { now: clock.now(), keys, limit: DISCARD_BATCH });
      await Promise.all(due.map(files.remove));
      await deleteMedia(trx, due);
      return due.length === DISCARD_BATCH;
    });
  }
}
