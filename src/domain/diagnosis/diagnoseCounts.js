import { ESTIMATE_WINDOW_DAYS } from '../estimate/estimate';
import { listStageResults } from '../funnel/funnel';
import { evaluateStage, findLeakStage } from '../funnel/stageResult';
import { STAGES, mapRatedStages } from '../matches/stages';
import { buildDiagnosis } from './diagnosis';

export const diagnoseCounts = counts => {
  const evaluateCounts = stage => {
    const index = STAGES.indexOf(stage);
    return evaluateStage(stage, {
      observed: counts[index],
      eligible: counts[index - 1],
    });
  };
  const funnel = {
    windowDays: ESTIMATE_WINDOW_DAYS,
    matchedCount: counts[0],
    ...mapRatedStages(evaluateCounts),
  };
  const leakStage = findLeakStage(listStageResults(funnel));
  return buildDiagnosis({ source: 'estimate', funnel, leakStage });
};
