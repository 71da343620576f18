import { addDays } from 'date-fns/addDays';
import { AppError } from '../common/AppError';
import { DAY_MS } from '../calendar/time';
import { getWeekKey } from '../calendar/weeks';

/**
 * @typedef {object} Mission
 * @property {string} id
 * @property {string} templateId
 * @property {string} stage
 * @property {'planned' | 'active' | 'completed' | 'abandoned'} status
 * @property {number[]} checkedStepIndexes
 * @property {string | null} weekKey The week whose quota it spent.
 * @property {number | null} startedAt
 * @property {number | null} endsAt
 * @property {number | null} finishedAt When it was completed or abandoned.
 */

export const FREE_WEEKLY_QUOTA = 3;

export const isActive = mission => mission.status === 'active';

export const findActiveMission = (missions, stage) =>
  missions.find(mission => isActive(mission) && mission.stage === stage);

const assertStageAvailable = (missions, stage) => {
  if (findActiveMission(missions, stage)) {
    throw new AppError(
      'stage_has_mission',
      `stage=${stage} already has an active mission`,
    );
  }
};

/** Newest first. */
export const listFinishedMissions = missions =>
  missions
    .filter(mission => mission.finishedAt !== null)
    .sort((a, b) => b.finishedAt - a.finishedAt);

/** Returns the mission finished last, unless another has started since. */
export const findJustFinishedMission = missions => {
  const [latest] = listFinishedMissions(missions);
  const hasSuccessor = missions.some(
    mission => isActive(mission) && mission.startedAt >= latest?.finishedAt,
  );
  return hasSuccessor ? undefined : latest;
};

export const countRemainingQuota = (missions, { now, isPro }) => {
  if (isPro) {
    return Infinity;
  }
  const weekKey = getWeekKey(now);
  const started = missions.filter(mission => mission.weekKey === weekKey);
  return Math.max(0, FREE_WEEKLY_QUOTA - started.length);
};

export const createPlannedMission = (template, id) => ({
  id,
  templateId: template.id,
  stage: template.stage,
  status: 'planned',
  checkedStepIndexes: [],
  weekKey: null,
  startedAt: null,
  endsAt: null,
  finishedAt: null,
});

/**
 * Returns the active mission for `template`, which reuses its planned mission
 * if there is one. Throws `quota_exceeded` or `stage_has_mission`.
 */
export const activateMission = (
  template,
  { missions, now, isPro, createId },
) => {
  if (countRemainingQuota(missions, { now, isPro }) === 0) {
    throw new AppError(
      'quota_exceeded',
      `${FREE_WEEKLY_QUOTA} missions already started in weekKey=${getWeekKey(
        now,
      )}`,
    );
  }
  assertStageAvailable(missions, template.stage);
  const planned = missions.find(
    ({ status, templateId }) =>
      status === 'planned' && templateId === template.id,
  );
  return {
    ...(planned ?? createPlannedMission(template, createId())),
    status: 'active',
    weekKey: getWeekKey(now),
    startedAt: now,
    endsAt: addDays(now, template.durationDays).getTime(),
  };
};

/** Reverses finishing a mission, at no cost in quota. Throws `stage_has_mission`. */
export const reactivateMission = (mission, missions) => {
  assertStageAvailable(missions, mission.stage);
  return { ...mission, status: 'active', finishedAt: null };
};

export const applyStepToggle = (mission, stepIndex) => ({
  ...mission,
  checkedStepIndexes: mission.checkedStepIndexes.includes(stepIndex)
    ? mission.checkedStepIndexes.filter(index => index !== stepIndex)
    : [...mission.checkedStepIndexes, stepIndex],
});

/** A start over a day after `now` was written under a wrong clock, and that mission would otherwise not end. */
export const isOverdue = ({ startedAt, endsAt }, now) =>
  now >= endsAt || startedAt > now + DAY_MS;

/** Counts 24-hour days from 1. */
export const getDayNumber = (mission, now) =>
  Math.max(0, Math.floor((now - mission.startedAt) / DAY_MS)) + 1;
