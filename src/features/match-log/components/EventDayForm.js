import { useState } from 'react';
import { AppButton } from '../../../components/AppButton';
import { Caption } from '../../../components/AppText';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { applyEventDay } from '../../../domain/matches/matchTransitions';
import { countDaysAgo } from '../../../domain/calendar/time';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useMatchLogStore, useNow } from '../../../store/storeHooks';
import { getEventLabel } from '../../../text/stageText';
import { DaysAgoStepper } from './DaysAgoStepper';

/** Lists the other events whose day the change would move. */
const listDisplacedEvents = (match, { eventId, daysAgo, now }) =>
  applyEventDay(match, { eventId, daysAgo, now }).events.filter(
    (event, index) =>
      event.id !== eventId &&
      countDaysAgo(event.at, now) !== countDaysAgo(match.events[index].at, now),
  );

export const EventDayForm = ({ match, event, onSaved }) => {
  const now = useNow();
  const changeEventDay = useMatchLogStore(state => state.changeEventDay);
  const [daysAgo, setDaysAgo] = useState(countDaysAgo(event.at, now));
  const change = { eventId: event.id, daysAgo };
  const displacedLabels =
    daysAgo === null
      ? []
      : listDisplacedEvents(match, { ...change, now }).map(getEventLabel);

  const saving = useAsyncAction(async () =>
    onSaved(await changeEventDay(match.id, change)),
  );

  return (
    <>
      <Caption color={displacedLabels.length > 0 ? 'warning' : 'mutedText'}>
        {displacedLabels.length > 0
          ? `To keep the steps in order, this also moves: ${displacedLabels.join(
              ', ',
            )}.`
          : 'Pick the day that it really happened.'}
      </Caption>
      <DaysAgoStepper
        label={getEventLabel(event)}
        value={daysAgo}
        onChange={setDaysAgo}
      />
      <ErrorNotice error={saving.error} />
      <AppButton
        label="Save day"
        isDisabled={daysAgo === null}
        onPress={saving.runAction}
      />
    </>
  );
};
