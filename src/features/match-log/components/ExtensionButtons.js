import { AppButton } from '../../../components/AppButton';
import { WrappingRow } from '../../../components/Layout';
import { countDaysAgo } from '../../../domain/calendar/time';
import { getLatestEvent } from '../../../domain/matches/match';
import {
  canExtend,
  canScheduleDate,
} from '../../../domain/matches/matchTransitions';
import { useNow } from '../../../store/storeHooks';

/** Renders nothing before `replied`. */
export const ExtensionButtons = ({ match, onOutcome, onSchedule }) => {
  const now = useNow();
  if (!canExtend(match)) {
    return null;
  }
  const { type, at, scheduledFor } = getLatestEvent(match);
  const isExtendedToday = type === 'extended' && countDaysAgo(at, now) === 0;
  return (
    <WrappingRow>
      {canScheduleDate(match) && (
        <AppButton
          label={scheduledFor === null ? 'Date is set' : 'Move the date'}
          variant="tinted"
          isCompact
          onPress={onSchedule}
        />
      )}
      {scheduledFor === null && (
        <AppButton
          label="Still talking"
          icon={isExtendedToday ? 'checkmark' : undefined}
          variant="neutral"
          isCompact
          hasCooldown
          isDisabled={isExtendedToday}
          onPress={() => onOutcome({ type: 'extended' })}
        />
      )}
    </WrappingRow>
  );
};
