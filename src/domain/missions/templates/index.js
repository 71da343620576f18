import { ASKED_OUT_TEMPLATES } from './askedOut';
import { MATCHED_TEMPLATES } from './matched';
import { MET_UP_TEMPLATES } from './metUp';
import { OPENED_TEMPLATES } from './opened';
import { REPLIED_TEMPLATES } from './replied';
import { SUSTAINED_TEMPLATES } from './sustained';

/**
 * Stored missions refer to a template's `id` and step indexes, so a released
 * template is never removed and its steps are never reordered. A stage's first
 * three templates are a new user's plan.
 *
 * @typedef {object} MissionTemplate
 * @property {string} id
 * @property {string} stage
 * @property {string} title
 * @property {string} summary
 * @property {number} durationDays
 * @property {boolean} needsLiveChat
 * @property {boolean} [isAboutPhotos]
 * @property {string[]} [endReasons] The end reasons that it addresses.
 * @property {import('../missionGoal').Goal} [goal]
 * @property {string[]} steps
 */

const TEMPLATES = Object.entries({
  matched: MATCHED_TEMPLATES,
  opened: OPENED_TEMPLATES,
  replied: REPLIED_TEMPLATES,
  sustained: SUSTAINED_TEMPLATES,
  asked_out: ASKED_OUT_TEMPLATES,
  met_up: MET_UP_TEMPLATES,
}).flatMap(([stage, templates]) =>
  templates.map(template => ({ ...template, stage })),
);

/** @returns {MissionTemplate[]} */
export const listMissionTemplates = stage =>
  TEMPLATES.filter(template => template.stage === stage);

/** @returns {MissionTemplate} */
export const getMissionTemplate = templateId =>
  TEMPLATES.find(template => template.id === templateId);
