import { useMemo, useState } from 'react';
import { Caption } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { computeGoalProgress } from '../../../domain/missions/missionGoal';
import { getDayNumber, isOverdue } from '../../../domain/missions/missions';
import { getMissionTemplate } from '../../../domain/missions/templates';
import { useFocusedMatches } from '../../../hooks/useFocusedMatches';
import { useNow } from '../../../store/storeHooks';
import { STAGE_LABELS } from '../../../text/stageText';
import { GoalBar } from './GoalBar';
import { MissionActions } from './MissionActions';
import { MissionHeader } from './MissionHeader';
import { MissionResult } from './MissionResult';
import { MissionSteps } from './MissionSteps';

const describeDay = (mission, now) => {
  const { durationDays } = getMissionTemplate(mission.templateId);
  const dayNumber = Math.min(getDayNumber(mission, now), durationDays);
  return isOverdue(mission, now)
    ? 'Time’s up'
    : `Day ${dayNumber} of ${durationDays}`;
};

export const ActiveMissionCard = ({ mission, focusStage }) => {
  const matches = useFocusedMatches();
  const now = useNow();
  const [isExpanded, setIsExpanded] = useState(false);
  const goalProgress = useMemo(
    () => computeGoalProgress(mission, matches),
    [mission, matches],
  );
  const isGoalReached = goalProgress?.isReached;

  return (
    <Card>
      <MissionHeader
        title={getMissionTemplate(mission.templateId).title}
        caption={describeDay(mission, now)}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {mission.stage !== focusStage && (
        <Caption>Aimed at {STAGE_LABELS[mission.stage]}</Caption>
      )}
      {goalProgress && <GoalBar goalProgress={goalProgress} />}
      <MissionSteps
        mission={mission}
        goalProgress={goalProgress}
        isExpanded={isExpanded}
      />
      {isGoalReached && (
        <>
          <Notice
            tone="success"
            icon="flag"
            title="Goal reached"
            body="You did your part. Complete the mission when you’re ready."
          />
          <MissionResult mission={mission} />
        </>
      )}
      {!isGoalReached && isOverdue(mission, now) && (
        <Notice
          tone="warning"
          icon="time-outline"
          title="Did you do it?"
          body="Complete it if you did. If not, keep going or abandon it."
        />
      )}
      <MissionActions mission={mission} />
    </Card>
  );
};
