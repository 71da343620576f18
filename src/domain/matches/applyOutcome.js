import { convertDaysAgo, countDaysAgo } from '../calendar/time';
import { getScheduledFor, getUpdatedAt, isEnded } from './match';
import {
  applyAdvance,
  applyAdvanceTo,
  applyEnd,
  applyEndReason,
  applyExtension,
  applyReopen,
  applyScheduledDate,
} from './matchTransitions';

/**
 * What the user reports about a match in one action.
 *
 * @typedef {object} Outcome
 * @property {'reached' | 'extended' | 'scheduled' | 'ended'} type
 * @property {string} [stage] A later stage to advance to first. `reached` defaults to the next one.
 * @property {number} [daysAgo] The day of the new steps and of the ending. Defaults to `getDefaultDaysAgo`.
 * @property {number} [daysAhead] The day of the date, for `scheduled`.
 * @property {string | null} [endReason] For `ended`. Replaces the reason of an ended match.
 */

/** A corrected ending keeps its day, and a past date's outcome takes the date's. Anything else is today. */
export const getDefaultDaysAgo = (match, { type }, now) => {
  if (type === 'ended' && isEnded(match)) {
    return countDaysAgo(getUpdatedAt(match), now);
  }
  return countDaysAgo(getScheduledFor(match) ?? now, now);
};

/** @param {Outcome} outcome */
export const applyOutcome = (match, outcome, context) => {
  const { type, stage, daysAhead, endReason = null } = outcome;
  const daysAgo =
    outcome.daysAgo ?? getDefaultDaysAgo(match, outcome, context.now);
  const dayContext = { ...context, now: convertDaysAgo(daysAgo, context.now) };
  const advanced = stage
    ? applyAdvanceTo(applyReopen(match), stage, dayContext)
    : match;
  switch (type) {
    case 'reached':
      return stage ? advanced : applyAdvance(match, dayContext);
    case 'extended':
      return applyExtension(advanced, context);
    case 'scheduled':
      return applyScheduledDate(advanced, daysAhead, context);
    case 'ended':
      return applyEndReason(applyEnd(advanced, dayContext), endReason);
  }
};
