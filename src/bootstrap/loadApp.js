import { Mutex } from 'async-mutex';
import { openDatabase } from '../services/database/openDatabase';
import { createActions } from './createActions';
import { createStores } from './createStores';

const loadStores = async ({
  billingStore,
  estimateStore,
  matchLogStore,
  missionStore,
  settingsStore,
  sitrepStore,
}) => {
  await Promise.all([
    settingsStore.getState().loadSettings(),
    billingStore.getState().loadCachedEntitlement(),
    matchLogStore.getState().loadMatches(),
    estimateStore.getState().loadEstimate(),
    missionStore.getState().loadMissions(),
    sitrepStore.getState().loadReadMarks(),
  ]);
  // A database that was restored without its settings is not a fresh install.
  const { matches } = matchLogStore.getState();
  const { missions } = missionStore.getState();
  if (matches.length > 0 || missions.length > 0) {
    await settingsStore.getState().completeOnboarding();
  }
};

/** Opens the database, and resolves to the loaded `{ stores, actions }`. Rejects when any read fails. */
export const loadApp = async services => {
  const database = await openDatabase(services.openSqliteDriver);
  // Each write holds this lock from reading a store's state to replacing it,
  // so none can store data that an erasure has deleted in between.
  const writeLock = new Mutex();
  const dependencies = { ...services, database, writeLock };
  try {
    const stores = createStores(dependencies);
    await loadStores(stores);
    return { stores, actions: createActions(dependencies, stores) };
  } catch (error) {
    database.close();
    throw error;
  }
};
