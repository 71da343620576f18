import { StyleSheet } from 'react-native';
import { AppText, Caption } from '../../../components/AppText';
import { Column } from '../../../components/Layout';
import { SPACE } from '../../../constants/theme';
import { getConfirmedLeakStage } from '../../../domain/diagnosis/diagnosis';
import { summarizeLeak } from '../../../domain/diagnosis/summarizeLeak';
import { formatWindow } from '../../../text/formatDates';
import { STAGE_LABELS } from '../../../text/stageText';
import { explainFocusStage, getNoLeakHeadline } from '../text/noLeakText';
import { LeakCost } from './LeakCost';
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
      <Column style={styles.leak}>
        <AppText>
          Your leak is{' '}
          <AppText variant="strong" color="primaryText">
            {STAGE_LABELS[leakStage]}
          </AppText>
          , over the {formatWindow(diagnosis.funnel.windowDays)}.
          <LeakCost dateGain={summarizeLeak(diagnosis).dateGain} />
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
          : `${getNoLeakHeadline(diagnosis)}. ${explainFocusStage(diagnosis)}`}
      </Caption>
    </Column>
  );
};

const styles = StyleSheet.create({
  // The button's touch target already leaves a gap under its text.
  leak: { marginBottom: -SPACE.md },
});
