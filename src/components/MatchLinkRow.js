import { useNavigation } from '@react-navigation/native';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { useNow } from '../store/storeHooks';
import { describeMatch } from '../text/describeMatch';
import { ListRow } from './ListRow';
import { MatchAvatar } from './MatchAvatar';
import { MatchStatusTag } from './MatchStatusTag';

/** A match in another screen's list, which opens its detail. */
export const MatchLinkRow = ({ match }) => {
  const navigation = useNavigation();
  const now = useNow();
  const hasLargeText = useHasLargeText();
  return (
    <ListRow
      title={match.nickname}
      caption={describeMatch(match, now)}
      leading={!hasLargeText && <MatchAvatar match={match} />}
      trailing={<MatchStatusTag match={match} now={now} />}
      onPress={() => navigation.navigate('MatchDetail', { matchId: match.id })}
    />
  );
};
