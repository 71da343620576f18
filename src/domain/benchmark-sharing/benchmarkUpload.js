import { isInPeriod } from '../calendar/periods';
import { STAGES } from '../matches/stages';
import { getWeek, getWeekKey, shiftWeek } from '../calendar/weeks';

/**
 * Exists only while the user is opted in.
 *
 * @typedef {object} BenchmarkSharing
 * @property {string} installId
 * @property {number} optedInAt
 * @property {string | null} attemptedWeekKey The last week whose upload was attempted.
 */

/** Returns the number of `reached` events in `week`, per stage. */
export const countReachedEvents = (matches, week) => {
  const events = matches
    .flatMap(match => match.events)
    .filter(({ type, at }) => type === 'reached' && isInPeriod(at, week));
  return STAGES.map(
    stage => events.filter(event => event.stage === stage).length,
  );
};

/** Returns the upload for the last completed week, or null when none is due. */
export const buildDueUpload = (sharing, { matches, now }) => {
  const week = shiftWeek(getWeek(now), -1);
  const weekKey = getWeekKey(week.start);
  if (sharing.attemptedWeekKey === weekKey || week.end <= sharing.optedInAt) {
    return null;
  }
  return {
    installId: sharing.installId,
    weekKey,
    stageCounts: countReachedEvents(matches, week),
  };
};
