import { groupByPeriod } from '../calendar/periods';
import { isCounted } from '../matches/match';
import { STAGES } from '../matches/stages';
import { countAttempts, isDecided, listAttempts } from './attempts';

const isLateConversion = ({ outcome, timeoutAt, decidedAt }, now) =>
  outcome === 'converted' && timeoutAt < Math.min(decidedAt, now);

/**
 * Counts the attempts decided in each of the consecutive `periods`, as of that
 * period's end: one that timed out in it and converted later is a loss there,
 * and a conversion in the later period. An event dated after `now` counts at `now`.
 *
 * By start time, the newest period's losses would still be pending, and it
 * would always look better.
 */
export const countPeriodOutcomes = (matches, { periods, now }) => {
  const getDecisionTime = attempt => Math.min(attempt.decidedAt, now);
  const attempts = listAttempts(matches, now).filter(isDecided);
  const decisionGroups = groupByPeriod(attempts, periods, getDecisionTime);
  const timeoutGroups = groupByPeriod(
    attempts.filter(attempt => isLateConversion(attempt, now)),
    periods,
    attempt => attempt.timeoutAt,
  );
  return periods.map(({ end }, index) => {
    const losses = timeoutGroups[index]
      .filter(attempt => getDecisionTime(attempt) >= end)
      .map(attempt => ({ ...attempt, outcome: 'lost' }));
    return countAttempts([...decisionGroups[index], ...losses]);
  });
};

/** Counts, per stage, the matches that reached it in each of the consecutive `periods`. */
export const countPeriodSteps = (matches, { periods, now }) => {
  const steps = matches
    .filter(isCounted)
    .flatMap(match => match.events)
    .filter(event => event.type === 'reached');
  return groupByPeriod(steps, periods, step => Math.min(step.at, now)).map(
    group =>
      Object.fromEntries(
        STAGES.map(stage => [
          stage,
          group.filter(step => step.stage === stage).length,
        ]),
      ),
  );
};
