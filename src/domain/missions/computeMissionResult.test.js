import { buildMatch, buildMission } from '../../../test/support/builders';
import { NOW, shiftNow } from '../../../test/support/time';
import { computeMissionResult } from './computeMissionResult';

const computeMatchedResult = logStart =>
  computeMissionResult(
    buildMission({ stage: 'matched', startedAt: shiftNow(-6) }),
    { matches: [buildMatch()], logStart, now: NOW },
  );

test('counts the matches and days since a matched mission began', () => {
  expect(computeMatchedResult(shiftNow(-100)).after).toEqual({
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

describe('an opened mission', () => {
  const computeOpenedResult = (startedAt, reachedAt) =>
    computeMissionResult(buildMission({ stage: 'opened', startedAt }), {
      matches: [buildMatch({ reachedAt })],
      now: NOW,
    });

  test('keeps a loss from before it when that match converts during it', () => {
    expect(
      computeOpenedResult(shiftNow(-1), [shiftNow(-10), NOW]),
    ).toMatchObject({
      before: { observed: 0, eligible: 1 },
      after: { observed: 1, eligible: 1 },
    });
  });

  test('counts a step after its start although now is earlier than both', () => {
    expect(
      computeOpenedResult(NOW + 1000, [NOW, NOW + 2000]).after.observed,
    ).toBe(1);
  });

  test('counts nothing later than 28 days after its start', () => {
    expect(computeOpenedResult(shiftNow(-29), [NOW, NOW])).toMatchObject({
      after: { eligible: 0 },
      isFinal: true,
    });
  });
});
