import { useNavigation } from '@react-navigation/native';
import { AppButton } from '../../../components/AppButton';
import { Caption } from '../../../components/AppText';
import { DoubleTapGuard } from '../../../components/DoubleTapGuard';
import { hasEventSince } from '../../../domain/matches/match';
import { findActiveMission } from '../../../domain/missions/missions';
import { selectMissionStage } from '../../../domain/sitreps/selectMissionStage';
import { useDiagnosis } from '../../../hooks/useDiagnosis';
import { useFocusedMatches } from '../../../hooks/useFocusedMatches';
import { useMissionStore, useNow } from '../../../store/storeHooks';
import { useNextTemplate } from '../../missions/hooks/useNextTemplate';
import { useStartMission } from '../../missions/hooks/useStartMission';

const OpenTabButton = ({ tabName, ...buttonProps }) => {
  const navigation = useNavigation();
  return (
    <AppButton
      onPress={() => navigation.popTo('Home', { screen: tabName })}
      {...buttonProps}
    />
  );
};

const StartMissionButton = ({ stage }) => {
  const template = useNextTemplate(stage);
  const startMission = useStartMission();
  return (
    <DoubleTapGuard gap="sm">
      <Caption isCentered>Up next: {template.title}</Caption>
      <AppButton
        label="Deploy the next mission"
        onPress={() => startMission(template)}
      />
    </DoubleTapGuard>
  );
};

/** The one next action, which follows from the sitrep's week and today's focus stage. */
export const NextActionButton = ({ sitrep }) => {
  const { focusStage } = useDiagnosis();
  const missions = useMissionStore(state => state.missions);
  const matches = useFocusedMatches();
  const now = useNow();

  if (
    !hasEventSince(matches, sitrep.week.start) &&
    sitrep.completedMissions.length === 0
  ) {
    return <OpenTabButton tabName="Log" label="Update your log" />;
  }
  const stage = selectMissionStage(sitrep, { focusStage, matches, now });
  if (stage === null) {
    return (
      <>
        <Caption isCentered>No mission needed this week.</Caption>
        <OpenTabButton tabName="HQ" label="Back to Mission HQ" />
      </>
    );
  }
  return findActiveMission(missions, stage) ? (
    <OpenTabButton tabName="HQ" label="Continue your mission" />
  ) : (
    <StartMissionButton stage={stage} />
  );
};
