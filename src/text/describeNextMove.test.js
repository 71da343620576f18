import { buildMatch } from '../../test/support/builders';
import { NOW, shiftNow } from '../../test/support/time';
import { describeNextMove } from './describeNextMove';

test.each([
  [{ stage: 'sustained' }, 'A good chat. Time to ask'],
  [
    { stage: 'sustained', reachedAt: shiftNow(-8) },
    'Quiet, but you can still ask',
  ],
  [{ stage: 'opened' }, 'Their turn. Give it time'],
  [{ stage: 'opened', isInbound: true }, 'They wrote. Answer today'],
  [{ stage: 'sustained', endedAt: NOW }, null],
  [{ stage: 'met_up' }, null],
])('describes %j as %j', (options, expected) => {
  expect(describeNextMove(buildMatch(options), NOW)).toBe(expected);
});

test.each([
  [-1, 'Your date was yesterday. Did you meet?'],
  [0, 'Your date is today. Enjoy it'],
  [1, 'Your date is tomorrow. Confirm it today'],
  [2, 'Confirm your date the day before'],
])('describes a date %d days ahead as %j', (daysAhead, expected) => {
  const match = buildMatch({
    stage: 'asked_out',
    reachedAt: shiftNow(-3),
    extensions: [{ at: shiftNow(-3), scheduledFor: shiftNow(daysAhead) }],
  });

  expect(describeNextMove(match, NOW)).toBe(expected);
});
