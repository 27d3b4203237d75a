// The Billing interface, over the server's simulated store. A real store replaces this module.
import { Platform } from 'react-native';

import { http } from './client';
import { newId } from '../device/ids';
import { askBuyer } from '../stores/checkout';
import { onMemberCleared } from '../stores/session';

const SOURCE = Platform.OS === 'android' ? 'play_store' : 'app_store';

/** By plan, the id of a purchase whose answer was lost. Buying again repeats it, and pays once. */
const unanswered = new Map();
onMemberCleared(() => unanswered.clear());

export const Billing = {
  getPlans: async () => (await http.get('/billing/plans')).data.plans,

  /** The member as a VIP, or null if they cancelled. A refused payment rejects. */
  async purchase(planId) {
    const outcome = await askBuyer();
    if (outcome === 'cancel') return null;
    const purchaseId = unanswered.get(planId) ?? newId();
    unanswered.set(planId, purchaseId);
    const order = { planId, purchaseId, outcome, source: SOURCE };
    const { data } = await http.post('/billing/purchase', order);
    unanswered.delete(planId);
    return data.user;
  },

  restore: async () => (await http.post('/billing/restore', {})).data.user,

  getEntitlement: async () => (await http.get('/billing/entitlement')).data.entitlement,
};
