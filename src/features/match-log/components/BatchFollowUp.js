import { Caption } from '../../../components/AppText';
import { Column } from '../../../components/Layout';
import { TextLink } from '../../../components/TextLink';
import { getDefaultDaysAgo } from '../../../domain/matches/applyOutcome';
import {
  DECLINED_PROPOSAL,
  isDeclinedBeforeAsking,
} from '../../../domain/matches/endReasons';
import { isEnded } from '../../../domain/matches/match';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useNow } from '../../../store/storeHooks';
import { describeOutcome } from '../describeOutcome';
import { PastDayChoices } from './PastDayChoices';

/** Says what the saved `update` does, and offers its optional details. */
export const BatchFollowUp = ({ update, onOutcome, onAddDate }) => {
  const { outcome, change } = update;
  const now = useNow();
  const { label, effect } = describeOutcome(change.after, now);
  const summary = effect ? `${label}: ${effect}` : label;
  useAnnouncement(summary);
  const hasDay =
    outcome.type === 'ended' ? !isEnded(change.before) : Boolean(outcome.stage);

  return (
    <Column gap="sm">
      {hasDay && (
        <PastDayChoices
          match={change.before}
          daysAgo={
            outcome.daysAgo ?? getDefaultDaysAgo(change.before, outcome, now)
          }
          onChange={daysAgo => onOutcome({ ...outcome, daysAgo })}
        />
      )}
      <Column>
        <Caption>{summary}</Caption>
        {outcome.type !== 'ended' && outcome.stage === 'asked_out' && (
          <TextLink
            label={
              outcome.type === 'scheduled' ? 'Change the date' : 'Date is set'
            }
            icon="calendar-outline"
            onPress={onAddDate}
          />
        )}
        {isDeclinedBeforeAsking(change.after) && (
          <TextLink
            label="I did ask: count it for Asked out"
            onPress={() => onOutcome({ ...outcome, ...DECLINED_PROPOSAL })}
          />
        )}
      </Column>
    </Column>
  );
};
