import { Caption } from '../../../components/AppText';
import { getStageReached, isClosed } from '../../../domain/matches/match';
import { getNextStage } from '../../../domain/matches/stages';
import { STAGE_LABELS, getStageDefinition } from '../../../text/stageText';

/** Renders nothing for a closed match. */
export const NextStageDefinition = ({ match }) => {
  if (isClosed(match)) {
    return null;
  }
  const stage = getNextStage(getStageReached(match));
  return (
    <Caption isCentered>
      {STAGE_LABELS[stage]}: {getStageDefinition(stage, match)}
    </Caption>
  );
};
