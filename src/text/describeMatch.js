import {
  getEndReason,
  getLatestEvent,
  getScheduledFor,
  getStageReached,
  getUpdatedAt,
  isEnded,
} from '../domain/matches/match';
import { hasPastDate } from '../domain/matches/matchStatus';
import { getEndReasonLabel } from './endReasonText';
import { formatAge, formatDaysAgo, formatUpcomingDay } from './formatDates';
import { joinDetails } from './joinDetails';
import { STAGE_LABELS, getEventLabel } from './stageText';

/** Returns "Date on Saturday" or "Date was yesterday", for a match with a set date. */
export const describeScheduledDate = (match, now) =>
  hasPastDate(match, now)
    ? `Date was ${formatDaysAgo(getScheduledFor(match), now)}`
    : `Date ${formatUpcomingDay(getScheduledFor(match), now)}`;

/** Returns "Replied", "Still talking", "Ended at Replied" or "I passed". */
export const describeLatestEvent = match => {
  const stage = getStageReached(match);
  if (getEndReason(match)) {
    return getEndReasonLabel(getEndReason(match), stage);
  }
  return isEnded(match)
    ? `Ended at ${STAGE_LABELS[stage]}`
    : getEventLabel(getLatestEvent(match));
};

/** Returns "Replied · 2 h ago · Hinge", or "Date on Saturday". */
export const describeMatch = (match, now) =>
  getScheduledFor(match) === null
    ? joinDetails([
        describeLatestEvent(match),
        formatAge(getUpdatedAt(match), now),
        match.sourceApp,
      ])
    : describeScheduledDate(match, now);
