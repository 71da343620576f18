import { createMatchRepository } from '../../src/services/database/createMatchRepository';
import { deleteAllRows } from '../../src/services/database/deleteAllRows';
import { openDatabase } from '../../src/services/database/openDatabase';

/** Replaces the app's data with `matches`. A null `onboardedAt` leaves it at Welcome. */
export const replaceStoredData = async (services, { matches, onboardedAt }) => {
  const database = await openDatabase(services.openSqliteDriver);
  await deleteAllRows(database);
  await createMatchRepository(database).saveMatches(matches);
  await services.keyValueStorage.setItem(
    'settings',
    JSON.stringify({ onboardedAt }),
  );
};
