import { buildMatch, buildMatches, buildScheduledMatch } from './builders';
import { shiftNow } from './time';

/** Builds matches that reached `stage` and ended there `daysAgo` days ago. */
export const buildEndedMatches = (matchCount, { daysAgo = 10, ...options }) =>
  buildMatches(matchCount, {
    reachedAt: shiftNow(-daysAgo),
    endedAt: shiftNow(-daysAgo),
    ...options,
  });

/** Four matches in a month, of which Potter is a sustained chat. */
export const buildSparseLog = () => [
  ...buildEndedMatches(2, { stage: 'opened' }),
  ...buildEndedMatches(1, { stage: 'replied' }),
  buildMatch({
    nickname: 'Potter',
    stage: 'sustained',
    reachedAt: shiftNow(-3),
  }),
];

/** 1 of 6 asked out, with Ana and Bea pending at that stage. */
export const buildLowAskRateLog = () => [
  buildMatch({ stage: 'asked_out', reachedAt: shiftNow(-2) }),
  ...buildEndedMatches(5, { stage: 'sustained', endReason: 'no_response' }),
  buildMatch({ nickname: 'Ana', stage: 'sustained' }),
  buildMatch({ nickname: 'Bea', stage: 'sustained' }),
];

/** Losses at `asked_out` that only the 90-day retest counts. */
export const buildOlderLosses = matchCount =>
  buildEndedMatches(matchCount, {
    stage: 'sustained',
    endReason: 'no_response',
    daysAgo: 50,
  });

/** 1 of 9 met up: 5 cancelled, 1 declined and 2 unspecified. 2 dates are scheduled, and 1 is withdrawn. */
export const buildMetUpLeakLog = () => [
  buildMatch({ stage: 'met_up', reachedAt: shiftNow(-12) }),
  ...buildEndedMatches(5, { stage: 'asked_out', endReason: 'cancelled' }),
  ...buildEndedMatches(1, { stage: 'asked_out', endReason: 'declined' }),
  ...buildEndedMatches(1, { stage: 'asked_out', endReason: 'withdrawn' }),
  ...buildEndedMatches(1, { stage: 'asked_out', nickname: 'Maya' }),
  buildMatch({ nickname: 'Lena', stage: 'asked_out', reachedAt: shiftNow(-9) }),
  buildScheduledMatch({ daysAhead: 3, nickname: 'Jess' }),
  buildScheduledMatch({ daysAhead: 10, nickname: 'Noor' }),
];

/** Three dates from ten Hinge matches, and none from eleven on Tinder. */
export const buildTwoAppLog = () => [
  ...buildMatches(3, { sourceApp: 'Hinge', stage: 'met_up' }),
  ...buildEndedMatches(2, { sourceApp: 'Hinge', stage: 'sustained' }),
  ...buildEndedMatches(5, { sourceApp: 'Hinge', stage: 'opened' }),
  ...buildEndedMatches(1, { sourceApp: 'Tinder', stage: 'sustained' }),
  ...buildEndedMatches(3, { sourceApp: 'Tinder', stage: 'replied' }),
  ...buildEndedMatches(7, { sourceApp: 'Tinder', stage: 'opened' }),
];
