import { StyleSheet } from 'react-native';
import { AppText, Caption } from '../../../components/AppText';
import { BenchmarkComparison } from '../../../components/BenchmarkComparison';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Sheet } from '../../../components/Sheet';
import { Tappable } from '../../../components/Tappable';
import { summarizeLeak } from '../../../domain/diagnosis/summarizeLeak';
import { useSheet } from '../../../hooks/useSheet';
import { formatWindow } from '../../../text/formatDates';
import { joinDetails } from '../../../text/joinDetails';
import { describeCounts } from '../../../text/stageText';
import {
  explainVerdict,
  formatPValue,
  getSignalLabel,
} from '../text/signalText';

/** The p-value label of a diagnosis with a leak. A tap explains it. */
export const SignalButton = ({ diagnosis, color = 'mutedText' }) => {
  const sheet = useSheet();
  const { funnel, leakStage, source } = diagnosis;
  const leak = funnel[leakStage];
  // The retest's larger sample would turn a conversion into a stronger label.
  const label = summarizeLeak(diagnosis).isRecovering
    ? `${funnel.windowDays}-day signal`
    : getSignalLabel(leak.pValue);
  return (
    <Column style={styles.shrinking}>
      <Tappable onPress={sheet.open}>
        <Row gap="xs">
          <Caption color={color}>
            {joinDetails([label, formatPValue(leak.pValue)])}
          </Caption>
          <Icon name="information-circle-outline" size={18} color={color} />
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
        <Caption>
          A cost in dates is a rough estimate of what reaching the benchmark
          here would add, given how your later stages go.
        </Caption>
      </Sheet>
    </Column>
  );
};

const styles = StyleSheet.create({
  shrinking: { flexShrink: 1 },
});
