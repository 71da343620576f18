import { findStageDelta } from '../../domain/sitreps/stageDeltas';
import { STAGE_LABELS, describeCounts } from '../../text/stageText';

const describeEvidence = (recentResult, stageDeltas) => {
  const { stage, observed, expectedLoss } = recentResult;
  // The week's conversions can all be of attempts that started before the 28 days.
  if (observed === 0) {
    const { current } = findStageDelta(stageDeltas, stage);
    return `${describeCounts({ stage, ...current })} this week.`;
  }
  const counts = `${describeCounts(recentResult)} over 4 weeks.`;
  return expectedLoss > 0
    ? `${counts} That is still under the estimated benchmark, so keep at it.`
    : counts;
};

/** Returns the props of a `Notice`. Its tone stays neutral while another leak is open. */
export const describeFormerLeak = ({ formerLeak, leak, stageDeltas }) => {
  const { stage, resolution, recentResult } = formerLeak;
  const label = STAGE_LABELS[stage];
  if (resolution === 'overtaken') {
    return {
      title: `${label} still leaks`,
      body: `${
        STAGE_LABELS[leak.stage]
      } has overtaken it, so that comes first.`,
      icon: 'swap-vertical',
      tone: 'warning',
    };
  }
  if (resolution === 'expired') {
    return {
      title: `Your ${label} leak aged out`,
      body: 'Older losses stopped counting, and too few are left to confirm it. That doesn’t mean it is fixed.',
      icon: 'time-outline',
      tone: 'neutral',
    };
  }
  return {
    title: `${label} is no longer your leak`,
    body: `New outcomes fixed it. ${describeEvidence(
      recentResult,
      stageDeltas,
    )}`,
    icon: 'checkmark-circle-outline',
    tone: leak ? 'neutral' : 'success',
  };
};
