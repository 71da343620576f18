import { buildMatch } from '../../../test/support/builders';
import { NOW, shiftNow } from '../../../test/support/time';
import { listWaitingMatches } from './matchQueries';

test.each([
  [
    'lists a stale match that he could still ask out',
    'asked_out',
    { stage: 'sustained', reachedAt: shiftNow(-10) },
    1,
  ],
  [
    'omits a stale match that never answered',
    'replied',
    { stage: 'opened', reachedAt: shiftNow(-10) },
    0,
  ],
  [
    'omits a match older than the 28-day window',
    'opened',
    { reachedAt: shiftNow(-29) },
    0,
  ],
  ['omits an ended match', 'opened', { endedAt: NOW }, 0],
  ['omits an inbound match at opened', 'opened', { isInbound: true }, 0],
])('listWaitingMatches %s', (_, stage, options, expectedCount) => {
  expect(
    listWaitingMatches([buildMatch(options)], { stage, now: NOW }),
  ).toHaveLength(expectedCount);
});
