import { useNavigation } from '@react-navigation/native';
import { Card } from '../../../components/Card';
import { CardList } from '../../../components/CardList';
import { HistoryLockCard } from '../../../components/HistoryLockCard';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { StackHeader } from '../../../components/StackHeader';
import { Tag } from '../../../components/Tag';
import { getWeekKey } from '../../../domain/calendar/weeks';
import {
  FREE_SITREP_COUNT,
  listSitrepWeeks,
} from '../../../domain/sitreps/sitrepSchedule';
import { useIsPro } from '../../../hooks/useIsPro';
import { useNow } from '../../../store/storeHooks';
import { formatWeekRange } from '../../../text/formatDates';
import { formatCount } from '../../../text/formatNumbers';
import { joinDetails } from '../../../text/joinDetails';
import { useIsSitrepRead } from '../hooks/useIsSitrepRead';
import { useSitrep } from '../hooks/useSitrep';
import { useSitrepSchedule } from '../hooks/useSitrepSchedule';
import { getLeakSubheading, getSitrepHeadline } from '../sitrepText';

/** Computes its own sitrep, so only the weeks near the viewport are computed. */
const WeekCard = ({ week }) => {
  const navigation = useNavigation();
  const sitrep = useSitrep(week);
  const isRead = useIsSitrepRead(week);
  const now = useNow();
  return (
    <Card>
      <ListRow
        title={formatWeekRange(week, now)}
        caption={joinDetails([
          getSitrepHeadline(sitrep),
          getLeakSubheading(sitrep),
        ])}
        trailing={!isRead && <Tag label="Unread" tone="primary" />}
        onPress={() =>
          navigation.navigate('Sitrep', { weekKey: getWeekKey(week.start) })
        }
      />
    </Card>
  );
};

const renderCard = ({ item }) => <WeekCard week={item} />;

export const SitrepArchiveScreen = () => {
  const weeks = listSitrepWeeks(useSitrepSchedule());
  const isPro = useIsPro();
  const unlockedWeeks = isPro ? weeks : weeks.slice(0, FREE_SITREP_COUNT);
  const lockedCount = weeks.length - unlockedWeeks.length;

  return (
    <Screen header={<StackHeader title="All sitreps" />} isScrollable={false}>
      <CardList
        data={unlockedWeeks}
        renderItem={renderCard}
        keyExtractor={week => String(week.start)}
        windowSize={3}
        ListFooterComponent={
          lockedCount > 0 ? (
            <HistoryLockCard
              caption={formatCount(lockedCount, 'earlier sitrep')}
            />
          ) : null
        }
      />
    </Screen>
  );
};
