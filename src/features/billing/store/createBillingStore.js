import { boolean } from 'yup';
import { createStore } from 'zustand/vanilla';
import {
  FREE_ENTITLEMENT,
  entitlementSchema,
  getSubscriptionStatus,
  hasProAccess,
} from '../../../domain/billing/entitlement';
import { AppError } from '../../../domain/common/AppError';
import { createJsonRecord } from '../../../services/createJsonRecord';

const recordSchema = entitlementSchema.shape({
  needsTrialEndNotice: boolean().default(false),
});

export const createBillingStore = ({
  billing,
  keyValueStorage,
  getNow,
  logError,
  snackbarStore,
}) => {
  const record = createJsonRecord(keyValueStorage, {
    key: 'entitlement',
    schema: recordSchema,
    logError,
  });
  // Responses can arrive out of order. A fetch takes its sequence number when it
  // starts, and a purchase, a restore or a change event when it completes.
  let lastSequenceNumber = 0;
  let appliedSequenceNumber = 0;

  return createStore((set, get) => {
    /** Takes effect before the record is written, so a failed write cannot withhold a purchase. */
    const saveState = changes => {
      set(changes);
      const { entitlement, needsTrialEndNotice } = get();
      return record
        .writeValue({ ...entitlement, needsTrialEndNotice })
        .catch(snackbarStore.getState().showError);
    };

    const applyIfNewer = async (reported, sequenceNumber) => {
      if (sequenceNumber < appliedSequenceNumber) {
        return;
      }
      appliedSequenceNumber = sequenceNumber;
      const now = getNow();
      await saveState({
        entitlement: { ...reported, lastCheckedAt: now },
        needsTrialEndNotice: hasProAccess(reported, now)
          ? getSubscriptionStatus(reported, now) === 'trial'
          : get().needsTrialEndNotice,
      });
    };

    const applyEntitlement = reported =>
      applyIfNewer(reported, ++lastSequenceNumber);

    const fetchEntitlement = async () => {
      const sequenceNumber = ++lastSequenceNumber;
      await applyIfNewer(await billing.getEntitlement(), sequenceNumber);
    };

    return {
      entitlement: FREE_ENTITLEMENT,
      /** True from a trial's start until a paid period follows it or the notice is dismissed. */
      needsTrialEndNotice: false,
      refreshFailedAt: null,
      applyEntitlement,
      fetchEntitlement,

      async loadCachedEntitlement() {
        const { needsTrialEndNotice, ...entitlement } =
          await record.readValue();
        set({ entitlement, needsTrialEndNotice });
      },

      /** Never rejects. When billing is unreachable, the cached entitlement holds until it expires. */
      refreshEntitlement: () =>
        fetchEntitlement().catch(error => {
          logError(error);
          set({ refreshFailedAt: getNow() });
        }),

      /** A renewal moves `expiresAt`, and need not raise an event. */
      refreshExpiredEntitlement() {
        const { entitlement, refreshEntitlement } = get();
        if (entitlement.isPro && !hasProAccess(entitlement, getNow())) {
          refreshEntitlement();
        }
      },

      async purchasePlan(plan) {
        await applyEntitlement(await billing.purchase(plan));
        return get().entitlement;
      },

      async restorePurchases() {
        const restored = await billing.restore();
        // An empty result can be older than a purchase that completed meanwhile.
        await (restored.isPro
          ? applyEntitlement(restored)
          : fetchEntitlement());
        const { entitlement } = get();
        if (!hasProAccess(entitlement, getNow())) {
          throw new AppError(
            'nothing_to_restore',
            `restored entitlement has isPro=${entitlement.isPro}, expiresAt=${entitlement.expiresAt}`,
          );
        }
        return entitlement;
      },

      dismissTrialEndNotice: () => saveState({ needsTrialEndNotice: false }),
    };
  });
};
