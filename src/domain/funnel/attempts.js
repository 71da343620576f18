import { STALE_AFTER_MS } from '../matches/match';
import { isInPeriod } from '../calendar/periods';
import { getNextStage, mapRatedStages } from '../matches/stages';

/**
 * A match that reaches a stage starts one attempt at the next stage. Every
 * rate in the app is counted from `listAttempts`.
 *
 * @typedef {object} Attempt
 * @property {import('../matches/match').Match} match
 * @property {string} stage
 * @property {number} startedAt
 * @property {'converted' | 'lost' | 'pending'} outcome
 * @property {number | null} decidedAt Null while pending.
 */

export const isOutboundOnlyStage = stage =>
  ['opened', 'replied'].includes(stage);

export const makesAttempt = (match, stage) =>
  !(match.isInbound && isOutboundOnlyStage(stage));

const decideOutcome = (startedAt, nextEvent, now) => {
  const timeoutAt = startedAt + STALE_AFTER_MS;
  if (nextEvent?.type === 'reached') {
    return { outcome: 'converted', decidedAt: nextEvent.at };
  }
  if (nextEvent?.type === 'ended') {
    return { outcome: 'lost', decidedAt: Math.min(nextEvent.at, timeoutAt) };
  }
  if (now > timeoutAt) {
    return { outcome: 'lost', decidedAt: timeoutAt };
  }
  return { outcome: 'pending', decidedAt: null };
};

/** @returns {Attempt[]} */
export const listAttempts = (matches, now) => {
  const attempts = [];
  for (const match of matches) {
    match.events.forEach((event, index) => {
      const stage = getNextStage(event.stage);
      if (event.type === 'reached' && stage && makesAttempt(match, stage)) {
        const startedAt = event.at;
        const nextEvent = match.events[index + 1];
        const { outcome, decidedAt } = decideOutcome(startedAt, nextEvent, now);
        attempts.push({ match, stage, startedAt, outcome, decidedAt });
      }
    });
  }
  return attempts;
};

export const isDecided = attempt => attempt.outcome !== 'pending';

/** Returns `{ observed, eligible, pendingCount }` under each rated stage. */
export const countAttempts = attempts => {
  const counts = mapRatedStages(() => ({
    observed: 0,
    eligible: 0,
    pendingCount: 0,
  }));
  for (const attempt of attempts) {
    const stageCounts = counts[attempt.stage];
    if (isDecided(attempt)) {
      stageCounts.eligible += 1;
    } else {
      stageCounts.pendingCount += 1;
    }
    if (attempt.outcome === 'converted') {
      stageCounts.observed += 1;
    }
  }
  return counts;
};

/**
 * Comparisons over time count by decision time. By start time, the newest
 * period's losses would still be pending, and it would always look better.
 */
export const countAttemptsDecidedIn = (attempts, period) =>
  countAttempts(
    attempts.filter(
      attempt => isDecided(attempt) && isInPeriod(attempt.decidedAt, period),
    ),
  );

/** Returns null when there is no outcome. */
export const computeRate = ({ observed, eligible }) =>
  eligible === 0 ? null : observed / eligible;
