import { useNavigation } from '@react-navigation/native';
import { AppButton } from '../../../components/AppButton';
import { DoubleTapGuard } from '../../../components/DoubleTapGuard';
import { findActiveMission } from '../../../domain/missions/missions';
import { useMissionStore } from '../../../store/storeHooks';
import { useNextTemplate } from '../../missions/hooks/useNextTemplate';
import { useStartMission } from '../../missions/hooks/useStartMission';

/** Starts the next mission of `stage`, or opens its active one. */
export const StageMissionButton = ({ stage }) => {
  const navigation = useNavigation();
  const activeMission = useMissionStore(state =>
    findActiveMission(state.missions, stage),
  );
  const template = useNextTemplate(stage);
  const startMission = useStartMission();
  return (
    <DoubleTapGuard>
      {activeMission ? (
        <AppButton
          label="Open your mission for this stage"
          variant="tinted"
          onPress={() => navigation.popTo('Home', { screen: 'HQ' })}
        />
      ) : (
        <AppButton
          label={`Deploy: ${template.title}`}
          onPress={() => startMission(template)}
        />
      )}
    </DoubleTapGuard>
  );
};
