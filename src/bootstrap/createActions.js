import { createBenchmarkSharingActions } from '../features/settings/store/createBenchmarkSharingActions';
import { createErasureActions } from '../features/settings/store/createErasureActions';

/** Returns the actions that hold no state of their own. */
export const createActions = (
  { api, createId, database, getNow, logError, writeLock },
  {
    coachStore,
    estimateStore,
    matchLogStore,
    missionStore,
    profileReviewStore,
    settingsStore,
    sitrepStore,
    snackbarStore,
  },
) => ({
  ...createBenchmarkSharingActions({
    api,
    createId,
    getNow,
    logError,
    matchLogStore,
    settingsStore,
  }),
  ...createErasureActions({
    database,
    writeLock,
    settingsStore,
    snackbarStore,
    userDataStores: [
      coachStore,
      profileReviewStore,
      estimateStore,
      matchLogStore,
      missionStore,
      sitrepStore,
    ],
  }),
});
