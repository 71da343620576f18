import { getMissionTemplate, listMissionTemplates } from './templates';

const PLAN_LENGTH = 3;

/** Once every template has run, the choice is among this many of the least recent. */
const REPEAT_CANDIDATE_COUNT = 3;

/** Returns 0 for a template that never ran. */
const getLastStartedAt = (template, missions) =>
  Math.max(
    0,
    ...missions
      .filter(mission => mission.templateId === template.id)
      .map(mission => mission.startedAt ?? 0),
  );

/** Templates that never ran come first, in catalogue order. */
const listLeastRecentlyRun = (stage, missions) =>
  listMissionTemplates(stage).sort(
    (a, b) => getLastStartedAt(a, missions) - getLastStartedAt(b, missions),
  );

export const selectPlanTemplates = (focusStage, missions) =>
  listLeastRecentlyRun(focusStage, missions).slice(0, PLAN_LENGTH);

const listCandidates = (stage, missions) => {
  const templates = listLeastRecentlyRun(stage, missions);
  const unusedTemplates = templates.filter(
    template => getLastStartedAt(template, missions) === 0,
  );
  return unusedTemplates.length > 0
    ? unusedTemplates
    : templates.slice(0, REPEAT_CANDIDATE_COUNT);
};

/** Filters by `isPreferred`, unless that would leave no template. */
const applyPreference = (templates, isPreferred) =>
  templates.some(isPreferred) ? templates.filter(isPreferred) : templates;

/**
 * Returns the plan's next template for `stage`, else the candidate that best fits `context`.
 *
 * @param {import('./buildSelectionContext').SelectionContext} context
 */
export const selectNextTemplate = (stage, missions, context) => {
  const planned = missions.find(
    mission => mission.status === 'planned' && mission.stage === stage,
  );
  if (planned) {
    return getMissionTemplate(planned.templateId);
  }
  // In order of priority.
  const preferences = [
    template => context.hasLiveChat || !template.needsLiveChat,
    template => template.endReasons?.includes(context.endReason),
    template => template.needsLiveChat,
    template => !(context.hasRecentDate && template.isAboutPhotos),
  ];
  return preferences.reduce(
    applyPreference,
    listCandidates(stage, missions),
  )[0];
};
