import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { buildDueUpload } from '../../../domain/benchmarkUpload';
import { eraseDatabase } from '../../../services/database/eraseDatabase';
import { loadStores } from '../../../store/loadStores';

/** The actions that share or erase the user's data. */
export const createPrivacyStore = ({
  api,
  database,
  stores,
  getNow,
  createId,
}) => {
  // Keeps an upload's bookkeeping from overwriting a concurrent opt-out.
  const mutex = new Mutex();

  const saveSharing = benchmarkSharing =>
    stores.settings.getState().updateSettings({ benchmarkSharing });

  /** Marks the due upload as attempted, and resolves to it or to null. */
  const claimDueUpload = async () => {
    const sharing = stores.settings.getState().settings.benchmarkSharing;
    if (!api || !sharing) {
      return null;
    }
    const { matches } = stores.matchLog.getState();
    const upload = buildDueUpload(sharing, { matches, now: getNow() });
    if (upload) {
      await saveSharing({ ...sharing, attemptedWeekKey: upload.weekKey });
    }
    return upload;
  };

  return createStore(() => ({
    setBenchmarkSharing: isEnabled =>
      mutex.runExclusive(() =>
        saveSharing(
          isEnabled
            ? {
                installId: createId(),
                optedInAt: getNow(),
                attemptedWeekKey: null,
              }
            : null,
        ),
      ),

    async sendDueUpload() {
      const upload = await mutex.runExclusive(claimDueUpload);
      if (upload) {
        // There is one attempt a week, and a failed upload is dropped.
        await api.uploadBenchmark(upload).catch(() => {});
      }
    },

    eraseAllData: () =>
      mutex.runExclusive(async () => {
        try {
          await eraseDatabase(database);
          await stores.settings.getState().eraseSettings();
          stores.coach.getState().clearDraft();
          stores.profileReview.getState().clearDraft();
          stores.snackbar.getState().dismissMessage();
        } finally {
          await loadStores(stores);
        }
      }),
  }));
};
