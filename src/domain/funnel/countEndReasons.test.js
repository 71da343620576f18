import { buildMatch } from '../../../test/support/builders';
import { NOW, shiftNow } from '../../../test/support/time';
import {
  countEndReasons,
  findCommonestEndReason,
  listLostMatches,
} from './countEndReasons';

const buildEndedMatch = endReason =>
  buildMatch({ stage: 'asked_out', endedAt: NOW, endReason });

const countAtMetUp = matches =>
  countEndReasons(
    listLostMatches(matches, { stage: 'met_up', now: NOW, windowDays: 28 }),
  );

test('counts a timeout and an ending without a reason as unspecified', () => {
  const matches = [
    buildEndedMatch(null),
    buildMatch({ stage: 'asked_out', reachedAt: shiftNow(-8) }),
  ];

  expect(countAtMetUp(matches).unspecified).toBe(2);
});

test('omits withdrawn and spam matches', () => {
  const matches = ['declined', 'withdrawn', 'spam'].map(buildEndedMatch);

  expect(countAtMetUp(matches)).toEqual({
    no_response: 0,
    declined: 1,
    cancelled: 0,
    unspecified: 0,
  });
});

test.each([
  [[null, null, null, 'declined', 'cancelled', 'cancelled'], 'cancelled'],
  [[null], null],
])('the commonest reason of %j is %s', (reasons, expected) => {
  const counts = countAtMetUp(reasons.map(buildEndedMatch));

  expect(findCommonestEndReason(counts)).toBe(expected);
});
