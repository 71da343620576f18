import { getConfirmedLeakStage } from '../../../domain/diagnosis';
import { getStageReached } from '../../../domain/match';
import { getNextStage } from '../../../domain/stages';
import { useDiagnosis } from '../../../hooks/useDiagnosis';
import { CoachLink } from './CoachLink';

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
