import { buildMatch } from '../../../test/support/builders';
import { NOW, shiftNow } from '../../../test/support/time';
import { buildStatusLine } from './buildStatusLine';

const buildDateOptions = dayCount => ({
  stage: 'asked_out',
  reachedAt: shiftNow(-4),
  extensions: [{ at: shiftNow(-3), scheduledFor: shiftNow(dayCount) }],
});

test.each([
  ['matched, no message yet, last step today', {}],
  [
    'matched, no message yet, last step today, they write first',
    { isInbound: true },
  ],
  [
    'first message sent, no reply yet, last step yesterday',
    { stage: 'opened', reachedAt: shiftNow(-1) },
  ],
  [
    'they wrote first and I have not answered yet, last step today',
    { stage: 'opened', isInbound: true },
  ],
  [
    'they replied, last step 9 days ago, still talking as of today',
    { stage: 'replied', reachedAt: shiftNow(-9), extensions: [{ at: NOW }] },
  ],
  ['asked out, last step 4 days ago, date set for today', buildDateOptions(0)],
  [
    'asked out, last step 4 days ago, date set for tomorrow',
    buildDateOptions(1),
  ],
  [
    'asked out, last step 4 days ago, date set for Saturday (in 3 days)',
    buildDateOptions(3),
  ],
  [
    'asked out, last step 4 days ago, date was 2 days ago',
    buildDateOptions(-2),
  ],
  ['met up, last step today', { stage: 'met_up' }],
  ['a good chat, last step today, ended', { stage: 'sustained', endedAt: NOW }],
  [
    'asked out, last step today, ended: they said no',
    { stage: 'asked_out', endedAt: NOW, endReason: 'declined' },
  ],
])('reads "%s"', (expected, matchOptions) => {
  expect(buildStatusLine(buildMatch(matchOptions), NOW)).toBe(
    `Where it stands: ${expected}.`,
  );
});
