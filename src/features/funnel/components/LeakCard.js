import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText, Caption, Heading } from '../../../components/AppText';
import { BenchmarkComparison } from '../../../components/BenchmarkComparison';
import { BrandCard } from '../../../components/BrandCard';
import { Icon } from '../../../components/Icon';
import { Column, Row, SplitRow } from '../../../components/Layout';
import { Tag } from '../../../components/Tag';
import { Tappable } from '../../../components/Tappable';
import { SPACE } from '../../../constants/theme';
import { summarizeLeak } from '../../../domain/diagnosis/summarizeLeak';
import { RECENT_WINDOW_DAYS } from '../../../domain/funnel/funnel';
import { useColors } from '../../../hooks/useColors';
import { useIsCompactWindow } from '../../../hooks/useIsCompactWindow';
import { formatWindow } from '../../../text/formatDates';
import { STAGE_LABELS, describeCounts } from '../../../text/stageText';
import {
  describeEstimateEvidence,
  describeRemainingConversions,
  describeRetest,
} from '../text/leakText';
import { LeakCost } from './LeakCost';
import { SignalButton } from './SignalButton';

const StageTitle = ({ stage }) => (
  <Heading variant="title" color="onBrand">
    {STAGE_LABELS[stage]}
  </Heading>
);

const StageLink = ({ stage, windowDays }) => {
  const navigation = useNavigation();
  return (
    <Tappable
      style={styles.stageLink}
      onPress={() =>
        navigation.navigate('StageDetail', {
          stage,
          windowDays: RECENT_WINDOW_DAYS,
        })
      }
    >
      <SplitRow>
        <StageTitle stage={stage} />
        <Row gap="xs">
          <Caption color="onBrand">{formatWindow(windowDays)}</Caption>
          <Icon name="chevron-forward" size={16} color="onBrand" />
        </Row>
      </SplitRow>
    </Tappable>
  );
};

export const LeakCard = ({ diagnosis }) => {
  const colors = useColors();
  const { result, windowDays, retestResult, dateGain } =
    summarizeLeak(diagnosis);
  const isCompact = useIsCompactWindow();
  const isEstimate = diagnosis.source === 'estimate';
  const remainingText = describeRemainingConversions(diagnosis);
  return (
    <BrandCard style={styles.card}>
      <Column>
        <SplitRow>
          <AppText variant="overline" color="onBrand">
            Your leak
          </AppText>
          {isEstimate ? (
            <Tag label="Estimate" tone="warning" />
          ) : (
            <Tag label="Confirmed" tone="inverse" />
          )}
        </SplitRow>
        {isEstimate ? (
          <StageTitle stage={result.stage} />
        ) : (
          <StageLink stage={result.stage} windowDays={windowDays} />
        )}
        <AppText color="onBrand">
          {describeCounts(result)}.
          {retestResult && ` ${describeRetest(retestResult)}`}
          <LeakCost dateGain={dateGain} color="onBrand" />
          {isEstimate && ` ${describeEstimateEvidence(diagnosis)}`}
        </AppText>
      </Column>
      <BenchmarkComparison result={result} variant="brand" />
      <SplitRow
        style={[
          styles.footer,
          isCompact && styles.compactFooter,
          { borderColor: colors.onBrandTrack },
        ]}
      >
        {remainingText && (
          <AppText variant="captionStrong" color="onBrand">
            {remainingText}
          </AppText>
        )}
        <SignalButton diagnosis={diagnosis} color="onBrand" />
      </SplitRow>
    </BrandCard>
  );
};

const styles = StyleSheet.create({
  card: {
    gap: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.md,
    paddingBottom: 0,
  },
  // The touch target is taller than the title.
  stageLink: { marginTop: -SPACE.xs, marginBottom: -2 },
  footer: { borderTopWidth: 1 },
  // The footer wraps, so its first line is not centred on the button.
  compactFooter: { paddingTop: SPACE.sm },
});
