import { getMatchStatus } from '../domain/matches/matchStatus';
import { Tag } from './Tag';
import { isEnded } from '../domain/matches/match';

/** Renders nothing for a pending match. */
export const MatchStatusTag = ({ match, now }) => {
  const status = getMatchStatus(match, now);
  if (status === 'pending') {
    return null;
  }
  if (status === 'stale') {
    return <Tag label="Quiet" tone="warning" />;
  }
  return isEnded(match) ? (
    <Tag label="Ended" />
  ) : (
    <Tag label="Met" tone="success" />
  );
};
