import fc from 'fast-check';
import { buildMatch, createId } from '../../../test/support/builders';
import { NOW, shiftNow } from '../../../test/support/time';
import { HOUR_MS } from '../calendar/time';
import { countPeriods } from '../funnel/countPeriods';
import { getUpdatedAt, truncateMatches } from '../matches/match';
import {
  applyAdvance,
  applyEnd,
  applyEndReason,
  applyExtension,
  applyScheduledDate,
} from '../matches/matchTransitions';
import { mapRatedStages } from '../matches/stages';
import { computeProgress } from '../progress/computeProgress';
import { computeSitrep } from './sitrep';
import { findStageDelta } from './stageDeltas';

const transitionArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.constant(applyAdvance) },
  fc.constantFrom(applyExtension, (match, context) =>
    applyScheduledDate(match, 20, context),
  ),
  fc
    .constantFrom(null, 'withdrawn', 'spam')
    .map(
      reason => (match, context) =>
        applyEndReason(applyEnd(match, context), reason),
    ),
);

const applyAction = (match, { transition, delayHours }) =>
  transition(match, {
    now: Math.min(NOW, getUpdatedAt(match) + delayHours * HOUR_MS),
    createId,
  });

const matchArbitrary = fc
  .tuple(
    fc.nat(70),
    fc.array(
      fc.record({ transition: transitionArbitrary, delayHours: fc.nat(300) }),
    ),
  )
  .map(([ageDays, actions]) =>
    actions.reduce(applyAction, buildMatch({ reachedAt: shiftNow(-ageDays) })),
  );

/** Calls `assertWeek` for each completed week of Progress but the first, in random logs. */
const assertEveryWeek = assertWeek =>
  fc.assert(
    fc.property(fc.array(matchArbitrary, { minLength: 10 }), matches => {
      const { points } = computeProgress(matches, {
        now: NOW,
        isPro: true,
        unit: 'week',
      });
      points
        .slice(1, -1)
        .forEach((point, index) =>
          assertWeek({ matches, point, previousPoint: points[index] }),
        );
    }),
    { seed: 16, numRuns: 50 },
  );

const getOutcomeCounts = ({ stageDeltas }, side) =>
  mapRatedStages(stage => findStageDelta(stageDeltas, stage)[side]);

test('each sitrep’s counts equal Progress’s for its week and the week before', () => {
  assertEveryWeek(({ matches, point, previousPoint }) => {
    const sitrep = computeSitrep(point.period, { matches, missions: [] });

    expect(sitrep.stepCounts).toEqual(point.stepCounts);
    expect(getOutcomeCounts(sitrep, 'current')).toEqual(point.outcomeCounts);
    expect(getOutcomeCounts(sitrep, 'previous')).toEqual(
      previousPoint.outcomeCounts,
    );
  });
});

test('a week’s counts equal those of the log as it was at that week’s end', () => {
  assertEveryWeek(({ matches, point }) => {
    const { period } = point;

    const [expected] = countPeriods(truncateMatches(matches, period.end), {
      periods: [period],
      now: period.end,
    });

    expect(point).toMatchObject(expected);
  });
});
