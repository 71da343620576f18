import { useState } from 'react';
import { AppText, Heading } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Sheet } from '../../../components/Sheet';
import { Tappable } from '../../../components/Tappable';
import { useSheet } from '../../../hooks/useSheet';
import { useNow } from '../../../store/storeHooks';
import { formatDay } from '../../../text/formatDates';
import { getEventLabel } from '../../../text/stageText';
import { EventDayForm } from './EventDayForm';

const EventRow = ({ event, onPress }) => {
  const day = formatDay(event.at, useNow());
  const label = getEventLabel(event);
  return (
    <Tappable aria-label={`${label}: ${day}. Change day`} onPress={onPress}>
      <Row>
        {event.type === 'ended' ? (
          <Icon name="stop-circle" size={20} color="mutedText" />
        ) : (
          <Icon name="checkmark-circle" size={20} color="accent" />
        )}
        <AppText variant="strong" isFlexible>
          {label}
        </AppText>
        <AppText color="mutedText">{day}</AppText>
        <Icon name="calendar-outline" size={18} color="mutedText" />
      </Row>
    </Tappable>
  );
};

export const MatchHistory = ({ match }) => {
  const daySheet = useSheet();
  const [selectedEvent, setSelectedEvent] = useState(null);

  const editEventDay = event => {
    setSelectedEvent(event);
    daySheet.open();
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
          onSaved={daySheet.close}
        />
      </Sheet>
    </>
  );
};
