import { StyleSheet, View } from 'react-native';
import { AppText, Heading } from '../../../components/AppText';
import { BenchmarkComparison } from '../../../components/BenchmarkComparison';
import { BrandCard } from '../../../components/BrandCard';
import { SplitRow } from '../../../components/Layout';
import { Tag } from '../../../components/Tag';
import { SPACE } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import { formatWindow } from '../../../text/formatDates';
import { formatInteger } from '../../../text/formatNumbers';
import { STAGE_LABELS, describeCounts } from '../../../text/stageText';
import { describeEstimateEvidence, explainFocusStage } from '../diagnosisText';
import { SignalButton } from './SignalButton';

const LeakDetails = ({ diagnosis }) => {
  const colors = useColors();
  const leak = diagnosis.funnel[diagnosis.leakStage];
  const expectedCount = Math.round(leak.eligible * leak.benchmarkRate);
  return (
    <>
      <Heading variant="title" color="onBrand">
        {STAGE_LABELS[leak.stage]}
      </Heading>
      <AppText color="onBrand">
        {describeCounts(leak)}. The benchmark would be about{' '}
        {formatInteger(expectedCount)}.
        {diagnosis.source === 'estimate' &&
          ` ${describeEstimateEvidence(diagnosis)}`}
      </AppText>
      <BenchmarkComparison result={leak} variant="brand" />
      <View style={[styles.signal, { borderColor: colors.onBrandTrack }]}>
        <SignalButton diagnosis={diagnosis} color="onBrand" />
      </View>
    </>
  );
};

const FocusDetails = ({ diagnosis }) => (
  <>
    <Heading variant="title" color="onBrand">
      No confirmed leak
    </Heading>
    <AppText color="onBrand">{explainFocusStage(diagnosis)}</AppText>
    {diagnosis.focusStage !== 'matched' && (
      <BenchmarkComparison
        result={diagnosis.funnel[diagnosis.focusStage]}
        variant="brand"
      />
    )}
  </>
);

export const DiagnosisCard = ({ diagnosis }) => {
  const { source, leakStage, funnel } = diagnosis;
  return (
    <BrandCard>
      <SplitRow>
        <AppText variant="overline" color="onBrand">
          {leakStage ? 'Your leak' : formatWindow(funnel.windowDays, source)}
        </AppText>
        {source === 'estimate' && <Tag label="Estimate" tone="warning" />}
        {source === 'real' && leakStage && (
          <Tag label="Confirmed" tone="inverse" />
        )}
      </SplitRow>
      {leakStage ? (
        <LeakDetails diagnosis={diagnosis} />
      ) : (
        <FocusDetails diagnosis={diagnosis} />
      )}
    </BrandCard>
  );
};

const styles = StyleSheet.create({
  signal: { marginTop: SPACE.xs, marginBottom: -SPACE.md, borderTopWidth: 1 },
});
