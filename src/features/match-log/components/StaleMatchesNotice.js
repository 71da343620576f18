import { Notice } from '../../../components/Notice';
import { TextLink } from '../../../components/TextLink';
import {
  STALE_AFTER_DAYS,
  getMatchStatus,
} from '../../../domain/matches/matchStatus';
import { useNow } from '../../../store/storeHooks';

/** Offers to end those of the listed `matches` that are still stale. */
export const StaleMatchesNotice = ({ matches, onEnd }) => {
  const now = useNow();
  const staleMatches = matches.filter(
    match => getMatchStatus(match, now) === 'stale',
  );
  return (
    <Notice
      tone="neutral"
      icon="moon-outline"
      body={`No new step for over ${STALE_AFTER_DAYS} days. Ending them tidies your log and doesn’t change your numbers.`}
    >
      <TextLink
        label="End all quiet matches"
        isDisabled={staleMatches.length === 0}
        onPress={() => onEnd(new Set(staleMatches.map(match => match.id)))}
      />
    </Notice>
  );
};
