import { useBillingNotice } from '../../billing/hooks/useBillingNotice';
import { useDisplayedEstimateStatus } from '../../estimate/hooks/useDisplayedEstimateStatus';
import { useEstimateNotice } from '../../estimate/hooks/useEstimateNotice';
import { useBatchUpdateNotice } from '../../match-log/hooks/useBatchUpdateNotice';
import { useNotificationNotice } from '../../notifications/hooks/useNotificationNotice';
import { useSitrepNotice } from '../../sitrep/hooks/useSitrepNotice';

/**
 * Returns the notice with the highest priority, or null. A notice is
 * `{ title, body?, icon, tone, actions: [{ label, onPress }] }`.
 */
export const useHqNotice = diagnosis => {
  const estimateNotice = useEstimateNotice(diagnosis);
  const notice = [
    useBillingNotice(),
    estimateNotice,
    useBatchUpdateNotice(diagnosis),
    useSitrepNotice(),
    useNotificationNotice(),
  ].find(Boolean);
  // A change of status must not become final while its explanation is hidden.
  const isEstimateNoticeHidden = estimateNotice && notice !== estimateNotice;
  useDisplayedEstimateStatus(
    isEstimateNoticeHidden ? null : diagnosis.estimateStatus,
  );
  return notice ?? null;
};
