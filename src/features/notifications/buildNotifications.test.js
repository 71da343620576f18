/**
 * @jest-environment ./test/support/TimeZoneEnvironment.js
 * @jest-environment-options {"timeZone": "America/New_York"}
 */
import { buildNotifications } from './buildNotifications';

test('in New York, reminders stay at 09:00 across the clock change of 2027-03-14', () => {
  const now = Date.parse('2027-03-03T12:00-05:00');

  const [first, second] = buildNotifications({
    onboardedAt: now,
    trialReminderAt: null,
    now,
  });

  expect([first.at, second.at]).toEqual([
    Date.parse('2027-03-08T09:00-05:00'),
    Date.parse('2027-03-15T09:00-04:00'),
  ]);
});
