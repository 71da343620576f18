import { listEndReasons } from './endReasons';
import { getStageReached, isEnded } from './match';
import { canExtend, canScheduleDate } from './matchTransitions';
import { STAGES, isAtOrAfter } from './stages';

/** Lists the outcomes that one action can record for a match that has not reached `met_up`. */
export const listOutcomes = match => {
  const endReasons = listEndReasons(match);
  const endings = endReasons.map(endReason => ({ type: 'ended', endReason }));
  if (isEnded(match)) {
    return endings;
  }
  const laterStages = STAGES.filter(
    stage => !isAtOrAfter(getStageReached(match), stage),
  );
  return [
    ...laterStages.map(stage => ({ type: 'reached', stage })),
    canScheduleDate(match) && { type: 'scheduled' },
    canExtend(match) && { type: 'extended' },
    ...endings,
    // Without `no_response`, no reason describes an ordinary loss.
    !endReasons.includes('no_response') && { type: 'ended' },
  ].filter(Boolean);
};
