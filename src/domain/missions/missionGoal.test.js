import { buildMatch, buildMission } from '../../../test/support/builders';
import { NOW, shiftNow } from '../../../test/support/time';
import { computeGoalProgress } from './missionGoal';

const countLogged = (stage, matchOptions) =>
  computeGoalProgress(buildMission({ stage, startedAt: shiftNow(-1) }), [
    buildMatch({ stage, ...matchOptions }),
  ]).loggedCount;

test('an ask counts although the match declined', () => {
  expect(
    countLogged('asked_out', { endedAt: NOW, endReason: 'declined' }),
  ).toBe(1);
});

test('an ask from before the mission does not count', () => {
  expect(countLogged('asked_out', { reachedAt: shiftNow(-2) })).toBe(0);
});

test('a first message counts after its attempt timed out', () => {
  expect(countLogged('opened', { reachedAt: [shiftNow(-40), NOW] })).toBe(1);
});

test('an inbound first message does not count', () => {
  expect(countLogged('opened', { isInbound: true })).toBe(0);
});

test('a template without a goal has no progress', () => {
  expect(
    computeGoalProgress(buildMission({ stage: 'matched' }), [buildMatch()]),
  ).toBeNull();
});
