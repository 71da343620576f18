/** Reads all stored data into `stores`. Rejects when any read fails. */
export const loadStores = stores =>
  Promise.all([
    stores.settings.getState().loadSettings(),
    stores.billing.getState().loadCachedEntitlement(),
    stores.matchLog.getState().loadMatches(),
    stores.estimate.getState().loadEstimate(),
    stores.missions.getState().loadMissions(),
    stores.sitreps.getState().loadSitreps(),
  ]);
