import { createStore } from 'zustand/vanilla';
import { AppError } from '../../../domain/common/AppError';
import {
  FREE_ENTITLEMENT,
  entitlementSchema,
  hasProAccess,
} from '../../../domain/billing/entitlement';
import { createJsonRecord } from '../../../services/createJsonRecord';

export const createBillingStore = ({
  billing,
  keyValueStorage,
  getNow,
  logError,
  snackbarStore,
}) => {
  const cache = createJsonRecord(keyValueStorage, {
    key: 'entitlement',
    schema: entitlementSchema,
    logError,
  });

  return createStore((set, get) => {
    /** Takes effect before the cache is written, so a failed write cannot withhold a purchase. */
    const applyEntitlement = async reported => {
      const entitlement = { ...reported, lastCheckedAt: getNow() };
      set({ entitlement });
      await cache
        .writeValue(entitlement)
        .catch(snackbarStore.getState().showError);
      return entitlement;
    };

    return {
      entitlement: FREE_ENTITLEMENT,
      applyEntitlement,

      loadCachedEntitlement: async () =>
        set({ entitlement: await cache.readValue() }),

      /** When billing is unreachable, the cached entitlement holds until it expires. */
      refreshEntitlement: () =>
        billing.getEntitlement().then(applyEntitlement, logError),

      /** A renewal moves `expiresAt`, and need not raise an event. */
      refreshExpiredEntitlement() {
        const { entitlement, refreshEntitlement } = get();
        if (entitlement.isPro && !hasProAccess(entitlement, getNow())) {
          refreshEntitlement();
        }
      },

      purchasePlan: plan => billing.purchase(plan).then(applyEntitlement),

      async restorePurchases() {
        const entitlement = await billing.restore().then(applyEntitlement);
        if (!hasProAccess(entitlement, getNow())) {
          throw new AppError(
            'nothing_to_restore',
            `restored entitlement has isPro=${entitlement.isPro}, expiresAt=${entitlement.expiresAt}`,
          );
        }
        return entitlement;
      },
    };
  });
};
