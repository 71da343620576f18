import { useCallback } from 'react';
import { useMatchLogStore, useSnackbarStore } from '../../../store/storeHooks';

/** Returns `offerUndo(changes, message)`, which shows `message` with an Undo that reverts the store's `changes`. */
export const useUndoSnackbar = () => {
  const revertChanges = useMatchLogStore(state => state.revertChanges);
  const showMessage = useSnackbarStore(state => state.showMessage);
  return useCallback(
    (changes, message) =>
      showMessage({ ...message, onUndo: () => revertChanges(changes) }),
    [revertChanges, showMessage],
  );
};
