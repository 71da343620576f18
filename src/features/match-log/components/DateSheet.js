import { useState } from 'react';
import { Caption } from '../../../components/AppText';
import { DoubleTapGuard } from '../../../components/DoubleTapGuard';
import { SplitRow } from '../../../components/Layout';
import { Sheet } from '../../../components/Sheet';
import { TextLink } from '../../../components/TextLink';
import { MAX_DAYS_AHEAD } from '../../../domain/matches/matchTransitions';
import { SCHEDULED_DATE_EFFECT } from '../describeOutcome';
import { useSheetChoice } from '../hooks/useSheetChoice';
import { UpcomingDayGrid } from './UpcomingDayGrid';

const INITIAL_DAYS_AHEAD = 21;

const DateChoices = ({ onOutcome }) => {
  const [maxDaysAhead, setMaxDaysAhead] = useState(INITIAL_DAYS_AHEAD);
  return (
    <DoubleTapGuard gap="md">
      <Caption>{SCHEDULED_DATE_EFFECT}</Caption>
      <UpcomingDayGrid
        maxDaysAhead={maxDaysAhead}
        onSelect={daysAhead => onOutcome({ type: 'scheduled', daysAhead })}
      />
      <SplitRow>
        <TextLink
          label="No day yet, still talking"
          onPress={() => onOutcome({ type: 'extended' })}
        />
        {maxDaysAhead < MAX_DAYS_AHEAD && (
          <TextLink
            label="Later days"
            icon="chevron-down"
            onPress={() => setMaxDaysAhead(MAX_DAYS_AHEAD)}
          />
        )}
      </SplitRow>
    </DoubleTapGuard>
  );
};

export const DateSheet = ({ sheet, onOutcome }) => {
  const chooseOutcome = useSheetChoice(sheet, onOutcome);
  return (
    <Sheet sheet={sheet} title="When is the date?">
      <DateChoices onOutcome={chooseOutcome} />
    </Sheet>
  );
};
