import { getConfirmedLeakStage } from '../diagnosis/diagnosis';
import { getCurrentDiagnosis } from '../diagnosis/getCurrentDiagnosis';
import { countEndReasons, listLostMatches } from '../funnel/countEndReasons';
import { hasFunnelData, listStageResults } from '../funnel/funnel';

/** Returns the current diagnosis as numbers and enums only. Every count covers the same window. */
export const buildFunnelSummary = ({ matches, estimate, now }) => {
  const diagnosis = getCurrentDiagnosis({ matches, estimate, now });
  const { source, leakStage, funnel } = diagnosis;
  const { windowDays, matchedCount } = funnel;
  const summary = {
    source: hasFunnelData(funnel) ? source : 'none',
    windowDays,
    matchedCount,
    leakStage,
    stages: listStageResults(funnel).map(
      ({ stage, observed, eligible, benchmarkRate }) => ({
        stage,
        observed,
        eligible,
        benchmarkRate,
      }),
    ),
  };
  if (!getConfirmedLeakStage(diagnosis)) {
    return summary;
  }
  const lostMatches = listLostMatches(matches, {
    stage: leakStage,
    now,
    windowDays,
  });
  return { ...summary, endReasonCounts: countEndReasons(lostMatches) };
};

/** Returns undefined without a leak. */
export const findLeakCounts = ({ stages, leakStage }) =>
  stages.find(({ stage }) => stage === leakStage);
