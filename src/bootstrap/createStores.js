import { createBillingStore } from '../features/billing/store/createBillingStore';
import { createCoachStore } from '../features/coach/store/createCoachStore';
import { createEstimateStore } from '../features/estimate/store/createEstimateStore';
import { createMatchLogStore } from '../features/match-log/store/createMatchLogStore';
import { createMissionStore } from '../features/missions/store/createMissionStore';
import { createNotificationStore } from '../features/notifications/store/createNotificationStore';
import { createProfileReviewStore } from '../features/profile-review/store/createProfileReviewStore';
import { createSettingsStore } from '../features/settings/store/createSettingsStore';
import { createSitrepStore } from '../features/sitrep/store/createSitrepStore';
import { createClockStore } from '../store/createClockStore';
import { createSnackbarStore } from '../store/createSnackbarStore';

/** A store depends only on services and on the stores created before it. */
export const createStores = ({
  aiProviderName,
  api,
  billing,
  createId,
  database,
  getNow,
  keyValueStorage,
  logError,
  network,
  notifications,
  photoLibrary,
  writeLock,
}) => {
  const clockStore = createClockStore({ getNow });
  const snackbarStore = createSnackbarStore({ logError });
  const settingsStore = createSettingsStore({
    keyValueStorage,
    writeLock,
    getNow,
    logError,
  });
  const billingStore = createBillingStore({
    billing,
    keyValueStorage,
    getNow,
    logError,
    snackbarStore,
  });
  const matchLogStore = createMatchLogStore({
    database,
    writeLock,
    getNow,
    createId,
    logError,
    settingsStore,
  });
  const missionStore = createMissionStore({
    database,
    writeLock,
    getNow,
    createId,
    billingStore,
  });
  const estimateStore = createEstimateStore({
    database,
    writeLock,
    getNow,
    createId,
    matchLogStore,
    missionStore,
    settingsStore,
  });
  const sitrepStore = createSitrepStore({ database, writeLock });
  const notificationStore = createNotificationStore({
    notifications,
    getNow,
    billingStore,
    matchLogStore,
    settingsStore,
  });
  const aiRequestDependencies = {
    aiProviderName,
    billing,
    network,
    billingStore,
    settingsStore,
  };
  const coachStore = createCoachStore({
    api,
    getNow,
    aiRequestDependencies,
    estimateStore,
    matchLogStore,
    snackbarStore,
  });
  const profileReviewStore = createProfileReviewStore({
    api,
    photoLibrary,
    aiRequestDependencies,
  });

  return {
    billingStore,
    clockStore,
    coachStore,
    estimateStore,
    matchLogStore,
    missionStore,
    notificationStore,
    profileReviewStore,
    settingsStore,
    sitrepStore,
    snackbarStore,
  };
};
