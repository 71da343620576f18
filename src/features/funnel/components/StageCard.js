import { AppText, Caption } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Row, SplitRow } from '../../../components/Layout';
import { RateBar } from '../../../components/RateBar';
import { RETEST_WINDOW_DAYS } from '../../../domain/diagnosis/retest';
import {
  formatFraction,
  formatInteger,
  formatPercent,
} from '../../../text/formatNumbers';
import { STAGE_LABELS } from '../../../text/stageText';
import { VerdictTag } from '../../../components/VerdictTag';

/** `retestResult` is this stage's 90-day result, when that window named it as the leak. */
export const StageCard = ({ result, isChosenLeak, retestResult, onPress }) => (
  <Card
    gap="xs"
    tone={isChosenLeak ? 'primary' : 'plain'}
    isHighlighted={isChosenLeak || Boolean(retestResult)}
    onPress={onPress}
  >
    <SplitRow>
      <Row gap="sm">
        <AppText variant="strong">{STAGE_LABELS[result.stage]}</AppText>
        <VerdictTag verdict={result.verdict} isChosenLeak={isChosenLeak} />
      </Row>
      <Row gap="sm">
        <Caption>{formatFraction(result)}</Caption>
        {result.rate !== null && (
          <AppText variant="heading">{formatPercent(result.rate)}</AppText>
        )}
      </Row>
    </SplitRow>
    <RateBar result={result} variant={isChosenLeak ? 'leak' : 'normal'} />
    <SplitRow>
      <Caption>Benchmark {formatPercent(result.benchmarkRate)}</Caption>
      {result.pendingCount > 0 && (
        <Caption>{formatInteger(result.pendingCount)} still in play</Caption>
      )}
    </SplitRow>
    {retestResult && (
      <AppText variant="captionStrong" color="primaryText">
        The leak shows over {RETEST_WINDOW_DAYS} days:{' '}
        {formatFraction(retestResult)}.
      </AppText>
    )}
  </Card>
);
