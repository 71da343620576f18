import { useNavigation } from '@react-navigation/native';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Tag } from '../../../components/Tag';
import { useNow, useSitrepStore } from '../../../store/storeHooks';
import { formatSitrepWeek } from '../sitrepText';

/** Renders nothing once the newest sitrep is read. */
export const UnreadSitrepLink = () => {
  const navigation = useNavigation();
  const now = useNow();
  const newest = useSitrepStore(state => state.sitreps[0]);
  if (!newest || newest.isRead) {
    return null;
  }
  return (
    <Card tone="accent">
      <ListRow
        icon="newspaper-outline"
        iconTone="plain"
        title="Your sitrep is ready"
        caption={formatSitrepWeek(newest, now)}
        trailing={<Tag label="New" tone="solid" />}
        onPress={() => navigation.navigate('Sitrep')}
      />
    </Card>
  );
};
