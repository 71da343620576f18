import { hasProAccess } from '../domain/billing/entitlement';
import { MINUTE_MS } from '../domain/calendar/time';

/** Runs the work that follows the clock and the app's lifecycle. Returns a function that stops it. */
export const startScheduledTasks = (stores, { appLifecycle, billing }) => {
  const { showError } = stores.snackbar.getState();
  const { refreshNow, recordForeground } = stores.clock.getState();
  const { refreshEntitlement, applyEntitlement } = stores.billing.getState();
  const { storeResolvedStatus } = stores.estimate.getState();
  const { createDueSitreps } = stores.sitreps.getState();
  const { sendDueUpload } = stores.benchmarkSharing.getState();

  const syncNotifications = () =>
    stores.notifications.getState().syncSchedule().catch(showError);

  /** A renewal moves `expiresAt`, and need not raise an event. */
  const refreshExpiredEntitlement = () => {
    const { entitlement } = stores.billing.getState();
    if (
      entitlement.isPro &&
      !hasProAccess(entitlement, stores.clock.getState().now)
    ) {
      refreshEntitlement();
    }
  };

  const runDueTasks = () => {
    refreshNow();
    refreshExpiredEntitlement();
    createDueSitreps();
    sendDueUpload().catch(showError);
  };

  /** The clock store has the time at which the status was last shown. */
  const storeEstimateStatus = () =>
    storeResolvedStatus(stores.clock.getState().now).catch(showError);

  const runForegroundTasks = () => {
    storeEstimateStatus();
    recordForeground();
    runDueTasks();
    refreshEntitlement();
    syncNotifications();
  };

  const intervalId = setInterval(runDueTasks, MINUTE_MS);
  const unsubscribers = [
    appLifecycle.onForeground(runForegroundTasks),
    // The system may end the process before the next foreground.
    appLifecycle.onBackground(storeEstimateStatus),
    billing.onEntitlementChange(applyEntitlement),
    stores.billing.subscribe(syncNotifications),
    stores.settings.subscribe((state, previousState) => {
      if (state.settings.onboardedAt !== previousState.settings.onboardedAt) {
        syncNotifications();
      }
    }),
  ];
  runForegroundTasks();

  return () => {
    clearInterval(intervalId);
    unsubscribers.forEach(unsubscribe => unsubscribe());
  };
};
