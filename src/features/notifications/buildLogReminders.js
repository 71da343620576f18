import { omitReviewedMatches } from '../../domain/match-lists/batchUpdate';
import { getLastActivityAt } from '../../domain/matches/inactivity';
import {
  findInactivityReminderAt,
  listDateReminderTimes,
} from '../../domain/matches/logReminders';

// Others can see a lock screen: the text names no match, and does not mention a date.

const buildInactivityReminder = at => ({
  id: 'log-reminder',
  title: 'Anything new to log?',
  body: 'A few taps keep your numbers right.',
  at,
  screen: 'BatchUpdate',
});

const buildDateReminder = at => ({
  id: `date-reminder-${at}`,
  title: 'How did yesterday go?',
  body: 'It takes one tap to log.',
  at,
  screen: 'BatchUpdate',
});

/** Returns no notification while the log reminder is off. */
export const buildLogReminders = (matches, { settings, now }) => {
  if (!settings.isLogReminderOn) {
    return [];
  }
  const reminders = listDateReminderTimes(matches).map(buildDateReminder);
  const inactivityReminderAt = findInactivityReminderAt(
    omitReviewedMatches(matches, { reviewKeys: settings.reviewKeys, now }),
    getLastActivityAt(matches, settings),
  );
  if (inactivityReminderAt !== null) {
    reminders.push(buildInactivityReminder(inactivityReminderAt));
  }
  return reminders;
};
