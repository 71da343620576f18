import { setHours } from 'date-fns/setHours';
import { listPeriods } from '../calendar/periods';
import { HOUR_MS } from '../calendar/time';
import {
  getWeek,
  getWeekKey,
  parseWeekKey,
  shiftWeek,
} from '../calendar/weeks';
import { findEarliestMatchedAt } from '../matches/match';

const DUE_HOUR = 9;

/** The difference between UTC+14 and UTC−12. */
const MAX_ZONE_SHIFT_MS = 26 * HOUR_MS;

/** A free user can open this many of the newest sitreps. */
export const FREE_SITREP_COUNT = 4;

/** Returns 09:00 local time on the Monday after `week`. */
export const getSitrepDueAt = week => setHours(week.end, DUE_HOUR).getTime();

const getLatestDueWeek = now => {
  const lastWeek = shiftWeek(getWeek(now), -1);
  return getSitrepDueAt(lastWeek) <= now ? lastWeek : shiftWeek(lastWeek, -1);
};

/** Returns the newest week that is due. One that is read stays due when westward travel sets local time back. */
export const getLatestSitrepWeek = ({ readWeekKeys, now }) => {
  const easternWeek = getLatestDueWeek(now + MAX_ZONE_SHIFT_MS);
  return readWeekKeys.has(getWeekKey(easternWeek.start))
    ? easternWeek
    : getLatestDueWeek(now);
};

/**
 * Returns the week of `weekKey`, or null without a key or for a week that is due
 * in no time zone. A notification can arrive before `now` is next refreshed.
 */
export const findRequestedWeek = (weekKey, now) => {
  const week = weekKey && parseWeekKey(weekKey);
  return week && getSitrepDueAt(week) <= now + MAX_ZONE_SHIFT_MS ? week : null;
};

export const isFreeWeek = (week, latestWeek) =>
  week.start > shiftWeek(latestWeek, -FREE_SITREP_COUNT).start;

/** Returns the time of the first match or started mission, or Infinity without either. */
export const findFirstEntryAt = ({ matches, missions }) =>
  missions.reduce(
    (earliest, { startedAt }) => Math.min(earliest, startedAt ?? Infinity),
    findEarliestMatchedAt(matches, Infinity),
  );

/**
 * True when the user had onboarded by the end of `week`. A time well after `now`
 * was written under a wrong clock: the first entry then replaces `onboardedAt`,
 * and without a valid one he is assumed to have.
 */
export const wasOnboardedBy = (
  week,
  { onboardedAt, firstEntryAt = Infinity, now },
) => {
  if (onboardedAt === null) {
    return false;
  }
  const validTime = [onboardedAt, firstEntryAt].find(
    time => time <= now + MAX_ZONE_SHIFT_MS,
  );
  return validTime === undefined || validTime < week.end;
};

/**
 * Lists the weeks that have a sitrep, newest first: from the log's first entry to
 * `latestWeek`. Without an entry that old, only `latestWeek` can have one.
 */
export const listSitrepWeeks = ({
  latestWeek,
  onboardedAt,
  firstEntryAt,
  now,
}) => {
  if (firstEntryAt < latestWeek.end) {
    return listPeriods({
      from: firstEntryAt,
      to: latestWeek.start,
      unit: 'week',
    }).reverse();
  }
  return wasOnboardedBy(latestWeek, { onboardedAt, firstEntryAt, now })
    ? [latestWeek]
    : [];
};

/** Lists the next `weekCount` weeks whose sitrep is not yet due. */
export const listUpcomingWeeks = ({ onboardedAt, now, weekCount }) => {
  const nextWeek = shiftWeek(getLatestDueWeek(now), 1);
  const skippedCount = wasOnboardedBy(nextWeek, { onboardedAt, now }) ? 0 : 1;
  return Array.from({ length: weekCount }, (_, index) =>
    shiftWeek(nextWeek, skippedCount + index),
  );
};
