import { Card } from '../../../components/Card';
import { CardList } from '../../../components/CardList';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { StackHeader } from '../../../components/StackHeader';
import { Tag } from '../../../components/Tag';
import { FREE_SITREP_COUNT } from '../../../domain/sitreps/sitrepSchedule';
import { useIsPro } from '../../../hooks/useIsPro';
import { useNow, useSitrepStore } from '../../../store/storeHooks';
import { formatSitrepWeek, getSitrepHeadline } from '../sitrepText';

export const SitrepArchiveScreen = ({ navigation }) => {
  const sitreps = useSitrepStore(state => state.sitreps);
  const isPro = useIsPro();
  const now = useNow();

  const renderCard = ({ item: sitrep, index }) => (
    <Card>
      {isPro || index < FREE_SITREP_COUNT ? (
        <ListRow
          title={formatSitrepWeek(sitrep, now)}
          caption={getSitrepHeadline(sitrep, sitreps[index + 1])}
          trailing={!sitrep.isRead && <Tag label="Unread" tone="primary" />}
          onPress={() =>
            navigation.navigate('Sitrep', { weekKey: sitrep.weekKey })
          }
        />
      ) : (
        <ListRow
          title={formatSitrepWeek(sitrep, now)}
          caption="Unlock with Pro"
          trailing={<Icon name="lock-closed" size={18} color="mutedText" />}
          onPress={() => navigation.navigate('Paywall', { reason: 'history' })}
        />
      )}
    </Card>
  );

  return (
    <Screen header={<StackHeader title="All sitreps" />} isScrollable={false}>
      <CardList
        data={sitreps}
        renderItem={renderCard}
        keyExtractor={sitrep => sitrep.weekKey}
      />
    </Screen>
  );
};
