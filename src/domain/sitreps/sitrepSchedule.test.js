import { NOW, parseLocalTime } from '../../../test/support/time';
import { getSitrepDueAt, listUpcomingWeeks } from './sitrepSchedule';

const EARLY_MONDAY = parseLocalTime('2027-02-22T08:00');

const getNextDueAt = options =>
  getSitrepDueAt(listUpcomingWeeks({ ...options, weekCount: 1 })[0]);

test('early on Monday, the next sitrep is due that morning', () => {
  expect(getNextDueAt({ onboardedAt: NOW, now: EARLY_MONDAY })).toBe(
    parseLocalTime('2027-02-22T09:00'),
  );
});

test('a user who starts early on Monday gets his first sitrep a week later', () => {
  expect(getNextDueAt({ onboardedAt: EARLY_MONDAY, now: EARLY_MONDAY })).toBe(
    parseLocalTime('2027-03-01T09:00'),
  );
});
