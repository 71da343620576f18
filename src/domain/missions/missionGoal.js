import { countPeriods } from '../funnel/countPeriods';
import { getMissionTemplate } from './templates';

/**
 * @typedef {object} Goal
 * @property {'opened' | 'asked_out'} stage A stage that needs no answer from the match.
 * @property {number} targetCount
 * @property {number} [stepIndex] The template's step that the first logged one checks.
 *
 * @typedef {Goal & { loggedCount: number, isReached: boolean }} GoalProgress
 */

/**
 * Counts the user's own steps to the goal's stage since `mission` started.
 *
 * @returns {GoalProgress | null} Null for a template without a goal.
 */
export const computeGoalProgress = ({ templateId, startedAt }, matches) => {
  const { goal } = getMissionTemplate(templateId);
  if (!goal) {
    return null;
  }
  // Conversions do not depend on the clock, so any `now` in the period will do.
  const [{ outcomeCounts }] = countPeriods(matches, {
    periods: [{ start: startedAt, end: Infinity }],
    now: startedAt,
  });
  const loggedCount = outcomeCounts[goal.stage].observed;
  return { ...goal, loggedCount, isReached: loggedCount >= goal.targetCount };
};

/** Lists a mission's steps. One with `isLogged` is checked by the log, not by the user. */
export const listMissionSteps = (mission, goalProgress) =>
  getMissionTemplate(mission.templateId).steps.map((text, index) => {
    const isLogged =
      goalProgress?.stepIndex === index && goalProgress.loggedCount > 0;
    const isChecked = isLogged || mission.checkedStepIndexes.includes(index);
    return { index, text, isChecked, isLogged };
  });
