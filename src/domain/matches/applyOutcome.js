import { convertDaysAgo } from '../calendar/time';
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
 * @property {number} [daysAgo] The day of the new steps and of the ending. Defaults to today.
 * @property {number} [daysAhead] The day of the date, for `scheduled`.
 * @property {string | null} [endReason] For `ended`. Replaces the reason of an ended match.
 */

/** @param {Outcome} outcome */
export const applyOutcome = (match, outcome, context) => {
  const { type, stage, daysAgo = 0, daysAhead, endReason = null } = outcome;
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
