import { findPeriodIndex } from '../calendar/periods';
import { getMatchedAt, isCounted } from '../matches/match';
import { getTimeoutAt } from '../matches/matchStatus';
import { mapRatedStages } from '../matches/stages';
import { isDecided, listAttempts } from './attempts';

/**
 * @typedef {{ observed: number, eligible: number }} Counts
 *
 * @typedef {object} PeriodCounts
 * @property {Object<string, number>} stepCounts Per stage, the matches that reached it.
 * @property {Object<string, Counts>} outcomeCounts Per rated stage, the attempts decided.
 */

const createPeriodCounts = () => ({
  stepCounts: { matched: 0, ...mapRatedStages(() => 0) },
  outcomeCounts: mapRatedStages(() => ({ observed: 0, eligible: 0 })),
});

/** False when no step and no outcome of `match` can lie between `start` and `end`. */
const overlapsRange = (match, { start, end, now }) =>
  getTimeoutAt(match) >= start && Math.min(getMatchedAt(match), now) < end;

const addStep = (periodCounts, stage) => {
  if (periodCounts) {
    periodCounts.stepCounts[stage] += 1;
  }
};

const addOutcome = (periodCounts, { stage, outcome }) => {
  if (periodCounts) {
    const counts = periodCounts.outcomeCounts[stage];
    counts.eligible += 1;
    counts.observed += outcome === 'converted' ? 1 : 0;
  }
};

/**
 * Counts each of one or more consecutive `periods` as of its own end: an attempt
 * that timed out in one and converted in a later one is a loss in the first and a
 * conversion in the second. An event dated after `now` counts at `now`.
 *
 * Attempts count where they were decided. By start time, the newest period's
 * losses would still be pending, and it would always look better.
 *
 * @returns {PeriodCounts[]}
 */
export const countPeriods = (matches, { periods, now }) => {
  const range = {
    start: periods[0].start,
    end: periods[periods.length - 1].end,
    now,
  };
  const results = periods.map(createPeriodCounts);
  const findPeriodCounts = time =>
    results[findPeriodIndex(periods, Math.min(time, now))];

  const addAttempt = ({ stage, outcome, timeoutAt, decidedAt }) => {
    const decisionCounts = findPeriodCounts(decidedAt);
    addOutcome(decisionCounts, { stage, outcome });
    if (
      timeoutAt < decidedAt &&
      findPeriodCounts(timeoutAt) !== decisionCounts
    ) {
      addOutcome(findPeriodCounts(timeoutAt), { stage, outcome: 'lost' });
    }
  };

  for (const match of matches) {
    if (isCounted(match) && overlapsRange(match, range)) {
      match.events
        .filter(event => event.type === 'reached')
        .forEach(step => addStep(findPeriodCounts(step.at), step.stage));
      listAttempts([match], now).filter(isDecided).forEach(addAttempt);
    }
  }
  return results;
};
