import { RETEST_WINDOW_DAYS } from '../diagnosis/retest';
import { makesAttempt } from '../funnel/attempts';
import { countDates } from '../funnel/countDates';
import {
  countEndReasons,
  findCommonestEndReason,
  listLostMatches,
} from '../funnel/countEndReasons';
import { RECENT_WINDOW_DAYS, listUpdatedMatches } from '../funnel/funnel';
import { isActionable } from '../match-lists/listActionableMatches';
import { getStageReached } from '../matches/match';
import { getMatchStatus } from '../matches/matchStatus';
import { getNextStage } from '../matches/stages';

/**
 * What the log says about one stage, for the choice of its next mission.
 *
 * @typedef {object} SelectionContext
 * @property {boolean} hasLiveChat
 * @property {string | null} endReason The commonest over 28 days, else over 90.
 * @property {boolean} hasRecentDate
 */

const isLive = (match, now) =>
  getMatchStatus(match, now) === 'pending' || isActionable(match, now);

/** A `replied` mission is about first messages, so a match that awaits one counts too. */
export const hasLiveChat = (matches, { stage, now }) =>
  matches.some(
    match =>
      getNextStage(getStageReached(match)) === stage &&
      makesAttempt(match, stage) &&
      isLive(match, now),
  ) ||
  (stage === 'replied' && hasLiveChat(matches, { stage: 'opened', now }));

/** @returns {SelectionContext} */
export const buildSelectionContext = (allMatches, { stage, now }) => {
  const matches = listUpdatedMatches(allMatches, {
    now,
    windowDays: RETEST_WINDOW_DAYS,
  });
  const findEndReason = windowDays =>
    findCommonestEndReason(
      countEndReasons(listLostMatches(matches, { stage, now, windowDays })),
    );
  return {
    hasLiveChat: hasLiveChat(matches, { stage, now }),
    endReason:
      findEndReason(RECENT_WINDOW_DAYS) ?? findEndReason(RETEST_WINDOW_DAYS),
    hasRecentDate: countDates(matches, now).recent > 0,
  };
};
