import { buildMatch, createId } from '../../../test/support/builders';
import { NOW, shiftNow } from '../../../test/support/time';
import {
  applyAdvance,
  applyEnd,
  applyEventDay,
  applyUndo,
  createMatch,
} from './matchTransitions';
import { HOUR_MS, getEndOfDay } from '../calendar/time';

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
])('%s changes nothing', (_, applyTransition, options) => {
  const match = buildMatch(options);

  expect(applyTransition(match, CONTEXT)).toBe(match);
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
