// Suspensions and bans in force. Nobody lifts their own: a sanctioned moderator is refused at the gate.
import { addressSchema } from '@adult-dating-chat/rules/schemas/signIn';

import { insertAction } from './decisionQueries.js';
import { byAge, presentItems } from './queues.js';
import * as queries from './sanctionQueries.js';
import { normaliseAddress } from '../auth/addresses.js';
import { inTransaction } from '../platform/database/rows.js';
import { newestFirstCursor, toPage } from '../platform/paging.js';
import { parse } from '../platform/parse.js';
import { Refusal } from '../platform/refusal.js';
import { lockAccountsAt } from '../safety/subjects.js';

const details = ({ banned, suspendedUntil, reason }) => ({
  suspendedUntil: banned ? null : suspendedUntil,
  reason,
});

export async function listSanctions(services, query) {
  const { db, clock } = services;
  const fetched = await queries.findSanctionPage(db, clock.now(), newestFirstCursor(query));
  const { rows, next } = toPage(fetched, byAge);
  return { items: await presentItems(services, rows, details), next };
}

/** The only way to tell a sanction whose account has been wiped. */
export async function searchSanctions(services, body) {
  const { db, clock, keyedHash } = services;
  const { address } = normaliseAddress(parse(addressSchema, body));
  const rows = await queries.findSanctionsAt(db, clock.now(), keyedHash('address', address));
  return { items: await presentItems(services, rows, details), next: null };
}

export async function liftSanction({ db, clock }, moderator, id) {
  const now = clock.now();
  await inTransaction(db, async (trx) => {
    const sanction = await queries.findSanction(trx, now, id);
    if (!sanction) throw new Refusal('not_found');
    await lockAccountsAt(trx, sanction.addressHash);
    if (!(await queries.deleteSanction(trx, id))) throw new Refusal('not_found');
    await insertAction(trx, {
      moderatorId: moderator.id,
      subjectId: sanction.userId,
      queue: 'sanctions',
      itemId: id,
      decision: sanction.banned ? 'lift_ban' : 'lift_suspension',
      reason: sanction.reason,
      createdAt: new Date(now),
    });
  });
}
