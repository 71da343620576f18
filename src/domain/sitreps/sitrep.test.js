import { SAMPLES } from '../../../dev/sample-data/samples';
import { simulateMatches } from '../../../dev/sample-data/simulateMatches';
import { NOW, shiftNow } from '../../../test/support/time';
import { listPeriods } from '../calendar/periods';
import { computeSitrep, computeSitreps } from './sitrep';

test('the indexed catch-up equals computing each week from the whole log', () => {
  const matches = simulateMatches(
    { ...SAMPLES['Rarely asks'], matchCount: 90, dayCount: 365 },
    NOW,
  );
  const log = { matches, missions: [] };
  const weeks = listPeriods({ from: shiftNow(-300), to: NOW, unit: 'week' });

  expect(computeSitreps(weeks, log)).toEqual(
    weeks.map(week => computeSitrep(week, log)),
  );
});
