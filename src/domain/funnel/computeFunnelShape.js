import { RATED_STAGES } from '../matches/stages';

/**
 * Returns `{ entryShare, exitShare }` under each stage: the product of the rates
 * before it, and with it. A stage without a rate does not narrow. Counts would
 * not do, because a window's later stages also hold older matches.
 */
export const computeFunnelShape = funnel => {
  const shape = { matched: { entryShare: 1, exitShare: 1 } };
  let entryShare = 1;
  for (const stage of RATED_STAGES) {
    const exitShare = entryShare * (funnel[stage].rate ?? 1);
    shape[stage] = { entryShare, exitShare };
    entryShare = exitShare;
  }
  return shape;
};
