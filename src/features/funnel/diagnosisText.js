import { hasFewMatches } from '../../domain/diagnosis/diagnosis';
import { getSignalStrength } from '../../domain/funnel/stageResult';
import { STALE_AFTER_DAYS } from '../../domain/matches/matchStatus';
import { formatWindow } from '../../text/formatDates';
import {
  formatCount,
  formatFraction,
  formatMatchCount,
  formatPValue,
  formatPercent,
} from '../../text/formatNumbers';
import { STAGE_LABELS } from '../../text/stageText';

const SIGNAL_LABELS = {
  strong: 'Strong signal',
  clear: 'Clear signal',
  early: 'Early signal',
};

export const PENDING_EXPLANATION = `Matches still in play count once they move, end or stay quiet for ${STALE_AFTER_DAYS} days.`;

/** Returns "Clear signal · p = 0.041 · last 4 weeks". */
export const describeSignal = ({ pValue }, windowDays, source) =>
  [
    SIGNAL_LABELS[getSignalStrength(pValue)],
    formatPValue(pValue),
    formatWindow(windowDays, source),
  ].join(' · ');

const explainPValue = ({ pValue, benchmarkRate, verdict }) => {
  // A candidate never rounds up to the 10 in 100 that counts as noise.
  const maxCount = verdict === 'candidate' ? 9 : 100;
  const count = Math.min(Math.round(pValue * 100), maxCount);
  const frequency =
    count === 0 ? 'less than 1 time' : formatCount(count, 'time');
  return `If your true rate were ${formatPercent(
    benchmarkRate,
  )}, a run this low would happen ${frequency} in 100.`;
};

export const explainVerdict = result => {
  switch (result.verdict) {
    case 'candidate':
      return `${explainPValue(result)} That is rare enough to count as a leak.`;
    case 'noise':
      return `${explainPValue(
        result,
      )} That could easily be luck, so it counts as noise.`;
    case 'on_track':
      return `You’re at or above the estimated benchmark of ${formatPercent(
        result.benchmarkRate,
      )}.`;
    default:
      return `No match has an outcome here yet. ${PENDING_EXPLANATION}`;
  }
};

/** Says what the log shows at an estimated leak. A plan's diagnosis has no `realFunnel`. */
export const describeEstimateEvidence = ({ leakStage, realFunnel }) =>
  realFunnel?.[leakStage].eligible > 0
    ? `Your log, at ${formatFraction(
        realFunnel[leakStage],
      )}, doesn’t confirm it so far.`
    : 'Log real matches to confirm it.';

/** Gives the reason for the focus stage of a diagnosis without a leak. */
export const explainFocusStage = ({ source, focusStage, funnel }) => {
  if (focusStage !== 'matched') {
    return `Best guess: ${STAGE_LABELS[focusStage]}, at ${formatFraction(
      funnel[focusStage],
    )}. That could still be luck.`;
  }
  if (!hasFewMatches(funnel)) {
    return 'No stage is under its benchmark so far. Best guess: more dates will come from more matches.';
  }
  const { matchedCount, windowDays } = funnel;
  const matchCountText =
    matchedCount === 0 ? 'no new matches' : formatMatchCount(matchedCount);
  const evidence =
    source === 'estimate'
      ? `You estimated ${matchCountText} in ${windowDays} days.`
      : `Your log has ${matchCountText} from the ${formatWindow(
          windowDays,
          source,
        )}.`;
  return `${evidence} Until there’s more to go on, the best guess is your profile.`;
};
