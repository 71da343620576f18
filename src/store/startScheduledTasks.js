import { MINUTE_MS } from '../domain/time';

/** Runs the work that follows the clock and the app's lifecycle. Returns a function that stops it. */
export const startScheduledTasks = (stores, { appLifecycle, billing }) => {
  const { showError } = stores.snackbar.getState();
  const { refreshNow, recordForeground } = stores.clock.getState();
  const { refreshEntitlement, applyEntitlement } = stores.billing.getState();
  const { storeResolvedStatus } = stores.estimate.getState();
  const { createDueSitreps } = stores.sitreps.getState();
  const { sendDueUpload } = stores.privacy.getState();

  const syncNotifications = () =>
    stores.notifications.getState().syncSchedule().catch(showError);

  const runDueTasks = () => {
    refreshNow();
    createDueSitreps();
    sendDueUpload().catch(showError);
  };

  const runForegroundTasks = () => {
    // Runs before the clock store moves, to store the status that was last shown.
    storeResolvedStatus(stores.clock.getState().now).catch(showError);
    recordForeground();
    runDueTasks();
    refreshEntitlement();
    syncNotifications();
  };

  const intervalId = setInterval(runDueTasks, MINUTE_MS);
  const unsubscribers = [
    appLifecycle.onForeground(runForegroundTasks),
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
