import { CoachLink } from '../../../components/CoachLink';
import { getConfirmedLeakStage } from '../../../domain/diagnosis/diagnosis';
import { getStageReached, isEnded } from '../../../domain/matches/match';
import { getNextStage } from '../../../domain/matches/stages';
import { useDiagnosis } from '../../../hooks/useDiagnosis';

const getTitle = (match, leakStage) => {
  if (isEnded(match)) {
    return 'Anything to learn from it?';
  }
  return leakStage && getNextStage(getStageReached(match)) === leakStage
    ? 'The next step is your leak'
    : 'Not sure what comes next?';
};

export const MatchCoachLink = ({ match }) => (
  <CoachLink
    title={getTitle(match, getConfirmedLeakStage(useDiagnosis()))}
    params={{ matchId: match.id }}
  />
);
