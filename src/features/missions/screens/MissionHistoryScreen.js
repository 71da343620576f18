import { CardList } from '../../../components/CardList';
import { Screen } from '../../../components/Screen';
import { StackHeader } from '../../../components/StackHeader';
import { listFinishedMissions } from '../../../domain/missions/missions';
import { useMissionStore } from '../../../store/storeHooks';
import { FinishedMissionCard } from '../components/FinishedMissionCard';

const renderCard = ({ item }) => <FinishedMissionCard mission={item} />;

export const MissionHistoryScreen = () => {
  const missions = useMissionStore(state => state.missions);
  return (
    <Screen
      header={<StackHeader title="Finished missions" />}
      isScrollable={false}
    >
      <CardList data={listFinishedMissions(missions)} renderItem={renderCard} />
    </Screen>
  );
};
