import { getSubscriptionStatus } from '../domain/billing/entitlement';
import { useBillingStore, useNow } from '../store/storeHooks';

export const useSubscriptionStatus = () => {
  const now = useNow();
  return useBillingStore(state =>
    getSubscriptionStatus(state.entitlement, now),
  );
};
