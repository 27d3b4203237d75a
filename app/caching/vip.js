import { NO_VIP_FILTERS } from '@adult-dating-chat/rules/limits';
import { SECOND } from '@adult-dating-chat/rules/time';
import { useMutation, useQuery } from '@tanstack/react-query';

import { adoptUser, refreshMe } from './me';
import { Billing } from '../api/billing';
import { postBoost } from '../api/boost';
import { isConnected, useConnection } from '../stores/connection';
import { setUser, useSession } from '../stores/session';

const EXPIRY_CHECK_INTERVAL = 15 * SECOND;

export const useIsVip = () => useSession(({ user }) => user?.isVip === true);

export const usePlans = () =>
  useQuery({ queryKey: ['plans'], queryFn: Billing.getPlans, networkMode: 'always' });

export function useEntitlement() {
  const vipUntil = useSession(({ user }) => user?.vipUntil);
  const query = useQuery({ queryKey: ['entitlement', vipUntil], queryFn: Billing.getEntitlement });
  return query.data;
}

/** The member as a VIP, or null if they cancelled. */
export async function buyPlan(planId) {
  const user = await Billing.purchase(planId);
  return user && adoptUser(user);
}

export const restorePurchases = () => adoptUser(Billing.restore());

export const useStartBoost = () =>
  useMutation({
    mutationFn: postBoost,
    onSuccess: (times) => adoptUser({ ...useSession.getState().user, ...times }),
    onError: () => {
      refreshMe();
    },
  });

// The server has the last word, since a device's clock can be wrong. Without it the clock decides.
function checkExpiry() {
  const { user } = useSession.getState();
  if (!user?.isVip || Date.parse(user.vipUntil) > Date.now()) return;
  const preferences = { ...user.preferences, vipFilters: NO_VIP_FILTERS };
  if (isConnected(useConnection.getState())) refreshMe();
  else setUser({ ...user, isVip: false, vipUntil: null, preferences });
}

/** Notices the end of VIP, which no event announces. Returns the way to stop. */
export function watchExpiry() {
  const timer = setInterval(checkExpiry, EXPIRY_CHECK_INTERVAL);
  checkExpiry();
  return () => clearInterval(timer);
}
