// A store has `plans`, `charge(trx, order)` and `findGrant(trx, userId)`. A grant is
// `{product, expiresAt, source}`: what the store says a member has paid for.
import { DAY } from '@adult-dating-chat/rules/time';

import { findLongestPurchase, findPurchase, insertPurchase } from './billingQueries.js';
import { Refusal } from '../platform/refusal.js';

const PLANS = [
  { id: 'vip_week', days: 7, price: 5.99, currency: 'USD' },
  { id: 'vip_month', days: 30, price: 14.99, currency: 'USD' },
  { id: 'vip_year', days: 365, price: 89.99, currency: 'USD' },
];

/** Takes no money. Its purchases stay on the server, so any device can restore them. */
const sandboxStore = {
  plans: PLANS,
  findGrant: findLongestPurchase,
  async charge(trx, { userId, planId, purchaseId, source, outcome, now }) {
    const plan = PLANS.find(({ id }) => id === planId);
    if (!plan) throw new Refusal('invalid_request', { field: 'planId' });
    if (await findPurchase(trx, userId, purchaseId)) return;
    if (outcome === 'refuse') throw new Refusal('payment_refused');
    const paidUntil = Number((await findLongestPurchase(trx, userId))?.expiresAt ?? 0);
    const expiresAt = new Date(Math.max(now, paidUntil) + plan.days * DAY);
    await insertPurchase(trx, { userId, id: purchaseId, product: plan.id, expiresAt, source });
  },
};

const closedStore = {
  plans: [],
  findGrant: async () => undefined,
  async charge() {
    throw new Refusal('store_off');
  },
};

export const storeFor = (settings) => (settings.sandboxStore ? sandboxStore : closedStore);
