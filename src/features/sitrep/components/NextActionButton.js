import { useNavigation } from '@react-navigation/native';
import { AppButton } from '../../../components/AppButton';
import { Caption } from '../../../components/AppText';
import { hasEventSince } from '../../../domain/matches/match';
import { findActiveMission } from '../../../domain/missions/missions';
import { parseWeekKey } from '../../../domain/calendar/weeks';
import { useDiagnosis } from '../../../hooks/useDiagnosis';
import { useFocusedMatches } from '../../../hooks/useFocusedMatches';
import { useMissionStore } from '../../../store/storeHooks';
import { useNextTemplate } from '../../missions/hooks/useNextTemplate';
import { useStartMission } from '../../missions/hooks/useStartMission';

/** The sitrep's one next action, which follows today's focus stage. */
export const NextActionButton = ({ sitrep }) => {
  const navigation = useNavigation();
  const { focusStage } = useDiagnosis();
  const missions = useMissionStore(state => state.missions);
  const startMission = useStartMission();
  const template = useNextTemplate(focusStage);
  const matches = useFocusedMatches();

  if (!hasEventSince(matches, parseWeekKey(sitrep.weekKey).start)) {
    return (
      <AppButton
        label="Update your log"
        onPress={() => navigation.popTo('Home', { screen: 'Log' })}
      />
    );
  }
  if (findActiveMission(missions, focusStage)) {
    return (
      <AppButton
        label="Continue your mission"
        onPress={() => navigation.popTo('Home', { screen: 'HQ' })}
      />
    );
  }
  return (
    <>
      <Caption isCentered>Up next: {template.title}</Caption>
      <AppButton
        label="Deploy the next mission"
        onPress={() => startMission(template)}
      />
    </>
  );
};
