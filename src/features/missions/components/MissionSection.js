import { useNavigation } from '@react-navigation/native';
import { AppButton } from '../../../components/AppButton';
import { Heading } from '../../../components/AppText';
import { DoubleTapGuard } from '../../../components/DoubleTapGuard';
import { SplitRow } from '../../../components/Layout';
import { findActiveMission, isActive } from '../../../domain/missions/missions';
import { useMissionStore } from '../../../store/storeHooks';
import { STAGE_LABELS } from '../../../text/stageText';
import { useNextTemplate } from '../hooks/useNextTemplate';
import { useRemainingQuota } from '../hooks/useRemainingQuota';
import { useStartMission } from '../hooks/useStartMission';
import { ActiveMissionCard } from './ActiveMissionCard';
import { QuotaTag } from './QuotaTag';
import { TemplateCard } from './TemplateCard';

export const MissionSection = ({ focusStage }) => {
  const navigation = useNavigation();
  const missions = useMissionStore(state => state.missions);
  const remainingCount = useRemainingQuota();
  const startMission = useStartMission();
  const activeMissions = missions
    .filter(isActive)
    .sort((a, b) => b.startedAt - a.startedAt);
  const nextTemplate = useNextTemplate(focusStage);

  const openLibrary = () =>
    navigation.navigate('MissionLibrary', { focusStage });

  const offerOtherStages = () =>
    remainingCount === 0
      ? navigation.navigate('Paywall', { reason: 'quota' })
      : openLibrary();

  return (
    <DoubleTapGuard gap="md" contentKey={activeMissions.length}>
      <SplitRow>
        <Heading>
          {activeMissions.length > 1 ? 'Your missions' : 'Your mission'}
        </Heading>
        <QuotaTag />
      </SplitRow>
      {activeMissions.map(mission => (
        <ActiveMissionCard key={mission.id} mission={mission} />
      ))}
      {findActiveMission(missions, focusStage) ? (
        <AppButton
          label="Deploy another mission"
          icon="add"
          variant="tinted"
          isCompact
          onPress={offerOtherStages}
        />
      ) : (
        <>
          <TemplateCard
            template={nextTemplate}
            overline={`Up next · ${STAGE_LABELS[focusStage]}`}
          >
            <AppButton
              label="Deploy mission"
              isCompact
              onPress={() => startMission(nextTemplate)}
            />
          </TemplateCard>
          <AppButton
            label="Browse other missions"
            variant="tinted"
            isCompact
            onPress={openLibrary}
          />
        </>
      )}
    </DoubleTapGuard>
  );
};
