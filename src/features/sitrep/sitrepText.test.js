import {
  buildMatch,
  buildMatches,
  buildReplyOutcomes,
} from '../../../test/support/builders';
import { NOW, shiftNow } from '../../../test/support/time';
import { getWeek } from '../../domain/calendar/weeks';
import { computeSitrep } from '../../domain/sitreps/sitrep';
import { describeFormerLeak } from './describeFormerLeak';
import { interpretSitrep } from './interpretSitrep';
import { getSitrepHeadline } from './sitrepText';

const LAST_WEEK = shiftNow(-5);

const buildUnanswered = (eligible, at) =>
  buildReplyOutcomes({ observed: 0, eligible, at });

const buildAnswered = (matchCount, reachedAt) =>
  buildMatches(matchCount, { stage: 'replied', reachedAt });

const REPLIED_LEAK = buildUnanswered(10, LAST_WEEK);

const computeWeek = matches =>
  computeSitrep(getWeek(NOW), { matches, missions: [] });

test.each([
  {
    name: 'only new matches',
    matches: buildMatches(2),
    headline: 'You had 2 new matches',
    meaning: 'No stage had a new outcome, so there is nothing to judge yet.',
  },
  {
    name: 'only a first message',
    matches: [buildMatch({ reachedAt: [LAST_WEEK, NOW] })],
    headline: 'You kept things moving',
    meaning: 'No stage fell behind this week.',
  },
  {
    name: 'only an ending',
    matches: [
      buildMatch({ stage: 'opened', reachedAt: LAST_WEEK, endedAt: NOW }),
    ],
    headline: 'You updated your log',
    meaning:
      'Replied was under its estimated benchmark, but 0 of 1 could easily be luck.',
  },
  {
    name: 'a declined ask',
    matches: [
      buildMatch({ stage: 'asked_out', endedAt: NOW, endReason: 'declined' }),
    ],
    headline: 'You asked someone out',
    meaning:
      'Met up was under its estimated benchmark, but 0 of 1 could easily be luck. Keep asking.',
  },
  {
    name: 'a rise in replies',
    matches: [...buildUnanswered(1, LAST_WEEK), ...buildAnswered(1, NOW)],
    headline: 'Replied is looking up',
    meaning: 'No stage fell behind this week.',
  },
  {
    name: 'a shortfall that is significant on its own, but not over 28 days',
    matches: [
      ...buildReplyOutcomes({ observed: 8, eligible: 8, at: LAST_WEEK }),
      ...buildUnanswered(6, NOW),
    ],
    headline: 'You had 6 new matches',
    meaning:
      'Replied was low at 0 of 6. It isn’t a confirmed leak, but keep an eye on it.',
  },
  {
    name: 'a fall that stays at the benchmark',
    matches: [
      buildMatch({ stage: 'met_up', reachedAt: LAST_WEEK }),
      ...buildAnswered(1, NOW),
      ...buildUnanswered(1, NOW),
    ],
    headline: 'You had 2 new matches',
    meaning: 'Despite a dip, no stage was under its estimated benchmark.',
  },
  {
    name: 'only a timeout',
    matches: buildAnswered(1, LAST_WEEK),
    headline: 'No activity logged',
    meaning: 'The losses below are matches that went quiet.',
  },
  {
    name: 'a leak without a new outcome',
    matches: [...REPLIED_LEAK, buildMatch()],
    headline: 'Replied is still your leak',
    meaning:
      'Replied had no new outcome this week, so the leak rests on earlier weeks.',
  },
  {
    name: 'a leak whose stage reached its benchmark',
    matches: [...REPLIED_LEAK, ...buildAnswered(2, NOW)],
    headline: 'Replied is still your leak',
    meaning:
      'You heard back on 2 of 2 first messages this week. More weeks like that will clear the leak.',
  },
  {
    name: 'a leak whose stage did better, short of its benchmark',
    matches: [
      ...REPLIED_LEAK,
      ...buildAnswered(1, NOW),
      ...buildUnanswered(2, NOW),
    ],
    headline: 'Replied is still your leak',
    meaning: 'That is above your 28-day rate, so keep at it.',
  },
  {
    name: 'a leak and a date',
    matches: [...REPLIED_LEAK, buildMatch({ stage: 'met_up' })],
    headline: 'Replied is still your leak',
    meaning: 'You still went on a date.',
  },
  {
    name: 'a leak with more losses',
    matches: [...REPLIED_LEAK, ...buildUnanswered(2, NOW)],
    headline: 'Replied is still your leak',
    meaning:
      'You heard back on 0 of 2 first messages this week. That is the one stage to work on.',
  },
])('describes a week with $name', ({ matches, headline, meaning }) => {
  const sitrep = computeWeek(matches);

  expect(getSitrepHeadline(sitrep)).toBe(headline);
  expect(interpretSitrep(sitrep)).toContain(meaning);
});

test.each([
  [1, true],
  [4, false],
])(
  'after 0 of 4 and %i replies, the fixed leak is said to be under its benchmark: %s',
  (replyCount, expected) => {
    const matches = [
      ...buildUnanswered(4, LAST_WEEK),
      ...buildAnswered(replyCount, NOW),
    ];

    const { body } = describeFormerLeak(computeWeek(matches));

    expect(body.includes('still under the estimated benchmark')).toBe(expected);
  },
);

test('says that no date from four recent matches is normal', () => {
  const sitrep = computeWeek([
    buildMatch(),
    ...buildMatches(3, { reachedAt: LAST_WEEK, stage: 'opened' }),
  ]);

  expect(interpretSitrep(sitrep)).toContain(
    'about 19 matches make one date. So none from your 4 in four weeks is normal.',
  );
});

test.each([
  [
    'a recent date',
    [buildMatch(), buildMatch({ stage: 'met_up', reachedAt: LAST_WEEK })],
  ],
  ['19 recent matches', buildMatches(19)],
])('does not call it normal to have no date after %s', (_, matches) => {
  expect(interpretSitrep(computeWeek(matches))).not.toContain('normal');
});

test('a leak fixed by late conversions of old attempts gives the week’s counts', () => {
  const matches = buildMatches(4, { reachedAt: [shiftNow(-40), NOW] });

  expect(describeFormerLeak(computeWeek(matches)).body).toBe(
    'New outcomes fixed it. You wrote to 4 of 4 matches this week.',
  );
});
