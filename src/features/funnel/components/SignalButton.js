import { AppText, Caption } from '../../../components/AppText';
import { BenchmarkComparison } from '../../../components/BenchmarkComparison';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { Sheet } from '../../../components/Sheet';
import { Tappable } from '../../../components/Tappable';
import { useSheet } from '../../../hooks/useSheet';
import { formatWindow } from '../../../text/formatDates';
import { describeCounts } from '../../../text/stageText';
import { describeSignal, explainVerdict } from '../diagnosisText';

/** The p-value label of a diagnosis with a leak. A tap explains it. */
export const SignalButton = ({ diagnosis, color = 'mutedText' }) => {
  const sheet = useSheet();
  const { funnel, leakStage, source } = diagnosis;
  const leak = funnel[leakStage];
  return (
    <>
      <Tappable onPress={sheet.open}>
        <Row gap="sm">
          <Caption color={color} isFlexible>
            {describeSignal(leak, funnel.windowDays, source)}
          </Caption>
          <Icon name="information-circle-outline" size={20} color={color} />
        </Row>
      </Tappable>
      <Sheet sheet={sheet} title="How sure is this?">
        <AppText variant="strong">
          {describeCounts(leak)} in the{' '}
          {formatWindow(funnel.windowDays, source)}.
        </AppText>
        <BenchmarkComparison result={leak} />
        <AppText>{explainVerdict(leak)}</AppText>
        <Caption>
          That chance is the p-value. Under 10 in 100 is an early signal, under
          5 is clear, and under 1 is strong.
          {source === 'estimate' &&
            ' These are your rough numbers, so it stays an estimate until logged matches confirm it.'}
        </Caption>
      </Sheet>
    </>
  );
};
