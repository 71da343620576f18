import { computeRate } from '../../domain/funnel/attempts';
import { MATCHES_PER_DATE } from '../../domain/funnel/benchmarks';
import { isCandidate } from '../../domain/funnel/stageResult';
import {
  computePointChange,
  evaluateDelta,
  findStageDelta,
  findWeakestDelta,
} from '../../domain/sitreps/stageDeltas';
import { formatFraction } from '../../text/formatNumbers';
import { STAGE_LABELS, describeCounts } from '../../text/stageText';
import { BASE_RATE_EXPLANATION } from '../funnel/text/noLeakText';
import { formatDateCount } from './sitrepText';

const joinSentences = sentences => sentences.filter(Boolean).join(' ');

const hasOutcome = stageDeltas =>
  stageDeltas.some(({ current }) => current.eligible > 0);

/** Without an event, every outcome of the week is a timeout. */
const interpretInactiveWeek = ({ completedMissions, stageDeltas }) =>
  joinSentences([
    completedMissions.length > 0
      ? 'You logged no steps, but groundwork counts too.'
      : 'A week off is fine.',
    hasOutcome(stageDeltas) && 'The losses below are matches that went quiet.',
    'Add anything you missed with its real day, and this sitrep will follow.',
  ]);

const getLeakAdvice = (leak, weekResult) => {
  if (weekResult.verdict === 'on_track') {
    return 'More weeks like that will clear the leak.';
  }
  return weekResult.rate > computeRate(leak)
    ? `That is above your ${leak.windowDays}-day rate, so keep at it.`
    : 'That is the one stage to work on.';
};

const interpretLeak = ({ leak, stageDeltas }) => {
  const weekResult = evaluateDelta(findStageDelta(stageDeltas, leak.stage));
  return weekResult.eligible === 0
    ? `${
        STAGE_LABELS[leak.stage]
      } had no new outcome this week, so the leak rests on earlier weeks.`
    : `${describeCounts(weekResult)} this week. ${getLeakAdvice(
        leak,
        weekResult,
      )}`;
};

const interpretShortfall = delta => {
  const label = STAGE_LABELS[delta.stage];
  const fraction = formatFraction(delta.current);
  if (isCandidate(evaluateDelta(delta))) {
    return `${label} was low at ${fraction}. It isn’t a confirmed leak, but keep an eye on it.`;
  }
  const change =
    computePointChange(delta) < 0
      ? 'dipped'
      : 'was under its estimated benchmark';
  return `${label} ${change}, but ${fraction} could easily be luck.`;
};

const interpretOutcomes = stageDeltas => {
  const weakest = findWeakestDelta(stageDeltas);
  if (weakest) {
    return interpretShortfall(weakest);
  }
  if (!hasOutcome(stageDeltas)) {
    return 'No stage had a new outcome, so there is nothing to judge yet.';
  }
  return stageDeltas.some(delta => computePointChange(delta) < 0)
    ? 'Despite a dip, no stage was under its estimated benchmark.'
    : 'No stage fell behind this week.';
};

const getEncouragement = ({ stepCounts, recentStepCounts }) => {
  const { matched: matchCount, met_up: dateCount } = recentStepCounts;
  if (stepCounts.asked_out > 0) {
    return 'Keep asking.';
  }
  return dateCount === 0 && matchCount > 0 && matchCount < MATCHES_PER_DATE
    ? `${BASE_RATE_EXPLANATION} So none from your ${matchCount} in four weeks is normal.`
    : null;
};

/** Returns what the week means. */
export const interpretSitrep = sitrep => {
  if (!sitrep.hasActivity) {
    return interpretInactiveWeek(sitrep);
  }
  if (sitrep.leak) {
    const dateCount = sitrep.stepCounts.met_up;
    return joinSentences([
      dateCount > 0 && `You still went on ${formatDateCount(dateCount)}.`,
      interpretLeak(sitrep),
    ]);
  }
  return joinSentences([
    interpretOutcomes(sitrep.stageDeltas),
    getEncouragement(sitrep),
  ]);
};
