import { buildMatch, createId } from '../../../test/support/builders';
import { NOW, shiftNow } from '../../../test/support/time';
import { HOUR_MS, getEndOfDay } from '../calendar/time';
import { computeFunnel } from '../funnel/funnel';
import { getEndReason, getScheduledFor } from './match';
import { getMatchStatus } from './matchStatus';
import {
  applyAdvance,
  applyAdvanceTo,
  applyEnd,
  applyEndReason,
  applyEventDay,
  applyExtension,
  applyReopen,
  applyScheduledDate,
  applyUndo,
  createMatch,
} from './matchTransitions';

const CONTEXT = { now: NOW, createId };

const getDayEnd = dayCount => getEndOfDay(NOW, dayCount);

const listEventTimes = match => match.events.map(event => event.at);

describe('createMatch', () => {
  const createWithDays = values =>
    createMatch(
      { nickname: 'Sky', stage: 'replied', matchedDaysAgo: 5, ...values },
      CONTEXT,
    );

  test('gives the steps between the first and the latest the match day', () => {
    const match = createWithDays({ latestStepDaysAgo: 2 });

    expect(listEventTimes(match)).toEqual([-5, -5, -2].map(getDayEnd));
  });

  test('defaults the latest step to the match day', () => {
    const match = createWithDays({ latestStepDaysAgo: null });

    expect(listEventTimes(match)).toEqual([-5, -5, -5].map(getDayEnd));
  });

  test('never dates the latest step before the match', () => {
    const match = createWithDays({ latestStepDaysAgo: 9 });

    expect(listEventTimes(match)).toEqual([-5, -5, -5].map(getDayEnd));
  });

  test('ignores latestStepDaysAgo at matched', () => {
    const match = createWithDays({ stage: 'matched', latestStepDaysAgo: 2 });

    expect(listEventTimes(match)).toEqual([getDayEnd(-5)]);
  });
});

test('a new event takes the time of the one before it when the clock was set back', () => {
  const match = applyAdvance(buildMatch({ reachedAt: shiftNow(2) }), CONTEXT);

  expect(listEventTimes(match)).toEqual([2, 2].map(shiftNow));
});

test.each([
  ['advancing at met_up', applyAdvance, { stage: 'met_up' }],
  ['advancing an ended match', applyAdvance, { endedAt: NOW }],
  ['ending an ended match', applyEnd, { endedAt: NOW }],
  ['undoing the matched event', applyUndo, {}],
  ['extending before replied', applyExtension, { stage: 'opened' }],
  ['extending at met_up', applyExtension, { stage: 'met_up' }],
  ['reopening an open match', applyReopen, { stage: 'replied' }],
])('%s changes nothing', (_, applyTransition, options) => {
  const match = buildMatch(options);

  expect(applyTransition(match, CONTEXT)).toBe(match);
});

test.each([0, 1, 6, 7, 8, 27, 28, 29])(
  'a step entered as %i days ago gives the same funnel for the rest of today',
  matchedDaysAgo => {
    const matches = [
      createMatch(
        { nickname: 'Sky', stage: 'sustained', matchedDaysAgo },
        CONTEXT,
      ),
    ];

    expect(computeFunnel(matches, { now: getDayEnd(0) })).toEqual(
      computeFunnel(matches, { now: NOW }),
    );
  },
);

describe('applyAdvanceTo', () => {
  const match = buildMatch({ stage: 'opened' });

  test('writes one event for each stage that it passes', () => {
    const { events } = applyAdvanceTo(match, 'sustained', CONTEXT);

    expect(events.map(event => event.stage)).toEqual([
      'matched',
      'opened',
      'replied',
      'sustained',
    ]);
  });

  test.each(['matched', 'opened'])(
    'changes nothing for the reached stage %s',
    stage => {
      expect(applyAdvanceTo(match, stage, CONTEXT)).toBe(match);
    },
  );
});

test.each([
  [7, 'pending'],
  [7.1, 'stale'],
])('%d days after applyExtension, a match is %s', (dayCount, expected) => {
  const match = applyExtension(
    buildMatch({ stage: 'replied', reachedAt: shiftNow(-9) }),
    CONTEXT,
  );

  expect(getMatchStatus(match, shiftNow(dayCount))).toBe(expected);
});

describe('applyScheduledDate', () => {
  const match = applyScheduledDate(
    buildMatch({ stage: 'asked_out' }),
    10,
    CONTEXT,
  );

  test.each([
    [17, 'pending'],
    [18, 'stale'],
  ])(
    'with a date on day 10, on day %i the match is %s',
    (dayCount, expected) => {
      expect(getMatchStatus(match, shiftNow(dayCount))).toBe(expected);
    },
  );

  test('replaces an earlier date', () => {
    expect(getScheduledFor(applyScheduledDate(match, 2, CONTEXT))).toBe(
      getDayEnd(2),
    );
  });

  test('changes nothing before asked_out', () => {
    const sustained = buildMatch({ stage: 'sustained' });

    expect(applyScheduledDate(sustained, 2, CONTEXT)).toBe(sustained);
  });
});

describe('applyEndReason', () => {
  const match = buildMatch({
    stage: 'opened',
    endedAt: NOW,
    endReason: 'no_response',
  });

  test.each(['spam', null])('replaces the reason with %s', endReason => {
    expect(getEndReason(applyEndReason(match, endReason))).toBe(endReason);
  });

  test('ignores a reason that is invalid at the stage', () => {
    expect(applyEndReason(match, 'withdrawn')).toBe(match);
  });

  test('ignores an open match', () => {
    const openMatch = buildMatch();

    expect(applyEndReason(openMatch, 'spam')).toBe(openMatch);
  });
});

describe('applyEventDay', () => {
  const match = buildMatch({ reachedAt: [-6, -4, -2].map(getDayEnd) });
  const eventId = match.events[1].id;

  test.each([
    ['moves only that event between its neighbours', 5, [-6, -5, -2]],
    ['moves an earlier event that it passes', 8, [-8, -8, -2]],
    ['moves a later event that it passes', 1, [-6, -1, -1]],
  ])('%s', (_, daysAgo, expectedDays) => {
    const changed = applyEventDay(match, { eventId, daysAgo, now: NOW });

    expect(listEventTimes(changed)).toEqual(expectedDays.map(getDayEnd));
  });

  test('keeps the time of day when the day is unchanged', () => {
    expect(
      applyEventDay(match, { eventId, daysAgo: 4, now: NOW + HOUR_MS }),
    ).toBe(match);
  });
});
