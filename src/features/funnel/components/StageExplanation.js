import { AppText, Caption } from '../../../components/AppText';
import { BenchmarkComparison } from '../../../components/BenchmarkComparison';
import { Card } from '../../../components/Card';
import { Column, SplitRow } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { RETEST_WINDOW_DAYS } from '../../../domain/diagnosis/retest';
import { isOutboundOnlyStage } from '../../../domain/funnel/attempts';
import { findRetestResult } from '../../../domain/diagnosis/diagnosis';
import { listStageResults } from '../../../domain/funnel/funnel';
import { findLeakStage } from '../../../domain/funnel/stageResult';
import { useDiagnosis } from '../../../hooks/useDiagnosis';
import { formatWindow } from '../../../text/formatDates';
import {
  STAGE_DEFINITIONS,
  STAGE_LABELS,
  describeCounts,
} from '../../../text/stageText';
import { describeSignal, explainVerdict } from '../diagnosisText';
import { VerdictTag } from '../../../components/VerdictTag';

export const StageExplanation = ({ stage, funnel }) => {
  const retestResult = findRetestResult(useDiagnosis(), stage);
  const result = funnel[stage];
  const chosenLeakStage = findLeakStage(listStageResults(funnel));
  const isChosenLeak = stage === chosenLeakStage;
  const isCandidate = result.verdict === 'candidate';
  return (
    <Column gap="md">
      <Card tone={isChosenLeak ? 'primary' : 'plain'}>
        <SplitRow>
          <AppText variant="overline" color="mutedText">
            {formatWindow(funnel.windowDays, 'real')}
          </AppText>
          <VerdictTag verdict={result.verdict} isChosenLeak={isChosenLeak} />
        </SplitRow>
        {result.verdict && (
          <AppText variant="heading">{describeCounts(result)}.</AppText>
        )}
        <BenchmarkComparison
          result={result}
          variant={isChosenLeak ? 'leak' : 'normal'}
        />
        <AppText>
          {explainVerdict(result)}
          {isCandidate &&
            !isChosenLeak &&
            ` ${STAGE_LABELS[chosenLeakStage]} costs you at least as many people, so start there.`}
        </AppText>
        {isCandidate && (
          <Caption>{describeSignal(result, funnel.windowDays, 'real')}</Caption>
        )}
      </Card>
      {retestResult && (
        <Notice
          tone="primary"
          title={`The leak shows over ${RETEST_WINDOW_DAYS} days`}
          body={`${describeCounts(retestResult)}. ${explainVerdict(
            retestResult,
          )}`}
        />
      )}
      <Caption>
        {STAGE_LABELS[stage]}: {STAGE_DEFINITIONS[stage]}.
        {isOutboundOnlyStage(stage) &&
          ' Matches who write first aren’t counted here.'}
      </Caption>
    </Column>
  );
};
