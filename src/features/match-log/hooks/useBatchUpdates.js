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
      const setUpdate = nextUpdate =>
        setUpdatesById(updates => ({ ...updates, [match.id]: nextUpdate }));

      if (outcome === null) {
        await revertChanges([update.change]);
        setUpdate(null);
      } else {
        const change = await saveOutcome(match.id, outcome, update?.change);
        const before = update?.change.before ?? match;
        setUpdate(change && { outcome, change: { ...change, before } });
      }
    },
    [saveOutcome, revertChanges],
  );

  const entries = matches.map(match => ({
    match,
    update: updatesById[match.id],
  }));
  return { entries, replaceUpdate };
};
