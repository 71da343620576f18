import { openDatabase } from '../services/database/openDatabase';
import { createStores } from './createStores';
import { loadStores } from './loadStores';

/** Opens the database and resolves to stores that are ready for the first screen. */
export const openStores = async services => {
  const database = await openDatabase(services.openSqliteDriver);
  try {
    const stores = createStores(services, database);
    await loadStores(stores);
    // A database that was restored without its settings is not a fresh install.
    const { matches } = stores.matchLog.getState();
    const { missions } = stores.missions.getState();
    if (matches.length > 0 || missions.length > 0) {
      await stores.settings.getState().completeOnboarding();
    }
    await stores.sitreps.getState().createDueSitreps();
    return stores;
  } catch (error) {
    database.close();
    throw error;
  }
};
