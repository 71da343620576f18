import { AppText, Caption } from '../../../components/AppText';
import { Column } from '../../../components/Layout';
import { getConfirmedLeakStage } from '../../../domain/diagnosis/diagnosis';
import { STAGE_LABELS, describeCounts } from '../../../text/stageText';
import { explainFocusStage } from '../diagnosisText';
import { SignalButton } from './SignalButton';

const describeEstimate = ({ leakStage }) =>
  leakStage
    ? `Your estimate points to ${STAGE_LABELS[leakStage]}.`
    : 'Your estimate found none either.';

/** States what the logged matches show. An open estimate is only mentioned. */
export const DiagnosisHeadline = ({ diagnosis }) => {
  const leakStage = getConfirmedLeakStage(diagnosis);
  if (leakStage) {
    return (
      <Column>
        <AppText>
          Your leak is{' '}
          <AppText variant="strong" color="primaryText">
            {STAGE_LABELS[leakStage]}
          </AppText>
          . {describeCounts(diagnosis.funnel[leakStage])}.
        </AppText>
        <SignalButton diagnosis={diagnosis} />
      </Column>
    );
  }
  return (
    <Column>
      <AppText variant="strong">No confirmed leak in the last 4 weeks.</AppText>
      <Caption>
        {diagnosis.source === 'estimate'
          ? `${describeEstimate(diagnosis)} Only logged matches count here.`
          : explainFocusStage(diagnosis)}
      </Caption>
    </Column>
  );
};
