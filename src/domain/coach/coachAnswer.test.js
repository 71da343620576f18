import { buildMatch } from '../../../test/support/builders';
import { NOW } from '../../../test/support/time';
import { getLatestEvent } from '../matches/match';
import { findLogAction } from './coachAnswer';

test.each([
  ['open', { stage: 'matched' }, 'opened'],
  ['open', { stage: 'opened' }, null],
  ['ask_out', { stage: 'replied' }, 'asked_out'],
  ['ask_out', { stage: 'asked_out' }, null],
  ['make_specific', { stage: 'sustained' }, 'asked_out'],
  ['make_specific', { stage: 'asked_out' }, 'schedule'],
  ['confirm', { stage: 'asked_out' }, 'schedule'],
  ['deepen', { stage: 'replied', extensions: [{ at: NOW }] }, 'extend'],
  ['open', { stage: 'matched', isInbound: true }, null],
  [
    'wait',
    { stage: 'asked_out', extensions: [{ at: NOW, scheduledFor: NOW }] },
    null,
  ],
  ['wait', { stage: 'sustained' }, 'extend'],
  ['follow_up_once', { stage: 'replied' }, 'extend'],
  ['follow_up_once', { stage: 'opened' }, null],
  ['second_date', { stage: 'asked_out' }, null],
  ['stop', { stage: 'replied' }, 'end'],
  ['report', { stage: 'matched' }, 'end'],
  ['stop', { stage: 'replied', endedAt: NOW }, null],
  ['stop', { stage: 'met_up' }, null],
  ['get_help', { stage: 'replied' }, null],
])('the log action of %s for %j is %s', (moveType, matchOptions, expected) => {
  const match = buildMatch(matchOptions);
  const exchange = { moveType, latestEventId: getLatestEvent(match).id };

  expect(findLogAction(exchange, match)).toBe(expected);
});
