import { NOW, parseLocalTime, shiftNow } from '../../../test/support/time';
import { getWeekKey } from '../calendar/weeks';
import {
  getLatestSitrepWeek,
  getSitrepDueAt,
  listSitrepWeeks,
  listUpcomingWeeks,
} from './sitrepSchedule';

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

test('an onboarding time a year ahead skips no upcoming sitrep', () => {
  expect(getNextDueAt({ onboardedAt: shiftNow(365), now: EARLY_MONDAY })).toBe(
    parseLocalTime('2027-02-22T09:00'),
  );
});

describe('listSitrepWeeks', () => {
  const listWeekKeys = ({ onboardedDay, firstEntryDay }) =>
    listSitrepWeeks({
      latestWeek: getLatestSitrepWeek({ readWeekKeys: new Set(), now: NOW }),
      onboardedAt: shiftNow(onboardedDay),
      firstEntryAt: shiftNow(firstEntryDay),
      now: NOW,
    }).map(week => getWeekKey(week.start));

  test.each([
    ['the first week of use', -1, -1, []],
    ['a log of two weeks', -14, -14, ['2027-W06', '2027-W05']],
    ['a log restored without its settings', 0, -14, ['2027-W06', '2027-W05']],
    ['year-old settings without a log', -365, Infinity, ['2027-W06']],
    ['year-old settings and a match today', -365, 0, ['2027-W06']],
    [
      'an onboarding time a year ahead, and no log',
      365,
      Infinity,
      ['2027-W06'],
    ],
    ['an onboarding time a year ahead, and a match today', 365, 0, []],
  ])('%s', (_, onboardedDay, firstEntryDay, expectedKeys) => {
    expect(listWeekKeys({ onboardedDay, firstEntryDay })).toEqual(expectedKeys);
  });
});
