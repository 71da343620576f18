import { listStageResults } from './funnel';

/**
 * Returns `{ entryShare, exitShare }` under each stage: the product of the rates
 * before it, and with it. Counts could widen, because a window's later stages
 * also hold older matches.
 *
 * A stage without a rate does not narrow, unless no later stage has one either:
 * those follow their benchmarks, so that an empty log still has a funnel's shape.
 */
export const computeFunnelShape = funnel => {
  const results = listStageResults(funnel);
  const lastRateIndex = results.findLastIndex(({ rate }) => rate !== null);
  const shape = { matched: { entryShare: 1, exitShare: 1 } };
  let entryShare = 1;
  results.forEach(({ stage, rate, benchmarkRate }, index) => {
    const fallbackRate = index > lastRateIndex ? benchmarkRate : 1;
    const exitShare = entryShare * (rate ?? fallbackRate);
    shape[stage] = { entryShare, exitShare };
    entryShare = exitShare;
  });
  return shape;
};
