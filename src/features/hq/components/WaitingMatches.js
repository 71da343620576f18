import { useNavigation } from '@react-navigation/native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { TextLink } from '../../../components/TextLink';
import { RECENT_WINDOW_DAYS } from '../../../domain/funnel/funnel';
import { listWaitingMatches } from '../../../domain/match-lists/matchQueries';
import { useFocusedMatches } from '../../../hooks/useFocusedMatches';
import { useNow } from '../../../store/storeHooks';
import { formatInteger } from '../../../text/formatNumbers';
import { MatchLinkRow } from '../../../components/MatchLinkRow';

const MAX_ROW_COUNT = 2;

const TITLES = {
  opened: 'Waiting for your first message',
  replied: 'No answer yet',
  sustained: 'Chats to keep going',
  asked_out: 'You could ask',
  met_up: 'Asked, not met yet',
};

/** Renders nothing when no match is waiting at `stage`. */
export const WaitingMatches = ({ stage }) => {
  const navigation = useNavigation();
  const now = useNow();
  const matches = listWaitingMatches(useFocusedMatches(), { stage, now });
  if (matches.length === 0) {
    return null;
  }
  return (
    <Card gap="xs">
      <AppText role="heading" variant="overline" color="mutedText">
        {TITLES[stage]} · {formatInteger(matches.length)}
      </AppText>
      {matches.slice(0, MAX_ROW_COUNT).map(match => (
        <MatchLinkRow key={match.id} match={match} />
      ))}
      {matches.length > MAX_ROW_COUNT && (
        <TextLink
          label="See everyone at this stage"
          onPress={() =>
            navigation.navigate('StageDetail', {
              stage,
              windowDays: RECENT_WINDOW_DAYS,
            })
          }
        />
      )}
    </Card>
  );
};
