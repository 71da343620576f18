import { DateSheet } from './DateSheet';
import { EndReasonSheet } from './EndReasonSheet';

/** The sheets that `useMatchOutcomes` opens. */
export const MatchOutcomeSheets = ({ outcomes }) => {
  const { dateSheet, reasonSheet, matchId } = outcomes.sheets;
  const recordOutcome = outcome => outcomes.recordOutcome(matchId, outcome);
  return (
    <>
      <DateSheet sheet={dateSheet} onOutcome={recordOutcome} />
      <EndReasonSheet
        sheet={reasonSheet}
        matchId={matchId}
        onOutcome={recordOutcome}
      />
    </>
  );
};
