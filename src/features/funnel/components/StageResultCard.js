import { AppText, Caption } from '../../../components/AppText';
import { BenchmarkComparison } from '../../../components/BenchmarkComparison';
import { Card } from '../../../components/Card';
import { SplitRow } from '../../../components/Layout';
import { Tag } from '../../../components/Tag';
import { VerdictTag } from '../../../components/VerdictTag';
import { isCandidate } from '../../../domain/funnel/stageResult';
import { formatWindow } from '../../../text/formatDates';
import { STAGE_LABELS, describeCounts } from '../../../text/stageText';
import { describeRetest } from '../text/leakText';
import { explainVerdict } from '../text/signalText';

/** `summary` comes from `summarizeStage`. */
export const StageResultCard = ({ summary, footnote }) => {
  const { result, windowDays, retestResult, testedWindowDays, leakStage } =
    summary;
  const isLeak = result.stage === leakStage;
  return (
    <Card tone={isLeak ? 'primary' : 'plain'}>
      <SplitRow>
        <AppText variant="overline" color="mutedText">
          {formatWindow(windowDays)}
        </AppText>
        {retestResult ? (
          <Tag label={`Leak over ${testedWindowDays} days`} tone="solid" />
        ) : (
          <VerdictTag verdict={result.verdict} isChosenLeak={isLeak} />
        )}
      </SplitRow>
      {result.verdict && (
        <AppText variant="heading">{describeCounts(result)}.</AppText>
      )}
      <BenchmarkComparison
        result={result}
        variant={isLeak ? 'leak' : 'normal'}
      />
      <Caption color="text">
        {retestResult && `${describeRetest(retestResult)} `}
        {explainVerdict(retestResult ?? result)}
        {isCandidate(result) &&
          !isLeak &&
          ` ${STAGE_LABELS[leakStage]} costs you at least as many people.`}
      </Caption>
      {footnote && <Caption>{footnote}</Caption>}
    </Card>
  );
};
