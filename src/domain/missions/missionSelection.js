import { getMissionTemplate, listMissionTemplates } from './templates';

const PLAN_LENGTH = 3;

/** Templates that never ran come first, in catalogue order. */
const listLeastRecentlyRun = (stage, missions) => {
  const getLastStartedAt = template =>
    Math.max(
      0,
      ...missions
        .filter(mission => mission.templateId === template.id)
        .map(mission => mission.startedAt ?? 0),
    );
  return [...listMissionTemplates(stage)].sort(
    (a, b) => getLastStartedAt(a) - getLastStartedAt(b),
  );
};

export const selectPlanTemplates = (focusStage, missions) =>
  listLeastRecentlyRun(focusStage, missions).slice(0, PLAN_LENGTH);

/** Returns the plan's next template while it aims at `focusStage`, else the one run least recently. */
export const selectNextTemplate = (focusStage, missions) => {
  const planned = missions.find(
    ({ status, stage }) => status === 'planned' && stage === focusStage,
  );
  return planned
    ? getMissionTemplate(planned.templateId)
    : listLeastRecentlyRun(focusStage, missions)[0];
};
