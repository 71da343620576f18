import { AppButton } from '../../../components/AppButton';
import { Caption } from '../../../components/AppText';
import {
  findLogAction,
  hasEventSinceAnswer,
} from '../../../domain/coach/coachAnswer';
import { useNow } from '../../../store/storeHooks';
import { describeMatch } from '../../../text/describeMatch';
import { MatchOutcomeSheets } from '../../match-log/components/MatchOutcomeSheets';
import { useMatchOutcomes } from '../../match-log/hooks/useMatchOutcomes';
import { LOG_ACTION_LABELS } from '../answerText';

/** Logs the outcome that an answer leads to, and afterwards shows what the log says. */
export const LogAction = ({ exchange, match }) => {
  const now = useNow();
  const outcomes = useMatchOutcomes();
  const action = findLogAction(exchange, match);
  const handlers = {
    opened: () => outcomes.advanceMatchTo(match.id, 'opened'),
    asked_out: () => outcomes.advanceMatchTo(match.id, 'asked_out'),
    schedule: () => outcomes.openDateSheet(match.id),
    extend: () => outcomes.extendMatch(match.id),
    end: () => outcomes.endMatch(match.id),
  };

  return (
    <>
      {action && (
        <AppButton
          label={LOG_ACTION_LABELS[action]}
          icon="checkmark"
          variant="tinted"
          isCompact
          hasCooldown
          onPress={handlers[action]}
        />
      )}
      {!action && hasEventSinceAnswer(exchange, match) && (
        <Caption>In your log: {describeMatch(match, now)}</Caption>
      )}
      <MatchOutcomeSheets outcomes={outcomes} />
    </>
  );
};
