import { isCounted } from '../matches/match';
import { computeTimeoutAt } from '../matches/matchStatus';
import { STAGES, getNextStage, mapRatedStages } from '../matches/stages';

/**
 * A match that reaches a stage starts one attempt at the next stage. Every
 * rate in the app is counted from `listAttempts`.
 *
 * @typedef {object} Attempt
 * @property {import('../matches/match').Match} match
 * @property {string} stage
 * @property {number} startedAt
 * @property {number} timeoutAt
 * @property {'converted' | 'excluded' | 'lost' | 'pending'} outcome
 * @property {number | null} decidedAt Null when pending or excluded.
 */

const isOutboundOnlyStage = stage => ['opened', 'replied'].includes(stage);

/** Returns the stage whose step starts an attempt at `stage`. */
export const getPreviousStage = stage => STAGES[STAGES.indexOf(stage) - 1];

export const makesAttempt = (match, stage) =>
  !(match.isInbound && isOutboundOnlyStage(stage));

/** `finalEvent` is the next step or the ending, if there is one. */
const decideOutcome = (finalEvent, timeoutAt, now) => {
  if (finalEvent?.type === 'reached') {
    return { outcome: 'converted', decidedAt: finalEvent.at };
  }
  if (finalEvent?.endReason === 'withdrawn') {
    return { outcome: 'excluded', decidedAt: null };
  }
  if (finalEvent) {
    return { outcome: 'lost', decidedAt: Math.min(finalEvent.at, timeoutAt) };
  }
  if (now > timeoutAt) {
    return { outcome: 'lost', decidedAt: timeoutAt };
  }
  return { outcome: 'pending', decidedAt: null };
};

const buildAttempt = (match, { stage, stepIndex, now }) => {
  const { events } = match;
  const step = events[stepIndex];
  let finalIndex = stepIndex + 1;
  while (events[finalIndex]?.type === 'extended') {
    finalIndex += 1;
  }
  const timeoutAt = computeTimeoutAt(step, events[finalIndex - 1]);
  const { outcome, decidedAt } = decideOutcome(
    events[finalIndex],
    timeoutAt,
    now,
  );
  return { match, stage, startedAt: step.at, timeoutAt, outcome, decidedAt };
};

/** @returns {Attempt[]} */
export const listAttempts = (matches, now) => {
  const attempts = [];
  for (const match of matches.filter(isCounted)) {
    match.events.forEach((event, stepIndex) => {
      const stage = getNextStage(event.stage);
      if (event.type === 'reached' && stage && makesAttempt(match, stage)) {
        attempts.push(buildAttempt(match, { stage, stepIndex, now }));
      }
    });
  }
  return attempts;
};

export const isDecided = attempt => attempt.decidedAt !== null;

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
    }
    if (attempt.outcome === 'pending') {
      stageCounts.pendingCount += 1;
    }
    if (attempt.outcome === 'converted') {
      stageCounts.observed += 1;
    }
  }
  return counts;
};

/** Returns null when there is no outcome. */
export const computeRate = ({ observed, eligible }) =>
  eligible === 0 ? null : observed / eligible;
