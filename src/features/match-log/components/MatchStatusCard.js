import { Notice } from '../../../components/Notice';
import { isClosed, isEnded } from '../../../domain/matches/match';
import { MET_UP_MESSAGE } from '../describeOutcome';
import { EndReasonCard } from './EndReasonCard';
import { NextMoveCard } from './NextMoveCard';

/** Says where the match stands, with the optional outcomes that apply there. */
export const MatchStatusCard = ({ match, onOutcome }) => {
  if (!isClosed(match)) {
    return <NextMoveCard match={match} onOutcome={onOutcome} />;
  }
  return isEnded(match) ? (
    <EndReasonCard match={match} onOutcome={onOutcome} />
  ) : (
    <Notice
      tone="success"
      icon="heart-outline"
      title="You met up"
      body={MET_UP_MESSAGE}
    />
  );
};
