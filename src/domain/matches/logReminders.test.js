/**
 * @jest-environment ./test/support/TimeZoneEnvironment.js
 * @jest-environment-options {"timeZone": "America/New_York"}
 */
import {
  buildMatch,
  buildScheduledMatch,
} from '../../../test/support/builders';
import { NOW, shiftNow } from '../../../test/support/time';
import {
  findInactivityReminderAt,
  listDateReminderTimes,
} from './logReminders';

test('the inactivity reminder stays at 19:00 on the day of a clock change', () => {
  const lastActivityAt = Date.parse('2027-03-11T23:30-05:00');

  expect(
    findInactivityReminderAt(
      [buildMatch({ reachedAt: lastActivityAt })],
      lastActivityAt,
    ),
  ).toBe(Date.parse('2027-03-14T19:00-04:00'));
});

test.each([
  ['has ended', buildMatch({ endedAt: NOW })],
  ['is stale by then', buildMatch({ reachedAt: shiftNow(-5) })],
  ['has a later date', buildScheduledMatch({ daysAhead: 10 })],
])('there is no inactivity reminder when the only match %s', (_, match) => {
  expect(findInactivityReminderAt([match], NOW)).toBeNull();
});

test('two dates on one day have one reminder', () => {
  const matches = [2, 2].map(daysAhead => buildScheduledMatch({ daysAhead }));

  expect(listDateReminderTimes(matches)).toEqual([
    Date.parse('2027-02-20T10:00-05:00'),
  ]);
});
