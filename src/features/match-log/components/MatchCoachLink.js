import { getConfirmedLeakStage } from '../../../domain/diagnosis/diagnosis';
import { getStageReached } from '../../../domain/matches/match';
import { getNextStage } from '../../../domain/matches/stages';
import { useDiagnosis } from '../../../hooks/useDiagnosis';
import { CoachLink } from '../../../components/CoachLink';

export const MatchCoachLink = ({ match }) => {
  const leakStage = getConfirmedLeakStage(useDiagnosis());
  const nextStage = getNextStage(getStageReached(match));
  const isAtLeak = leakStage !== null && nextStage === leakStage;
  return (
    <CoachLink
      title={
        isAtLeak ? 'The next step is your leak' : 'Not sure what comes next?'
      }
      params={{ matchId: match.id, nextStage }}
    />
  );
};
