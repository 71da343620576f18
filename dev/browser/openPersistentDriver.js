import { get, set } from 'idb-keyval';
import { CONNECTION_PRAGMAS } from '../../src/services/database/openDatabase';
import { createSqlJsDriver } from '../createSqlJsDriver';
import { openSqlJsDatabase } from './openSqlJsDatabase';

const STORAGE_KEY = 'dateward.sqlite';
const DURABLE_STATEMENTS = ['COMMIT', 'VACUUM'];

/** A sql.js driver that saves the database to IndexedDB after each commit. */
export const openPersistentDriver = async () => {
  const sqlJsDatabase = await openSqlJsDatabase(await get(STORAGE_KEY));
  const driver = createSqlJsDriver(sqlJsDatabase);

  const saveDatabase = () => {
    const bytes = sqlJsDatabase.export();
    // `export` reopens the connection, which resets its pragmas.
    CONNECTION_PRAGMAS.forEach(pragma => sqlJsDatabase.run(pragma));
    return set(STORAGE_KEY, bytes);
  };

  return {
    ...driver,
    async execute(sql, parameters) {
      const rows = await driver.execute(sql, parameters);
      if (DURABLE_STATEMENTS.includes(sql)) {
        await saveDatabase();
      }
      return rows;
    },
  };
};
