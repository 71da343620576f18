import { hasProAccess } from '../domain/billing/entitlement';
import { useBillingStore, useNow } from '../store/storeHooks';

export const useIsPro = () => {
  const now = useNow();
  return useBillingStore(state => hasProAccess(state.entitlement, now));
};
