import { buildMatch, createId } from '../../../test/support/builders';
import { NOW, shiftNow } from '../../../test/support/time';
import { getEndOfDay } from '../calendar/time';
import { applyOutcome } from './applyOutcome';
import { DECLINED_PROPOSAL } from './endReasons';
import { listOutcomes } from './listOutcomes';
import { getLatestEvent, getScheduledFor, getUpdatedAt } from './match';
import { STAGES } from './stages';

const CONTEXT = { now: NOW, createId };
const MATCH = buildMatch({ reachedAt: shiftNow(-6) });

test('gives every new step the chosen day', () => {
  const { events } = applyOutcome(
    MATCH,
    { type: 'reached', stage: 'replied', daysAgo: 2 },
    CONTEXT,
  );

  expect(events.map(event => event.at)).toEqual([
    shiftNow(-6),
    getEndOfDay(NOW, -2),
    getEndOfDay(NOW, -2),
  ]);
});

test('never dates a new event before the latest one', () => {
  const ended = applyOutcome(MATCH, { type: 'ended', daysAgo: 9 }, CONTEXT);

  expect(getUpdatedAt(ended)).toBe(shiftNow(-6));
});

test('counts daysAhead from today, whatever daysAgo is', () => {
  const outcome = {
    type: 'scheduled',
    stage: 'asked_out',
    daysAgo: 4,
    daysAhead: 3,
  };

  expect(getScheduledFor(applyOutcome(MATCH, outcome, CONTEXT))).toBe(
    getEndOfDay(NOW, 3),
  );
});

test('DECLINED_PROPOSAL moves an ending to asked_out', () => {
  const match = buildMatch({ stage: 'sustained', endedAt: NOW });

  expect(
    getLatestEvent(applyOutcome(match, DECLINED_PROPOSAL, CONTEXT)),
  ).toMatchObject({
    type: 'ended',
    stage: 'asked_out',
    endReason: 'declined',
  });
});

test.each(STAGES.slice(0, -1))(
  'every outcome listed at %s changes the match',
  stage => {
    const match = buildMatch({ stage });

    const results = listOutcomes(match).map(outcome =>
      applyOutcome(match, { daysAhead: 1, ...outcome }, CONTEXT),
    );

    expect(results).not.toHaveLength(0);
    expect(results).not.toContain(match);
  },
);

test('a declined proposal keeps the day of the ending', () => {
  const match = buildMatch({
    stage: 'sustained',
    reachedAt: shiftNow(-25),
    endedAt: shiftNow(-22),
  });

  const { events } = applyOutcome(match, DECLINED_PROPOSAL, CONTEXT);

  expect(events.slice(-2).map(event => event.at)).toEqual([
    getEndOfDay(NOW, -22),
    getEndOfDay(NOW, -22),
  ]);
});

test.each([
  ['a past date takes its day', -3, getEndOfDay(NOW, -3)],
  ['an upcoming date takes the current time', 3, NOW],
])('met_up after %s', (_, daysAhead, expectedTime) => {
  const match = buildMatch({
    stage: 'asked_out',
    reachedAt: shiftNow(-6),
    extensions: [
      { at: shiftNow(-6), scheduledFor: getEndOfDay(NOW, daysAhead) },
    ],
  });

  const metMatch = applyOutcome(match, { type: 'reached' }, CONTEXT);

  expect(getUpdatedAt(metMatch)).toBe(expectedTime);
});
