import { MINUTE_MS } from '../domain/calendar/time';

/** Runs the work that follows the clock and the app's lifecycle. Returns a function that stops it. */
export const startScheduledTasks = (
  { stores, actions },
  { appLifecycle, billing },
) => {
  const { showError } = stores.snackbarStore.getState();
  const { refreshNow, recordForeground } = stores.clockStore.getState();
  const { applyEntitlement, refreshEntitlement, refreshExpiredEntitlement } =
    stores.billingStore.getState();
  const { storeDisplayedStatus } = stores.estimateStore.getState();
  const { syncSchedule, syncLogReminders } =
    stores.notificationStore.getState();

  const syncNotifications = () => syncSchedule().catch(showError);

  const runDueTasks = () => {
    refreshNow();
    refreshExpiredEntitlement();
    actions.sendDueUpload().catch(showError);
  };

  const runForegroundTasks = () => {
    recordForeground();
    runDueTasks();
    refreshEntitlement();
    syncNotifications();
  };

  const runBackgroundTasks = () => {
    storeDisplayedStatus().catch(showError);
    syncNotifications();
  };

  const intervalId = setInterval(runDueTasks, MINUTE_MS);
  const unsubscribers = [
    appLifecycle.onForeground(runForegroundTasks),
    appLifecycle.onBackground(runBackgroundTasks),
    billing.onEntitlementChange(applyEntitlement),
    stores.billingStore.subscribe(syncNotifications),
    stores.matchLogStore.subscribe(() => syncLogReminders().catch(showError)),
    stores.settingsStore.subscribe((state, previousState) => {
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
