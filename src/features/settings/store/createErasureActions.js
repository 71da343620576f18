import { createStore } from 'zustand/vanilla';
import { AppError } from '../../../domain/common/AppError';
import { deleteAllRows } from '../../../services/database/deleteAllRows';
import { loadStores } from '../../../bootstrap/loadStores';

export const createErasureStore = ({ database, stores }) =>
  createStore(() => ({
    /** Throws `write_failed` when nothing was erased, and `erasure_incomplete` when only part was. */
    async eraseAllData() {
      await deleteAllRows(database);
      stores.coach.getState().clearDraft();
      stores.profileReview.getState().clearDraft();
      stores.snackbar.getState().dismissMessage();
      try {
        await stores.settings.getState().eraseSettings();
        await database.vacuumFile();
      } catch (cause) {
        throw new AppError(
          'erasure_incomplete',
          'clean-up after the deletion failed',
          { cause },
        );
      } finally {
        await loadStores(stores);
      }
    },
  }));
