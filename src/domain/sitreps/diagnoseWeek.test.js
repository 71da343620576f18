import {
  buildMatches,
  buildReplyOutcomes,
} from '../../../test/support/builders';
import { NOW, shiftNow } from '../../../test/support/time';
import { getWeek } from '../calendar/weeks';
import { computeSitrep } from './sitrep';

const LAST_WEEK = shiftNow(-7);

/** Inside the 90-day window at the start of the week of `NOW`, and outside it at the end. */
const WINDOW_EDGE = shiftNow(-88);

const buildReplies = (observed, eligible, at) =>
  buildReplyOutcomes({ observed, eligible, at });

const computeWeek = groups =>
  computeSitrep(getWeek(NOW), { matches: groups.flat(), missions: [] });

test.each([
  {
    name: 'new conversions clear it',
    groups: [buildReplies(0, 4, LAST_WEEK), buildReplies(3, 3, NOW)],
    resolution: 'fixed',
  },
  {
    name: 'another stage loses more while it is still flagged',
    groups: [buildReplies(0, 4, LAST_WEEK), buildMatches(6, { endedAt: NOW })],
    resolution: 'overtaken',
  },
  {
    name: 'new conversions clear it while another stage becomes the leak',
    groups: [
      buildReplies(0, 4, LAST_WEEK),
      buildReplies(3, 3, NOW),
      buildMatches(6, { endedAt: NOW }),
    ],
    resolution: 'fixed',
  },
  {
    name: 'its losses leave the window',
    groups: [buildReplies(0, 4, WINDOW_EDGE)],
    resolution: 'expired',
  },
  {
    name: 'its losses leave the window, and one conversion would not have cleared it',
    groups: [buildReplies(0, 10, WINDOW_EDGE), buildReplies(1, 3, NOW)],
    resolution: 'expired',
  },
  {
    name: 'its losses leave the window, but the conversions alone would have cleared it',
    groups: [buildReplies(0, 4, WINDOW_EDGE), buildReplies(3, 3, NOW)],
    resolution: 'fixed',
  },
  {
    name: 'some losses leave the window, and the rest would still be flagged without the conversions',
    groups: [
      buildReplies(0, 10, WINDOW_EDGE),
      buildReplies(0, 4, LAST_WEEK),
      buildReplies(1, 1, NOW),
    ],
    resolution: 'fixed',
  },
  {
    name: 'its losses leave the window, and the weeks since are at the benchmark',
    groups: [buildReplies(0, 10, shiftNow(-27)), buildReplies(2, 4, LAST_WEEK)],
    resolution: 'fixed',
  },
])('a leak is $resolution when $name', ({ groups, resolution }) => {
  expect(computeWeek(groups).formerLeak).toMatchObject({
    stage: 'replied',
    resolution,
  });
});

test('a leak that stays is a repeat, not a former leak', () => {
  expect(computeWeek([buildReplies(0, 4, LAST_WEEK)])).toMatchObject({
    leak: { stage: 'replied', isRepeat: true },
    formerLeak: null,
  });
});
