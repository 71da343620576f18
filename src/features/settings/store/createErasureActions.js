import { AppError } from '../../../domain/common/AppError';
import { deleteAllRows } from '../../../services/database/deleteAllRows';

/** Each of `userDataStores` has a synchronous `clearState` action. */
export const createErasureActions = ({
  database,
  writeLock,
  settingsStore,
  snackbarStore,
  userDataStores,
}) => ({
  /** Throws `write_failed` when nothing was erased, and `erasure_incomplete` when only the log was. */
  eraseAllData: () =>
    writeLock.runExclusive(async () => {
      await deleteAllRows(database);
      userDataStores.forEach(store => store.getState().clearState());
      snackbarStore.getState().dismissMessage();
      try {
        await settingsStore.getState().eraseSettings();
        await database.vacuumFile();
      } catch (cause) {
        throw new AppError(
          'erasure_incomplete',
          'eraseSettings or vacuumFile failed after the rows were deleted',
          { cause },
        );
      }
    }),
});
