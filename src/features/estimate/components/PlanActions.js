import { useNavigation } from '@react-navigation/native';
import { AppButton } from '../../../components/AppButton';
import { Caption } from '../../../components/AppText';
import {
  FREE_WEEKLY_QUOTA,
  countRemainingQuota,
  findActiveMission,
} from '../../../domain/missions/missions';
import { getMissionTemplate } from '../../../domain/missions/templates';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useIsPro } from '../../../hooks/useIsPro';
import {
  useEstimateStore,
  useMissionStore,
  useNow,
  useSnackbarStore,
} from '../../../store/storeHooks';
import { resetToTab } from '../resetToTab';

/** The Plan's footer. When `missions` keep the first template from starting, it says so before the tap. */
export const PlanActions = ({ counts, templates, missions }) => {
  const navigation = useNavigation();
  const savePlan = useEstimateStore(state => state.savePlan);
  const startMission = useMissionStore(state => state.startMission);
  const showError = useSnackbarStore(state => state.showError);
  const [firstTemplate] = templates;
  const activeMission = findActiveMission(missions, firstTemplate.stage);
  const hasQuota =
    countRemainingQuota(missions, { now: useNow(), isPro: useIsPro() }) > 0;

  const { runAction: saveAndRun } = useAsyncAction(async nextAction => {
    await savePlan({ counts, templates });
    await nextAction();
  }, showError);

  const openHq = () => resetToTab(navigation, 'HQ');

  const openPaywall = () => navigation.navigate('Paywall', { reason: 'quota' });

  const startFirstMission = () => startMission(firstTemplate).then(openHq);

  if (activeMission) {
    const { title } = getMissionTemplate(activeMission.templateId);
    return (
      <>
        <Caption color="text" isCentered>
          “{title}” is already running for this stage. Mission 1 comes after it.
        </Caption>
        <AppButton label="Save the plan" onPress={() => saveAndRun(openHq)} />
      </>
    );
  }
  return (
    <>
      {!hasQuota && (
        <Caption color="text" isCentered>
          You’ve used this week’s {FREE_WEEKLY_QUOTA} free missions. Starting
          now needs Pro.
        </Caption>
      )}
      <AppButton
        label="Start mission 1"
        icon={hasQuota ? undefined : 'lock-closed'}
        hasCooldown
        onPress={() => saveAndRun(hasQuota ? startFirstMission : openPaywall)}
      />
      {!hasQuota && (
        <AppButton
          label="Save it for Monday"
          variant="text"
          onPress={() => saveAndRun(openHq)}
        />
      )}
    </>
  );
};
