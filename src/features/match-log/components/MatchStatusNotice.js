import { Notice } from '../../../components/Notice';
import { getStageReached, isEnded } from '../../../domain/matches/match';
import {
  STALE_AFTER_DAYS,
  getMatchStatus,
} from '../../../domain/matches/matchStatus';
import { STAGE_LABELS } from '../../../text/stageText';

/** Renders nothing for a pending match. */
export const MatchStatusNotice = ({ match, now }) => {
  const status = getMatchStatus(match, now);
  if (status === 'pending') {
    return null;
  }
  if (status === 'stale') {
    return (
      <Notice
        tone="warning"
        icon="moon-outline"
        title="Gone quiet"
        body={`No new step for over ${STALE_AFTER_DAYS} days. If it picks up again, advance it and it still counts.`}
      />
    );
  }
  return isEnded(match) ? (
    <Notice
      tone="neutral"
      icon="stop-circle-outline"
      title={`Ended at ${STAGE_LABELS[getStageReached(match)]}`}
      body="It stays in your numbers. Undo reopens it."
    />
  ) : (
    <Notice
      tone="success"
      icon="checkmark-circle-outline"
      title="You met up"
      body="That’s the last stage. The rest is between you two."
    />
  );
};
