import { Notice } from '../../../components/Notice';
import { TextLink } from '../../../components/TextLink';
import {
  ESTIMATE_LIFETIME_DAYS,
  diagnoseCounts,
} from '../../../domain/estimate';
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
        body: `It was ${ESTIMATE_LIFETIME_DAYS} days old, so this now goes by your logged matches alone.`,
      };
  }
};

/** Explains why the diagnosis left the estimate, until the user acknowledges it. */
export const EstimateChangeNotice = ({ status }) => {
  const { estimate, acknowledgeStatus } = useEstimateStore();
  const showError = useSnackbarStore(state => state.showError);
  if (
    !estimate ||
    status === 'open' ||
    status === estimate.acknowledgedStatus
  ) {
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
