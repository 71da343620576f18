import { useNavigation } from '@react-navigation/native';
import { Heading } from '../../../components/AppText';
import { DoubleTapGuard } from '../../../components/DoubleTapGuard';
import { SplitRow } from '../../../components/Layout';
import { TextLink } from '../../../components/TextLink';
import {
  findActiveMission,
  findJustFinishedMission,
  isActive,
  listFinishedMissions,
} from '../../../domain/missions/missions';
import { useMissionStore } from '../../../store/storeHooks';
import { useRemainingQuota } from '../hooks/useRemainingQuota';
import { ActiveMissionCard } from './ActiveMissionCard';
import { FinishedMissionCard } from './FinishedMissionCard';
import { NextMissionCard } from './NextMissionCard';
import { QuotaTag } from './QuotaTag';

export const MissionSection = ({ focusStage }) => {
  const navigation = useNavigation();
  const missions = useMissionStore(state => state.missions);
  const remainingCount = useRemainingQuota();
  const activeMissions = missions
    .filter(isActive)
    .sort((a, b) => b.startedAt - a.startedAt);
  const hasFocusMission = Boolean(findActiveMission(missions, focusStage));
  const justFinishedMission = findJustFinishedMission(missions);

  const openLibrary = () =>
    navigation.navigate('MissionLibrary', { focusStage });

  const offerOtherStages = () =>
    remainingCount === 0
      ? navigation.navigate('Paywall', { reason: 'quota' })
      : openLibrary();

  return (
    <DoubleTapGuard gap="sm" contentKey={activeMissions.length}>
      <SplitRow>
        <Heading>
          {activeMissions.length > 1 ? 'Your missions' : 'Your mission'}
        </Heading>
        <QuotaTag />
      </SplitRow>
      {activeMissions.map(mission => (
        <ActiveMissionCard
          key={mission.id}
          mission={mission}
          focusStage={focusStage}
        />
      ))}
      {!hasFocusMission && <NextMissionCard stage={focusStage} />}
      {justFinishedMission && (
        <FinishedMissionCard mission={justFinishedMission} />
      )}
      <SplitRow>
        {hasFocusMission ? (
          <TextLink label="Deploy another mission" onPress={offerOtherStages} />
        ) : (
          <TextLink label="Browse other missions" onPress={openLibrary} />
        )}
        {listFinishedMissions(missions).length > 0 && (
          <TextLink
            label="All finished missions"
            onPress={() => navigation.navigate('MissionHistory')}
          />
        )}
      </SplitRow>
    </DoubleTapGuard>
  );
};
