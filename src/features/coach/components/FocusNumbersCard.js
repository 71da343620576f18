import { AppText, Caption } from '../../../components/AppText';
import { BenchmarkComparison } from '../../../components/BenchmarkComparison';
import { Card } from '../../../components/Card';
import { SplitRow } from '../../../components/Layout';
import { Tag } from '../../../components/Tag';
import { buildFunnelSummary } from '../../../domain/coach/coachRequest';
import { formatWindow } from '../../../text/formatDates';
import { STAGE_LABELS, describeCounts } from '../../../text/stageText';
import { VerdictTag } from '../../../components/VerdictTag';
import { describeFunnelSummary } from '../describeFunnelSummary';

export const FocusNumbersCard = ({ diagnosis }) => {
  const { source, leakStage, focusStage, funnel } = diagnosis;
  if (focusStage === 'matched') {
    return (
      <Card gap="xs">
        <AppText variant="strong">Your numbers</AppText>
        <Caption>
          {describeFunnelSummary(buildFunnelSummary(diagnosis))}
        </Caption>
      </Card>
    );
  }
  const result = funnel[focusStage];
  return (
    <Card gap="xs">
      <SplitRow>
        <AppText variant="strong">
          Your numbers: {STAGE_LABELS[focusStage]}
        </AppText>
        {source === 'estimate' ? (
          <Tag label="Estimate" tone="warning" />
        ) : (
          <VerdictTag
            verdict={result.verdict}
            isChosenLeak={leakStage !== null}
          />
        )}
      </SplitRow>
      <Caption>
        {describeCounts(result)} in the{' '}
        {formatWindow(funnel.windowDays, source)}.
      </Caption>
      <BenchmarkComparison result={result} />
    </Card>
  );
};
