import { buildMatch } from '../../../test/support/builders';
import { NOW, shiftNow } from '../../../test/support/time';
import { listPeriods } from '../calendar/periods';
import { countPeriods } from './countPeriods';

/** The week of `NOW`, and the two before it. */
const WEEKS = listPeriods({ from: shiftNow(-14), to: NOW, unit: 'week' });

const countWeeks = match => countPeriods([match], { periods: WEEKS, now: NOW });

const listFractions = (match, stage) =>
  countWeeks(match).map(({ outcomeCounts }) => {
    const { observed, eligible } = outcomeCounts[stage];
    return `${observed}/${eligible}`;
  });

test('a late conversion is a loss in the week of its timeout, and a conversion in its own', () => {
  const match = buildMatch({ reachedAt: [shiftNow(-14), NOW] });

  expect(listFractions(match, 'opened')).toEqual(['0/0', '0/1', '1/1']);
});

test('a timeout that converts within the same week counts once', () => {
  const match = buildMatch({ reachedAt: [shiftNow(-15), shiftNow(-6)] });

  expect(listFractions(match, 'opened')).toEqual(['0/0', '1/1', '0/0']);
});

test('counts the timeout of a match whose events all precede the periods', () => {
  const match = buildMatch({ reachedAt: shiftNow(-21) });

  expect(listFractions(match, 'opened')).toEqual(['0/1', '0/0', '0/0']);
});

test('counts the timeout of a date that was scheduled long before the periods', () => {
  const match = buildMatch({
    stage: 'asked_out',
    reachedAt: shiftNow(-70),
    extensions: [{ at: shiftNow(-70), scheduledFor: shiftNow(-14) }],
  });

  expect(listFractions(match, 'met_up')).toEqual(['0/0', '0/1', '0/0']);
});

test('a step at the first instant of a period belongs to that period', () => {
  const counts = countWeeks(buildMatch({ reachedAt: WEEKS[1].start }));

  expect(counts.map(({ stepCounts }) => stepCounts.matched)).toEqual([0, 1, 0]);
});

test('an extension is not a step', () => {
  const match = buildMatch({ stage: 'asked_out', extensions: [{ at: NOW }] });

  expect(countWeeks(match)[2].stepCounts.asked_out).toBe(1);
});

test('a spam match is in no count', () => {
  const match = buildMatch({
    stage: 'replied',
    endedAt: NOW,
    endReason: 'spam',
  });

  expect(countWeeks(match)).toEqual(
    countPeriods([], { periods: WEEKS, now: NOW }),
  );
});

test('an event dated after now counts at now', () => {
  const match = buildMatch({ stage: 'opened', reachedAt: shiftNow(14) });

  expect(listFractions(match, 'opened')).toEqual(['0/0', '0/0', '1/1']);
});
