import { Notice } from '../../../components/Notice';
import { TextLink } from '../../../components/TextLink';
import { listActionableMatches } from '../../../domain/match-lists/listActionableMatches';
import { filterByStatus } from '../../../domain/match-lists/matchQueries';
import { STALE_AFTER_DAYS } from '../../../domain/matches/matchStatus';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import {
  useMatchLogStore,
  useNow,
  useSnackbarStore,
} from '../../../store/storeHooks';
import { formatCount, formatMatchCount } from '../../../text/formatNumbers';
import { useUndoSnackbar } from '../hooks/useUndoSnackbar';

const EXPLANATION = `No news for over ${STALE_AFTER_DAYS} days. Ending them doesn’t change your numbers. Recent ones that you could still write to or ask out stay open.`;

const listEndableIds = (matches, now) => {
  const staleMatches = filterByStatus(matches, 'stale', now);
  const actionableMatches = new Set(listActionableMatches(staleMatches, now));
  return staleMatches
    .filter(match => !actionableMatches.has(match))
    .map(match => match.id);
};

/** Offers to end those of the listed `matches` that are still stale, and no longer actionable. */
export const StaleMatchesNotice = ({ matches }) => {
  const now = useNow();
  const endMatches = useMatchLogStore(state => state.endMatches);
  const showError = useSnackbarStore(state => state.showError);
  const offerUndo = useUndoSnackbar();
  const matchIds = listEndableIds(matches, now);

  const ending = useAsyncAction(async () => {
    const changes = await endMatches(new Set(matchIds));
    offerUndo(changes, { title: `${formatMatchCount(changes.length)} ended` });
  }, showError);

  return (
    <Notice tone="neutral" icon="moon-outline" body={EXPLANATION}>
      <TextLink
        label={
          matchIds.length === 0
            ? 'None to end'
            : `End ${formatCount(
                matchIds.length,
                'quiet match',
                'quiet matches',
              )}`
        }
        isDisabled={matchIds.length === 0}
        onPress={ending.runAction}
      />
    </Notice>
  );
};
