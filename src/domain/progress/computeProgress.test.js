import { buildMatch } from '../../../test/support/builders';
import { NOW, shiftNow } from '../../../test/support/time';
import { computeRate } from '../funnel/attempts';
import { computeProgress } from './computeProgress';

const computeWeeks = (ageDays, { isPro }) =>
  computeProgress(
    [buildMatch({ stage: 'opened', reachedAt: shiftNow(-ageDays) })],
    {
      now: NOW,
      isPro,
      unit: 'week',
    },
  );

test('a week without an outcome has no rate', () => {
  const { points } = computeWeeks(14, { isPro: false });

  expect(points.map(point => computeRate(point.outcomeCounts.opened))).toEqual([
    null,
    1,
    null,
    null,
  ]);
});

test('locks only the stages that have older outcomes', () => {
  expect(computeWeeks(40, { isPro: false })).toMatchObject({
    hasLockedHistory: true,
    lockedStages: ['opened', 'replied'],
  });
});

test('locks nothing for Pro', () => {
  expect(computeWeeks(40, { isPro: true })).toMatchObject({
    hasLockedHistory: false,
    lockedStages: [],
  });
});
