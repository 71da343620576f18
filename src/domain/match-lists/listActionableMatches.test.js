import {
  buildMatch,
  buildScheduledMatch,
} from '../../../test/support/builders';
import { NOW, shiftNow } from '../../../test/support/time';
import { listActionableMatches } from './listActionableMatches';

const isListed = match => listActionableMatches([match], NOW).length === 1;

test.each([
  [{ stage: 'matched' }, 0, true],
  [{ stage: 'matched', isInbound: true }, 0, false],
  [{ stage: 'opened' }, 0, false],
  [{ stage: 'opened', isInbound: true }, 0, true],
  [{ stage: 'replied' }, 0, true],
  [{ stage: 'replied' }, 8, false],
  [{ stage: 'sustained' }, 28, true],
  [{ stage: 'sustained' }, 29, false],
  [{ stage: 'sustained', endedAt: NOW }, 0, false],
  [{ stage: 'asked_out' }, 0, false],
])('%j, %d days old: listed is %s', (options, daysAgo, expected) => {
  expect(
    isListed(buildMatch({ ...options, reachedAt: shiftNow(-daysAgo) })),
  ).toBe(expected);
});

test.each([
  [-2, true],
  [1, true],
  [2, false],
])('a date %d days ahead: listed is %s', (daysAhead, expected) => {
  expect(isListed(buildScheduledMatch({ daysAhead }))).toBe(expected);
});

test('sorts by latest stage, with a match that is idle for over 14 days last', () => {
  const expected = [
    buildScheduledMatch({ daysAhead: -1 }),
    buildScheduledMatch({ daysAhead: 1 }),
    buildMatch({ stage: 'sustained' }),
    buildMatch({ stage: 'sustained', reachedAt: shiftNow(-14) }),
    buildMatch({ stage: 'replied' }),
    buildMatch({ stage: 'matched' }),
    buildMatch({ stage: 'sustained', reachedAt: shiftNow(-15) }),
  ];

  expect(listActionableMatches([...expected].reverse(), NOW)).toEqual(expected);
});
