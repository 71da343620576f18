import { Notice } from '../../../components/Notice';
import { TextLink } from '../../../components/TextLink';
import {
  STALE_AFTER_DAYS,
  getMatchStatus,
} from '../../../domain/matches/matchStatus';
import {
  useMatchLogStore,
  useNow,
  useSnackbarStore,
} from '../../../store/storeHooks';
import { formatMatchCount } from '../../../text/formatNumbers';
import { useUndoSnackbar } from '../hooks/useUndoSnackbar';

/** Offers to end those of the listed `matches` that are still stale. */
export const StaleMatchesNotice = ({ matches }) => {
  const now = useNow();
  const staleMatches = matches.filter(
    match => getMatchStatus(match, now) === 'stale',
  );
  const endMatches = useMatchLogStore(state => state.endMatches);
  const showError = useSnackbarStore(state => state.showError);
  const offerUndo = useUndoSnackbar();

  const endStaleMatches = async () => {
    const changes = await endMatches(new Set(staleMatches.map(({ id }) => id)));
    offerUndo(changes, { title: `${formatMatchCount(changes.length)} ended` });
  };

  return (
    <Notice
      tone="neutral"
      icon="moon-outline"
      body={`No new step for over ${STALE_AFTER_DAYS} days. Ending them tidies your log and doesn’t change your numbers.`}
    >
      <TextLink
        label="End all quiet matches"
        isDisabled={staleMatches.length === 0}
        onPress={() => endStaleMatches().catch(showError)}
      />
    </Notice>
  );
};
