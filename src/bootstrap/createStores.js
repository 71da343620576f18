import { createBillingStore } from '../features/billing/store/createBillingStore';
import { createCoachStore } from '../features/coach/store/createCoachStore';
import { createEstimateStore } from '../features/estimate/store/createEstimateStore';
import { createMatchLogStore } from '../features/match-log/store/createMatchLogStore';
import { createMissionStore } from '../features/missions/store/createMissionStore';
import { createNotificationStore } from '../features/notifications/store/createNotificationStore';
import { createProfileReviewStore } from '../features/profile-review/store/createProfileReviewStore';
import { createBenchmarkSharingStore } from '../features/settings/store/createBenchmarkSharingActions';
import { createErasureStore } from '../features/settings/store/createErasureActions';
import { createSettingsStore } from '../features/settings/store/createSettingsStore';
import { createSitrepStore } from '../features/sitrep/store/createSitrepStore';
import { createClockStore } from '../store/createClockStore';
import { createSnackbarStore } from '../store/createSnackbarStore';

/** A store's actions may read the other stores through `stores`. */
export const createStores = (services, database) => {
  const stores = {};
  const dependencies = { ...services, database, stores };
  return Object.assign(stores, {
    clock: createClockStore(dependencies),
    snackbar: createSnackbarStore(),
    settings: createSettingsStore(dependencies),
    benchmarkSharing: createBenchmarkSharingStore(dependencies),
    erasure: createErasureStore(dependencies),
    billing: createBillingStore(dependencies),
    matchLog: createMatchLogStore(dependencies),
    estimate: createEstimateStore(dependencies),
    missions: createMissionStore(dependencies),
    sitreps: createSitrepStore(dependencies),
    notifications: createNotificationStore(dependencies),
    coach: createCoachStore(dependencies),
    profileReview: createProfileReviewStore(dependencies),
  });
};
