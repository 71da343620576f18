import { diagnoseCounts } from '../../../domain/diagnosis/diagnoseCounts';
import { getConfirmedLeakStage } from '../../../domain/diagnosis/diagnosis';
import {
  ESTIMATE_LIFETIME_DAYS,
  isStatusCurrent,
} from '../../../domain/estimate/estimate';
import { useEstimateStore, useSnackbarStore } from '../../../store/storeHooks';
import { STAGE_LABELS } from '../../../text/stageText';

const describeChange = (status, { estimatedStage, realLeakStage }) => {
  const estimatedLabel = STAGE_LABELS[estimatedStage] ?? 'no leak';
  const realLabel = STAGE_LABELS[realLeakStage];
  switch (status) {
    case 'confirmed':
      return {
        title: 'Your estimate was right',
        body: `Your log points to ${realLabel} too.`,
      };
    case 'replaced':
      return {
        title: 'Your log replaced your estimate',
        body: `You estimated ${estimatedLabel}. Your log points to ${realLabel}.`,
      };
    default:
      return {
        title: 'Your estimate has expired',
        body: `After ${ESTIMATE_LIFETIME_DAYS} days, only your log counts.`,
      };
  }
};

/**
 * Returns the notice of why the diagnosis left the estimate. Returns null once
 * the user acknowledges it, or when it no longer agrees with `diagnosis`.
 */
export const useEstimateNotice = diagnosis => {
  const estimate = useEstimateStore(state => state.estimate);
  const acknowledgeStatus = useEstimateStore(state => state.acknowledgeStatus);
  const showError = useSnackbarStore(state => state.showError);
  const status = diagnosis.estimateStatus;
  if (!estimate || status === estimate.acknowledgedStatus) {
    return null;
  }
  const stages = {
    estimatedStage: diagnoseCounts(estimate.counts).leakStage,
    realLeakStage: getConfirmedLeakStage(diagnosis),
  };
  if (!isStatusCurrent(status, stages)) {
    return null;
  }
  return {
    ...describeChange(status, stages),
    icon: 'information-circle-outline',
    tone: 'accent',
    actions: [
      {
        label: 'Got it',
        onPress: () => acknowledgeStatus(status).catch(showError),
      },
    ],
  };
};
