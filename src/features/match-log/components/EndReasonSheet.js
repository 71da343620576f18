import { DoubleTapGuard } from '../../../components/DoubleTapGuard';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { listEndReasons } from '../../../domain/matches/endReasons';
import { getStageReached } from '../../../domain/matches/match';
import {
  describeEndEffect,
  getEndReasonLabel,
} from '../../../text/endReasonText';
import { useMatch } from '../hooks/useMatch';
import { useSheetChoice } from '../hooks/useSheetChoice';

const ICONS = {
  no_response: 'moon-outline',
  declined: 'close-circle-outline',
  cancelled: 'calendar-clear-outline',
  withdrawn: 'hand-left-outline',
  spam: 'ban-outline',
};

const EndReasonList = ({ matchId, onOutcome }) => {
  const match = useMatch(matchId);
  return (
    <DoubleTapGuard gap="sm">
      {listEndReasons(match).map(endReason => (
        <ListRow
          key={endReason}
          icon={ICONS[endReason]}
          title={getEndReasonLabel(endReason, getStageReached(match))}
          caption={describeEndEffect(match, endReason)}
          hasChevron={false}
          onPress={() => onOutcome({ type: 'ended', endReason })}
        />
      ))}
    </DoubleTapGuard>
  );
};

export const EndReasonSheet = ({ sheet, matchId, onOutcome }) => {
  const chooseOutcome = useSheetChoice(sheet, onOutcome);
  return (
    <Sheet sheet={sheet} title="What happened?">
      <EndReasonList matchId={matchId} onOutcome={chooseOutcome} />
    </Sheet>
  );
};
