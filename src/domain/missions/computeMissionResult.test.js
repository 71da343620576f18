import { buildMatch, buildMission } from '../../../test/support/builders';
import { NOW, shiftNow } from '../../../test/support/time';
import { computeMissionResult } from './computeMissionResult';

const computeMatchedResult = logStart =>
  computeMissionResult(
    buildMission({ stage: 'matched', startedAt: shiftNow(-6) }),
    { matches: [buildMatch()], logStart, now: NOW },
  );

test('counts the matches and days since a matched mission began', () => {
  expect(computeMatchedResult(shiftNow(-100)).since).toEqual({
    matchedCount: 1,
    dayCount: 6,
  });
});

test.each([
  [100, 28],
  [16, 10],
  [6, 0],
])(
  'a log that is %i days old covers %i days before the mission',
  (logAgeDays, expectedDayCount) => {
    expect(computeMatchedResult(shiftNow(-logAgeDays)).before.dayCount).toBe(
      expectedDayCount,
    );
  },
);
