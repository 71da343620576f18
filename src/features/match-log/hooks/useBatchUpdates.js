import { useCallback, useState } from 'react';
import { useMatchLogStore } from '../../../store/storeHooks';

/**
 * Returns one `{ match, update }` entry per match. An update is `{ outcome, change }`:
 * it is saved at once, and the next one for the same match replaces it.
 */
export const useBatchUpdates = matches => {
  const saveOutcome = useMatchLogStore(state => state.saveOutcome);
  const revertChanges = useMatchLogStore(state => state.revertChanges);
  const [updatesById, setUpdatesById] = useState({});

  /** A null `outcome` reverts the entry's update. */
  const replaceUpdate = useCallback(
    async ({ match, update }, outcome) => {
      const change = outcome
        ? await saveOutcome(match.id, outcome, update?.change)
        : await revertChanges([update.change]).then(() => null);
      setUpdatesById(previous => ({
        ...previous,
        [match.id]: change && { outcome, change },
      }));
    },
    [saveOutcome, revertChanges],
  );

  const entries = matches.map(match => ({
    match,
    update: updatesById[match.id],
  }));
  return { entries, replaceUpdate };
};
