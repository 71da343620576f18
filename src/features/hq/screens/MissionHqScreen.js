import { AppIconButton } from '../../../components/AppIconButton';
import { Heading } from '../../../components/AppText';
import { SplitRow } from '../../../components/Layout';
import { Screen } from '../../../components/Screen';
import { TabHeader } from '../../../components/TabHeader';
import { TextLink } from '../../../components/TextLink';
import { needsEstimate } from '../../../domain/estimate/estimate';
import { listFinishedMissions } from '../../../domain/missions/missions';
import { useDiagnosis } from '../../../hooks/useDiagnosis';
import { useMatchLogStore, useMissionStore } from '../../../store/storeHooks';
import { TrialBanner } from '../../billing/components/TrialBanner';
import { EstimateChangeNotice } from '../../estimate/components/EstimateChangeNotice';
import { EstimateLink } from '../../estimate/components/EstimateLink';
import { useDisplayedEstimateStatus } from '../../estimate/hooks/useDisplayedEstimateStatus';
import { DiagnosisCard } from '../../funnel/components/DiagnosisCard';
import { FirstMatchButton } from '../../../components/FirstMatchButton';
import { NotificationPrompt } from '../../notifications/components/NotificationPrompt';
import { UnreadSitrepLink } from '../../sitrep/components/UnreadSitrepLink';
import { FinishedMissionCard } from '../../missions/components/FinishedMissionCard';
import { MissionSection } from '../../missions/components/MissionSection';
import { ShortcutTiles } from '../components/ShortcutTiles';
import { WaitingMatches } from '../components/WaitingMatches';

export const MissionHqScreen = ({ navigation }) => {
  const diagnosis = useDiagnosis();
  useDisplayedEstimateStatus(diagnosis.estimateStatus);
  const hasMatches = useMatchLogStore(state => state.matches.length > 0);
  const [lastMission] = listFinishedMissions(
    useMissionStore(state => state.missions),
  );

  return (
    <Screen
      header={
        <TabHeader title="Mission HQ">
          <AppIconButton
            icon="settings-outline"
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </TabHeader>
      }
    >
      <TrialBanner />
      <UnreadSitrepLink />
      <EstimateChangeNotice diagnosis={diagnosis} />
      <DiagnosisCard diagnosis={diagnosis} />
      {!hasMatches && <FirstMatchButton variant="neutral" />}
      <WaitingMatches stage={diagnosis.focusStage} />
      {needsEstimate(diagnosis) && (
        <EstimateLink title="Take the quick estimate" />
      )}
      <MissionSection focusStage={diagnosis.focusStage} />

      <ShortcutTiles />
      {diagnosis.source === 'estimate' && (
        <EstimateLink title="Redo the quick estimate" />
      )}
      {hasMatches && <NotificationPrompt />}
      {lastMission && (
        <>
          <SplitRow>
            <Heading>Last mission</Heading>
            <TextLink
              label="All finished missions"
              onPress={() => navigation.navigate('MissionHistory')}
            />
          </SplitRow>
          <FinishedMissionCard mission={lastMission} />
        </>
      )}
    </Screen>
  );
};
