import { AppText, Caption } from '../../../components/AppText';
import { SplitRow } from '../../../components/Layout';
import { RateBar } from '../../../components/RateBar';
import { VerdictTag } from '../../../components/VerdictTag';
import { RETEST_WINDOW_DAYS } from '../../../domain/diagnosis/retest';
import {
  formatFraction,
  formatInteger,
  formatPercent,
  formatRate,
} from '../../../text/formatNumbers';
import { joinDetails } from '../../../text/joinDetails';
import { STAGE_LABELS } from '../../../text/stageText';

/** `retestResult` is this stage's 90-day result, when that window named it as the leak. */
export const StageFigures = ({ result, isLeak, retestResult }) => (
  <>
    <SplitRow gap="xs">
      <AppText variant="strong">
        {STAGE_LABELS[result.stage]}
        {result.pendingCount > 0 && (
          <Caption> +{formatInteger(result.pendingCount)} in play</Caption>
        )}
      </AppText>
      <VerdictTag
        verdict={result.verdict}
        isChosenLeak={isLeak && !retestResult}
      />
    </SplitRow>
    <RateBar result={result} variant={isLeak ? 'leak' : 'normal'} isCompact />
    <Caption>
      {joinDetails([
        formatFraction(result),
        result.rate !== null && formatRate(result),
        `benchmark ${formatPercent(result.benchmarkRate)}`,
      ])}
    </Caption>
    {retestResult && (
      <AppText variant="captionStrong" color="primaryText">
        Leak over {RETEST_WINDOW_DAYS} days: {formatFraction(retestResult)}
      </AppText>
    )}
  </>
);
