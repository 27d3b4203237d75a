import { isVip } from '@adult-dating-chat/rules/standing';

import { findEntitlement, saveEntitlement } from './billingQueries.js';
import { storeFor } from './stores.js';
import { findMember, lockMembers, updateUser } from '../members/memberQueries.js';
import { ownAccount } from '../members/ownAccount.js';
import { inTransaction } from '../platform/database/rows.js';
import { Refusal } from '../platform/refusal.js';

/** Places the `order`, if there is one, and entitles the member to what the store has granted. */
async function settle(services, userId, order) {
  const store = storeFor(services.settings);
  await inTransaction(services.db, async (trx) => {
    await lockMembers(trx, [userId]);
    const member = await findMember(trx, userId);
    if (!member) throw new Refusal('session_over');
    const now = services.clock.now();
    if (order) await store.charge(trx, { ...order, userId, now });
    const grant = await store.findGrant(trx, userId);
    if (!grant || grant.expiresAt <= Math.max(now, Number(member.vipUntil))) return;
    // Filters of a lapsed entitlement are only ignored, and must not come back with this one.
    if (!isVip(member, now)) await updateUser(trx, userId, { vipFilters: null });
    await saveEntitlement(trx, userId, grant);
  });
  services.live.tell(userId, 'me:changed');
  return ownAccount(services, userId);
}

export const purchase = (services, { id }, order) => settle(services, id, order);

export const restore = (services, { id }) => settle(services, id, null);

export async function currentEntitlement({ db, clock }, { id }) {
  const entitlement = await findEntitlement(db, id);
  return { entitlement: entitlement?.expiresAt > clock.now() ? entitlement : null };
}
