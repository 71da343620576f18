import { Notice } from '../../../components/Notice';
import { TextLink } from '../../../components/TextLink';
import { diagnoseCounts } from '../../../domain/diagnosis/diagnoseCounts';
import { getConfirmedLeakStage } from '../../../domain/diagnosis/diagnosis';
import { ESTIMATE_LIFETIME_DAYS } from '../../../domain/estimate/estimate';
import { useEstimateStore, useSnackbarStore } from '../../../store/storeHooks';
import { STAGE_LABELS } from '../../../text/stageText';

const describeChange = (status, estimatedStage) => {
  const estimatedLabel = STAGE_LABELS[estimatedStage];
  switch (status) {
    case 'confirmed':
      return {
        title: 'Your estimate was right',
        body: `Your logged matches pointed to ${estimatedLabel} too.`,
      };
    case 'replaced':
      return {
        title: 'Your log replaced your estimate',
        body: estimatedStage
          ? `You estimated ${estimatedLabel}, but your logged matches showed a different leak.`
          : 'Your estimate found no leak, but your logged matches did.',
      };
    default:
      return {
        title: 'Your estimate has expired',
        body: `It was ${ESTIMATE_LIFETIME_DAYS} days old. Your diagnosis now uses only the matches you log.`,
      };
  }
};

/** Explains why the diagnosis left the estimate, until the user acknowledges it or the leak closes. */
export const EstimateChangeNotice = ({ diagnosis }) => {
  const status = diagnosis.estimateStatus;
  const { estimate, acknowledgeStatus } = useEstimateStore();
  const showError = useSnackbarStore(state => state.showError);
  const isCurrent =
    status === 'expired' || getConfirmedLeakStage(diagnosis) !== null;
  if (!estimate || !isCurrent || status === estimate.acknowledgedStatus) {
    return null;
  }
  const { leakStage } = diagnoseCounts(estimate.counts);
  return (
    <Notice {...describeChange(status, leakStage)}>
      <TextLink
        label="Got it"
        onPress={() => acknowledgeStatus(status).catch(showError)}
      />
    </Notice>
  );
};
