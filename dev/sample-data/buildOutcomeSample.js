import { convertDaysAgo } from '../../src/domain/calendar/time';
import { applyOutcome } from '../../src/domain/matches/applyOutcome';
import { createMatch } from '../../src/domain/matches/matchTransitions';

/** Each row is `[nickname, stage, daysAgo, outcome]`. The outcome is recorded a day after the stage, and none in the last 3 days. */
const ROWS = [
  ['Priya', 'met_up', 24],
  ['Architect', 'matched', 22, { type: 'ended', endReason: 'spam' }],
  ['Zoë', 'met_up', 20],
  ['Surfer', 'replied', 19, { type: 'ended', endReason: 'withdrawn' }],
  ['Baker', 'asked_out', 18, { type: 'ended', endReason: 'cancelled' }],
  ['Ana', 'asked_out', 15, { type: 'ended', endReason: 'declined' }],
  ['Kit', 'opened', 14, { type: 'ended', endReason: 'no_response' }],
  ['Marathon', 'matched', 13, { type: 'ended' }],
  ['Two cats', 'sustained', 12],
  ['Book club', 'matched', 11],
  ['Violinist', 'matched', 11],
  ['Lena', 'opened', 10],
  ['Red bike', 'matched', 9],
  ['Sky', 'matched', 9],
  ['Jess', 'asked_out', 8],
  ['Ines', 'asked_out', 7, { type: 'scheduled', daysAhead: 5 }],
  ['Tess', 'replied', 6, { type: 'extended' }],
  ['Jo', 'asked_out', 5, { type: 'scheduled', daysAhead: 7 }],
  ['Noor', 'opened', 4],
  ['Maya', 'asked_out', 4],
  ['Potter', 'sustained', 3],
  ['Climber', 'matched', 3],
];

/** Returns a log with every section, extension and end reason, and an `opened` leak that a batch update can clear. */
export const buildOutcomeSample = ({ now, createId }) =>
  ROWS.map(([nickname, stage, daysAgo, outcome]) => {
    const match = createMatch(
      { nickname, stage, matchedDaysAgo: daysAgo, isInbound: false },
      { now, createId },
    );
    return outcome
      ? applyOutcome(match, outcome, {
          now: convertDaysAgo(daysAgo - 1, now),
          createId,
        })
      : match;
  });
