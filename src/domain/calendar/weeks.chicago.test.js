/**
 * @jest-environment ./test/support/TimeZoneEnvironment.js
 * @jest-environment-options {"timeZone": "America/Chicago"}
 */
import { buildMatch } from '../../../test/support/builders';
import { computeSitrep } from '../sitreps/sitrep';
import { getWeekKey, parseWeekKey } from './weeks';

const SUNDAY_EVENING = Date.parse('2027-02-14T20:00-06:00');

test('Sunday 20:00 at UTC−6 has that week’s key, though it is Monday in UTC', () => {
  expect(getWeekKey(SUNDAY_EVENING)).toBe('2027-W06');
});

test('a tap on Sunday at 20:00 at UTC−6 is in that week’s sitrep', () => {
  const matches = [buildMatch({ reachedAt: SUNDAY_EVENING })];

  expect(
    computeSitrep(parseWeekKey('2027-W06'), { matches, missions: [] })
      .hasActivity,
  ).toBe(true);
});
