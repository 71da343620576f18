import { array, number, object, string } from 'yup';
import { countPeriods } from '../funnel/countPeriods';
import { STAGES } from '../matches/stages';
import { getWeek, getWeekKey, shiftWeek } from '../calendar/weeks';

const MAX_ATTEMPTED_WEEK_COUNT = 8;

/** Release 1.0 stored only the last attempted week. */
const migrateAttemptedWeekKey = sharing =>
  sharing?.attemptedWeekKey
    ? { ...sharing, attemptedWeekKeys: [sharing.attemptedWeekKey] }
    : sharing;

/** The record that exists while the user is opted in. */
export const sharingSchema = object({
  installId: string().required(),
  optedInAt: number().required(),
  attemptedWeekKeys: array(string().required()).default([]),
}).transform(migrateAttemptedWeekKey);

export const createSharing = ({ installId, now }) => ({
  installId,
  optedInAt: now,
  attemptedWeekKeys: [],
});

const getLastCompletedWeek = now => shiftWeek(getWeek(now), -1);

const markAttempted = (sharing, week) => ({
  ...sharing,
  attemptedWeekKeys: [
    ...sharing.attemptedWeekKeys,
    getWeekKey(week.start),
  ].slice(-MAX_ATTEMPTED_WEEK_COUNT),
});

/** Returns the `week` to upload, or null when none is due, and the `sharing` record to store. */
export const claimDueWeek = (sharing, now) => {
  // The clock is wrong now, or was at the opt-in. Under neither reading may a
  // week that ended before the opt-in be sent.
  if (sharing.optedInAt > now) {
    const marked = markAttempted(
      sharing,
      getLastCompletedWeek(sharing.optedInAt),
    );
    return { week: null, sharing: { ...marked, optedInAt: now } };
  }
  const week = getLastCompletedWeek(now);
  // After a move to a western time zone, the current week can be one that was already sent.
  const isAttempted = [week.start, now].some(time =>
    sharing.attemptedWeekKeys.includes(getWeekKey(time)),
  );
  return isAttempted || week.end <= sharing.optedInAt
    ? { week: null, sharing }
    : { week, sharing: markAttempted(sharing, week) };
};

/** Returns the number of `reached` events in `week`, per stage. */
export const countReachedEvents = (matches, week) => {
  const [{ stepCounts }] = countPeriods(matches, {
    periods: [week],
    now: week.end,
  });
  return STAGES.map(stage => stepCounts[stage]);
};

export const buildUpload = (week, { sharing, matches }) => ({
  installId: sharing.installId,
  weekKey: getWeekKey(week.start),
  stageCounts: countReachedEvents(matches, week),
});
