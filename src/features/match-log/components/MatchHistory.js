import { useState } from 'react';
import { AppText, Heading } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Column, Row, SplitRow } from '../../../components/Layout';
import { Sheet } from '../../../components/Sheet';
import { Tappable } from '../../../components/Tappable';
import { useSheet } from '../../../hooks/useSheet';
import { useNow } from '../../../store/storeHooks';
import { formatDay } from '../../../text/formatDates';
import { getEventLabel } from '../../../text/stageText';
import { useUndoSnackbar } from '../hooks/useUndoSnackbar';
import { EventDayForm } from './EventDayForm';

const EVENT_ICONS = {
  reached: { name: 'checkmark-circle', color: 'accent' },
  extended: { name: 'time', color: 'accent' },
  ended: { name: 'stop-circle', color: 'mutedText' },
};

const EventRow = ({ event, onPress }) => {
  const day = formatDay(event.at, useNow());
  const label = getEventLabel(event);
  return (
    <Tappable aria-label={`${label}: ${day}. Change day`} onPress={onPress}>
      <Row>
        <Icon size={20} {...EVENT_ICONS[event.type]} />
        <SplitRow isFlexible>
          <AppText variant="strong">{label}</AppText>
          <AppText color="mutedText">{day}</AppText>
        </SplitRow>
        <Icon name="calendar-outline" size={18} color="mutedText" />
      </Row>
    </Tappable>
  );
};

export const MatchHistory = ({ match, onDayChange }) => {
  const offerUndo = useUndoSnackbar();
  const daySheet = useSheet();
  const [selectedEvent, setSelectedEvent] = useState(null);

  const editEventDay = event => {
    setSelectedEvent(event);
    daySheet.open();
  };

  /** `change` is null when the day is the same. */
  const finishEditing = change => {
    daySheet.close();
    if (change) {
      onDayChange(change);
      offerUndo([change], { title: 'Day changed' });
    }
  };

  return (
    <>
      <Heading>History</Heading>
      <Card>
        <Column>
          {[...match.events].reverse().map(event => (
            <EventRow
              key={event.id}
              event={event}
              onPress={() => editEventDay(event)}
            />
          ))}
        </Column>
      </Card>
      <Sheet sheet={daySheet} title="When was it?">
        <EventDayForm
          match={match}
          event={selectedEvent}
          onSaved={finishEditing}
        />
      </Sheet>
    </>
  );
};
