// The jobs that remove what has been kept long enough.
import { ENDED_CHAT_RETENTION } from '@adult-dating-chat/rules/limits';

import * as queries from './retentionQueries.js';
import { discardMedia } from '../media/mediaOperations.js';
import { releaseMedia, releaseMediaOf } from '../media/mediaQueries.js';
import { deleteUser } from '../members/memberQueries.js';
import { inTransaction } from '../platform/database/rows.js';

const CHATS_AT_ONCE = 100;

/** Repeats `step`, a transaction at a time, until it returns no list of files to discard. */
async function workThrough(services, step) {
  const now = services.clock.now();
  const next = () =>
    inTransaction(services.db, (trx) => step(trx, now - ENDED_CHAT_RETENTION, now));
  for (let keys = await next(); keys; keys = await next()) await discardMedia(services, keys);
}

async function clearChats(trx, matchIds, now) {
  const keys = await queries.deleteMessages(trx, matchIds);
  await releaseMedia(trx, keys, now);
  return keys;
}

export const clearEndedChats = (services) =>
  workThrough(services, async (trx, before, now) => {
    const matchIds = await queries.lockEndedChats(trx, before, CHATS_AT_ONCE);
    return matchIds.length > 0 ? clearChats(trx, matchIds, now) : null;
  });

export const wipeDeletedAccounts = (services) =>
  workThrough(services, async (trx, before, now) => {
    const account = await queries.lockDeletedAccount(trx, before);
    if (!account) return null;
    const { id } = account;
    await queries.removeReporter(trx, id);
    const keys = [
      ...(await queries.dropEvidenceAgainst(trx, id)),
      ...(await clearChats(trx, await queries.findMatchIds(trx, id), now)),
      ...(await releaseMediaOf(trx, id, now)),
    ];
    await deleteUser(trx, id);
    return keys;
  });

/** An address hash outlives its account only while a sanction, an open report or a block needs it. */
export async function forgetSpentHashes({ db, clock }) {
  await queries.deleteLapsedSuspensions(db, clock.now());
  await queries.deleteClosedReportsOfWiped(db);
}
