import { Heading } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { SplitRow } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { TabHeader } from '../../../components/TabHeader';
import { TextLink } from '../../../components/TextLink';
import { listFinishedMissions } from '../../../domain/missions';
import { useDiagnosis } from '../../../hooks/useDiagnosis';
import { useMatchLogStore, useMissionStore } from '../../../store/storeHooks';
import { TrialBanner } from '../../billing/components/TrialBanner';
import { EstimateChangeNotice } from '../../estimate/components/EstimateChangeNotice';
import { DiagnosisCard } from '../../funnel/components/DiagnosisCard';
import { FirstMatchButton } from '../../match-log/components/FirstMatchButton';
import { NotificationPrompt } from '../../notifications/components/NotificationPrompt';
import { UnreadSitrepLink } from '../../sitrep/components/UnreadSitrepLink';
import { FinishedMissionCard } from '../components/FinishedMissionCard';
import { MissionSection } from '../components/MissionSection';
import { ShortcutTiles } from '../components/ShortcutTiles';
import { WaitingMatches } from '../components/WaitingMatches';

export const MissionHqScreen = ({ navigation }) => {
  const diagnosis = useDiagnosis();
  const hasMatches = useMatchLogStore(state => state.matches.length > 0);
  const [lastMission] = listFinishedMissions(
    useMissionStore(state => state.missions),
  );
  const canEstimate = diagnosis.source === 'real' && !diagnosis.leakStage;

  return (
    <Screen
      header={
        <TabHeader title="Mission HQ">
          <IconButton
            icon="settings-outline"
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </TabHeader>
      }
    >
      <TrialBanner />
      <UnreadSitrepLink />
      <EstimateChangeNotice status={diagnosis.estimateStatus} />
      <DiagnosisCard diagnosis={diagnosis} />
      {!hasMatches && <FirstMatchButton variant="neutral" />}
      <WaitingMatches stage={diagnosis.focusStage} />
      {canEstimate && (
        <Card>
          <ListRow
            icon="flash-outline"
            title="Take the quick estimate"
            caption="Six rough numbers show your likely leak"
            onPress={() =>
              navigation.navigate('QuickEstimate', { isOnboarded: true })
            }
          />
        </Card>
      )}
      <MissionSection focusStage={diagnosis.focusStage} />

      <ShortcutTiles />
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
