import {
  buildMatch,
  buildScheduledMatch,
} from '../../../test/support/builders';
import { NOW, shiftNow } from '../../../test/support/time';
import {
  addReviewKeys,
  buildBatchQueue,
  getReviewKey,
  listOutdatedMatches,
} from './batchUpdate';

test.each([
  ['a pending match', buildMatch(), 1],
  ['a recent stale match', buildMatch({ reachedAt: shiftNow(-30) }), 1],
  ['an old stale match', buildMatch({ reachedAt: shiftNow(-40) }), 0],
  ['an ended match', buildMatch({ endedAt: NOW }), 0],
  ['an upcoming date', buildScheduledMatch({ daysAhead: 0 }), 0],
  ['a past date', buildScheduledMatch({ daysAhead: -1 }), 1],
])('listOutdatedMatches with %s', (_, match, expectedCount) => {
  expect(
    listOutdatedMatches([match], { lastActivityAt: NOW, now: NOW }),
  ).toHaveLength(expectedCount);
});

test('listOutdatedMatches covers the last active weeks after a long absence', () => {
  const matches = [buildMatch()];

  expect(
    listOutdatedMatches(matches, { lastActivityAt: NOW, now: shiftNow(60) }),
  ).toEqual(matches);
});

test('buildBatchQueue puts a past date first, and a reviewed match last', () => {
  const reviewed = buildMatch();
  const recent = buildMatch({ reachedAt: shiftNow(-1) });
  const pastDate = buildScheduledMatch({ daysAhead: -1 });

  const queue = buildBatchQueue([reviewed, recent, pastDate], {
    reviewKeys: [getReviewKey(reviewed, NOW)],
    now: NOW,
  });

  expect(queue).toEqual({
    matchIds: [pastDate.id, recent.id, reviewed.id],
    unreviewedCount: 2,
  });
});

test('addReviewKeys drops the keys of superseded and deleted events', () => {
  const match = buildMatch({ stage: 'opened' });
  const [superseded, latest] = match.events;

  expect(
    addReviewKeys([`${superseded.id}:pending`, 'deleted:stale'], {
      matches: [match],
      reviewedMatches: [match],
      now: NOW,
    }),
  ).toEqual([`${latest.id}:pending`]);
});
