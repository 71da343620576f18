import { computeDateGain } from './computeDateGain';

/**
 * What the screens say of a leak.
 *
 * @typedef {object} LeakSummary
 * @property {import('../funnel/stageResult').StageResult} result The counts to lead with.
 * @property {number} windowDays The window of `result`.
 * @property {import('../funnel/stageResult').StageResult | null} retestResult
 *   The 90-day counts, when they keep the leak open and `result` does not.
 * @property {boolean} isRecovering The retest named the leak, and it has a recent conversion.
 * @property {number} dateGain
 */

/**
 * A conversion can move a leak from the 28-day test to the 90-day retest, whose
 * rate, p-value and date gain can all be worse. So the summary leads with the
 * recent counts, and their date gain caps that of a recovering leak.
 *
 * @returns {LeakSummary}
 */
export const summarizeLeak = ({
  leakStage,
  funnel,
  recentFunnel,
  dateGain,
}) => {
  const recentResult = recentFunnel[leakStage];
  const leadFunnel = recentResult.eligible > 0 ? recentFunnel : funnel;
  const retestResult = leadFunnel === funnel ? null : funnel[leakStage];
  const isRecovering = retestResult !== null && recentResult.observed > 0;
  return {
    result: leadFunnel[leakStage],
    windowDays: leadFunnel.windowDays,
    retestResult,
    isRecovering,
    dateGain: isRecovering
      ? Math.min(dateGain, computeDateGain(recentFunnel, leakStage))
      : dateGain,
  };
};
