import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { buildDueUpload } from '../../../domain/benchmark-sharing/benchmarkUpload';

/** Actions only: the state is `benchmarkSharing` in the settings. */
export const createBenchmarkSharingStore = ({
  api,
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

  const createSharing = () => ({
    installId: createId(),
    optedInAt: getNow(),
    attemptedWeekKey: null,
  });

  return createStore(() => ({
    setBenchmarkSharing: isEnabled =>
      mutex.runExclusive(() => saveSharing(isEnabled ? createSharing() : null)),

    async sendDueUpload() {
      const upload = await mutex.runExclusive(claimDueUpload);
      if (upload) {
        // There is one attempt a week, and a failed upload is dropped.
        await api.uploadBenchmark(upload).catch(() => {});
      }
    },
  }));
};
