import { randomUUID } from 'node:crypto';
import { getEndOfDay } from '../../src/domain/calendar/time';
import { createEvent } from '../../src/domain/matches/matchTransitions';
import { listMissionTemplates } from '../../src/domain/missions/templates';
import { activateMission } from '../../src/domain/missions/missions';
import { STAGES } from '../../src/domain/matches/stages';
import { NOW, shiftNow } from './time';

export const createId = () => randomUUID();

/**
 * `reachedAt` is one time for every stage up to `stage`, or an array with a time
 * per stage. Each of `extensions` is `{ at, scheduledFor?, stage? }`, by default at the last stage.
 */
export const buildMatch = ({
  stage = 'matched',
  reachedAt = NOW,
  extensions = [],
  endedAt,
  endReason = null,
  ...details
} = {}) => {
  const times = Array.isArray(reachedAt)
    ? reachedAt
    : Array(STAGES.indexOf(stage) + 1).fill(reachedAt);
  const lastStage = STAGES[times.length - 1];
  const events = [
    ...times.map((at, index) => ({
      type: 'reached',
      stage: STAGES[index],
      at,
    })),
    ...extensions.map(extension => ({ type: 'extended', ...extension })),
    ...(endedAt ? [{ type: 'ended', at: endedAt, endReason }] : []),
  ]
    .map(fields => createEvent({ stage: lastStage, ...fields }, createId))
    .sort((a, b) => STAGES.indexOf(a.stage) - STAGES.indexOf(b.stage));
  const id = createId();
  return {
    id,
    nickname: `Match ${id.slice(0, 8)}`,
    sourceApp: null,
    isInbound: false,
    events,
    ...details,
  };
};

export const buildMatches = (matchCount, options) =>
  Array.from({ length: matchCount }, () => buildMatch(options));

/** A match that was asked out five days ago, with a date `daysAhead` days from `NOW`. */
export const buildScheduledMatch = ({ daysAhead, ...options }) =>
  buildMatch({
    stage: 'asked_out',
    reachedAt: shiftNow(-5),
    extensions: [
      { at: shiftNow(-5), scheduledFor: getEndOfDay(NOW, daysAhead) },
    ],
    ...options,
  });

export const buildNamedMatches = (nicknames, options) =>
  nicknames.map(nickname => buildMatch({ nickname, ...options }));

/** Three sustained matches that timed out: 0 of 3 asked out, p = 0.064. */
export const buildAskedOutLeak = () =>
  buildMatches(3, { stage: 'sustained', reachedAt: shiftNow(-8) });

/** `observed` matches reach `finalStage` at `at`, and the rest of `eligible` end unanswered. */
export const buildReplyOutcomes = ({
  observed,
  eligible,
  at,
  finalStage = 'met_up',
}) => [
  ...buildMatches(observed, {
    stage: finalStage,
    reachedAt: at,
    endedAt: finalStage === 'met_up' ? undefined : at,
  }),
  ...buildMatches(eligible - observed, {
    stage: 'opened',
    reachedAt: at,
    endedAt: at,
  }),
];

export const buildMission = ({
  stage,
  templateIndex = 0,
  startedAt = NOW,
  status = 'active',
}) => ({
  ...activateMission(listMissionTemplates(stage)[templateIndex], {
    missions: [],
    now: startedAt,
    isPro: true,
    createId,
  }),
  status,
  finishedAt: status === 'active' ? null : startedAt,
});

/** Three finished missions, which fill the free quota of the week of `startedAt`. */
export const buildSpentQuota = (startedAt = NOW) =>
  ['opened', 'replied', 'sustained'].map(stage =>
    buildMission({ stage, startedAt, status: 'completed' }),
  );
