import { buildMatches } from '../../test/support/builders';
import { parseLocalTime } from '../../test/support/time';
import { diagnoseCounts } from './diagnosis/diagnoseCounts';
import { getBenchmarkRate } from './funnel/benchmarks';
import { computePValue } from './funnel/computePValue';
import { diagnoseMatches } from './diagnosis/diagnosis';
import { computeFunnel } from './funnel/funnel';
import vectors from './rule-vectors.json';
import { computeSitrep } from './sitreps/sitrep';
import { listCelebratedDeltas } from './sitreps/stageDeltas';
import { mapRatedStages } from './matches/stages';
import { parseWeekKey } from './calendar/weeks';

const parseExtension = ({ stage, at, scheduledFor = null }) => ({
  stage,
  at: parseLocalTime(at),
  scheduledFor: scheduledFor && parseLocalTime(scheduledFor),
});

const expandMatchGroups = groups =>
  groups.flatMap(({ matchCount, reachedAt, endedAt, extensions, ...details }) =>
    buildMatches(matchCount, {
      reachedAt: reachedAt.map(parseLocalTime),
      endedAt: endedAt && parseLocalTime(endedAt),
      extensions: extensions?.map(parseExtension),
      ...details,
    }),
  );

const applyTolerance = ({ dateGain, ...expected }) => ({
  ...expected,
  dateGain: dateGain && expect.closeTo(dateGain, 9),
});

test('benchmarks', () => {
  expect(mapRatedStages(getBenchmarkRate)).toEqual(vectors.benchmarks);
});

describe('pValues', () => {
  test.each(vectors.pValues)(
    '$observed of $eligible at $benchmarkRate',
    ({ expected, ...counts }) => {
      expect(computePValue(counts)).toBeCloseTo(expected, 9);
    },
  );
});

describe('estimates', () => {
  test.each(vectors.estimates)('$name', ({ counts, expected }) => {
    expect(diagnoseCounts(counts)).toMatchObject(applyTolerance(expected));
  });
});

describe('diagnoses', () => {
  test.each(vectors.diagnoses)('$name', vector => {
    const matches = expandMatchGroups(vector.matches);
    const now = parseLocalTime(vector.now);

    const funnel = computeFunnel(matches, { now });
    const diagnosis = diagnoseMatches(matches, now);

    expect({
      funnel: {
        matched: funnel.matchedCount,
        ...mapRatedStages(stage => [
          funnel[stage].observed,
          funnel[stage].eligible,
          funnel[stage].pendingCount,
        ]),
      },
      leakStage: diagnosis.leakStage,
      windowDays: diagnosis.leakStage && diagnosis.funnel.windowDays,
      focusStage: diagnosis.focusStage,
      dateGain: diagnosis.dateGain,
      remainingConversionCount: diagnosis.remainingConversionCount,
    }).toEqual(applyTolerance(vector.expected));
  });
});

describe('sitreps', () => {
  const tabulateWeek = (sitrep, side) =>
    Object.fromEntries(
      sitrep.stageDeltas.map(delta => [
        delta.stage,
        [delta[side].observed, delta[side].eligible],
      ]),
    );

  test.each(vectors.sitreps)('$name', vector => {
    const matches = expandMatchGroups(vector.matches);

    const sitrep = computeSitrep(parseWeekKey(vector.weekKey), {
      matches,
      missions: [],
    });

    expect({
      hasActivity: sitrep.hasActivity,
      previousWeek: tabulateWeek(sitrep, 'previous'),
      currentWeek: tabulateWeek(sitrep, 'current'),
      leakStage: sitrep.leak && sitrep.leak.stage,
      celebratedStages: listCelebratedDeltas(sitrep).map(delta => delta.stage),
    }).toEqual(vector.expected);
  });
});
