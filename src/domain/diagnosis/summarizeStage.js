import { ALL_TIME, listStageResults } from '../funnel/funnel';
import { findLeakStage } from '../funnel/stageResult';
import { findRetestResult } from './diagnosis';
import { summarizeLeak } from './summarizeLeak';

/**
 * Returns the `result`, `windowDays` and `retestResult` of `stage` in `funnel`, as in
 * a `LeakSummary`, with the window that decides its verdict and that window's leak.
 */
export const summarizeStage = (stage, { funnel, diagnosis }) => {
  if (funnel.windowDays !== ALL_TIME && findRetestResult(diagnosis, stage)) {
    return {
      ...summarizeLeak(diagnosis),
      testedWindowDays: diagnosis.funnel.windowDays,
      leakStage: stage,
    };
  }
  return {
    result: funnel[stage],
    windowDays: funnel.windowDays,
    retestResult: null,
    testedWindowDays: funnel.windowDays,
    leakStage: findLeakStage(listStageResults(funnel)),
  };
};
