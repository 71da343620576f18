import { TRIAL_REMINDER_DAYS } from '../../domain/billing/entitlement';
import {
  getSitrepDueAt,
  listUpcomingWeeks,
} from '../../domain/sitreps/sitrepSchedule';
import { getWeekKey } from '../../domain/calendar/weeks';

// Android's weekly repeat is a fixed 168 hours and drifts at a clock change,
// so each Monday is a one-shot trigger.
const SCHEDULED_WEEK_COUNT = 8;

// Others can see a lock screen: the text names no match, stage or figure from the log.

const buildSitrepNotification = week => ({
  id: `sitrep-${getWeekKey(week.start)}`,
  title: 'Your weekly sitrep is ready',
  body: 'See what moved last week.',
  at: getSitrepDueAt(week),
  screen: 'Sitrep',
  params: { weekKey: getWeekKey(week.start) },
});

const buildTrialNotification = at => ({
  id: 'trial-reminder',
  title: `Your free trial ends in ${TRIAL_REMINDER_DAYS} days`,
  body: 'It becomes a paid subscription unless you cancel.',
  at,
  screen: 'Subscription',
});

/** Returns every notification that is valid at `now`. The service schedules none in the past. */
export const buildNotifications = ({ onboardedAt, trialReminderAt, now }) => {
  const weeks =
    onboardedAt === null
      ? []
      : listUpcomingWeeks({
          onboardedAt,
          now,
          weekCount: SCHEDULED_WEEK_COUNT,
        });
  const notifications = weeks.map(buildSitrepNotification);
  if (trialReminderAt !== null) {
    notifications.push(buildTrialNotification(trialReminderAt));
  }
  return notifications;
};
