import fc from 'fast-check';
import {
  buildMatch,
  buildMatches,
  createId,
} from '../../../test/support/builders';
import { NOW, shiftNow } from '../../../test/support/time';
import { getStageReached, isClosed } from '../matches/match';
import { applyAdvance } from '../matches/matchTransitions';
import { STAGES, USER_INITIATED_STAGES } from '../matches/stages';
import { diagnoseMatches } from './diagnosis';
import { summarizeLeak } from './summarizeLeak';

const PARAMETERS = { seed: 13, numRuns: 150 };

describe.each(USER_INITIATED_STAGES)('a leak at %s', stage => {
  const previousStage = STAGES[STAGES.indexOf(stage) - 1];

  // A conversion is withdrawn afterwards, so that no later stage becomes the leak.
  const OUTCOME_OPTIONS = [
    { stage, endedAt: NOW, endReason: 'withdrawn' },
    { stage, endedAt: NOW, endReason: 'withdrawn' },
    { stage: previousStage },
    { stage: previousStage, endedAt: NOW },
  ];

  const matchArbitrary = fc
    .tuple(
      fc.constantFrom(...OUTCOME_OPTIONS),
      fc.constantFrom(1, 10, 20, 50, 100),
    )
    .map(([options, daysAgo]) =>
      buildMatch({ ...options, reachedAt: shiftNow(-daysAgo) }),
    );

  const diagnoseLog = matches => diagnoseMatches(matches, NOW);

  const logArbitrary = fc
    .array(matchArbitrary, { minLength: 2, maxLength: 24 })
    .filter(matches => diagnoseLog(matches).leakStage === stage);

  /** The diagnoses before and after one conversion: of an open match of any age, or of a new one. */
  const conversionArbitrary = fc
    .tuple(logArbitrary, fc.nat())
    .map(([log, index]) => {
      const matches = [...log, buildMatch({ stage: previousStage })];
      const candidates = matches.filter(
        match => !isClosed(match) && getStageReached(match) === previousStage,
      );
      const target = candidates[index % candidates.length];
      const converted = applyAdvance(target, { now: NOW, createId });
      return {
        before: diagnoseLog(matches),
        after: diagnoseLog(
          matches.map(match => (match === target ? converted : match)),
        ),
      };
    });

  const getRemainingCount = ({ leakStage, remainingConversionCount }) =>
    leakStage === stage ? remainingConversionCount ?? Infinity : 0;

  test('a conversion never raises the remaining count', () => {
    const property = fc.property(conversionArbitrary, ({ before, after }) => {
      expect(getRemainingCount(after)).toBeLessThanOrEqual(
        getRemainingCount(before),
      );
    });

    fc.assert(property, PARAMETERS);
  });

  test('a conversion never lowers the rate that the summary leads with', () => {
    const property = fc.property(conversionArbitrary, ({ before, after }) => {
      fc.pre(after.leakStage === stage);

      expect(summarizeLeak(after).result.rate).toBeGreaterThanOrEqual(
        summarizeLeak(before).result.rate,
      );
    });

    fc.assert(property, PARAMETERS);
  });

  test('the remaining count is the fewest new conversions that close it', () => {
    const property = fc.property(logArbitrary, matches => {
      const count = diagnoseLog(matches).remainingConversionCount;
      fc.pre(count !== null);

      const leakStages = [count - 1, count].map(
        addedCount =>
          diagnoseLog([...matches, ...buildMatches(addedCount, { stage })])
            .leakStage,
      );

      expect(leakStages).toEqual([stage, null]);
    });

    fc.assert(property, PARAMETERS);
  });
});
