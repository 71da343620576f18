import { buildMatch } from '../../../test/support/builders';
import { NOW, shiftNow } from '../../../test/support/time';
import { computeRate } from '../funnel/attempts';
import { computeProgress } from './computeProgress';

const listOpenedRates = matches =>
  computeProgress(matches, { now: NOW, isPro: false, unit: 'week' }).points.map(
    point => computeRate(point.counts.opened),
  );

test('a week without an outcome has no rate', () => {
  expect(
    listOpenedRates([
      buildMatch({ stage: 'opened', reachedAt: shiftNow(-14) }),
    ]),
  ).toEqual([null, 1, null, null]);
});

test('a timeout counts in the week that it expires', () => {
  expect(listOpenedRates([buildMatch({ reachedAt: shiftNow(-14) })])).toEqual([
    null,
    null,
    0,
    null,
  ]);
});

test('locks only the stages that have older data', () => {
  const matches = [buildMatch({ stage: 'opened', reachedAt: shiftNow(-40) })];

  const progress = computeProgress(matches, {
    now: NOW,
    isPro: false,
    unit: 'week',
  });

  expect(progress.lockedStages).toEqual(
    new Set(['matched', 'opened', 'replied']),
  );
});

test('an event dated after now counts in the current week', () => {
  expect(
    listOpenedRates([buildMatch({ stage: 'opened', reachedAt: shiftNow(14) })]),
  ).toEqual([null, null, null, 1]);
});
