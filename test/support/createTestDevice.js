import initSqlJs from 'sql.js';
import { createFakeServices } from '../../dev/createFakeServices';
import { createFakeState } from '../../dev/createFakeState';
import { createSqlJsDriver } from '../../dev/createSqlJsDriver';
import { createMemoryStorage } from '../../dev/keyValueStorage.fake';
import { createApiClient } from '../../src/services/api/createApiClient';
import { createErrorLogger } from '../../src/services/createErrorLogger';
import { createId } from './builders';
import { createFakeApiServer } from './createFakeApiServer';

export const AI_PROVIDER_NAME = 'Test Provider';

/** A phone's services, and access to their fakes. It persists across a restart of the app. */
export const createTestDevice = async databaseBytes => {
  const SQL = await initSqlJs();
  const sqlJsDatabase = new SQL.Database(databaseBytes);
  const driver = createSqlJsDriver(sqlJsDatabase);
  const storage = createMemoryStorage();
  const fakeState = createFakeState(createMemoryStorage());
  const server = createFakeApiServer();
  const errorLog = [];
  let failingSqlPattern = null;
  let deferral = null;

  const execute = async (sql, parameters) => {
    if (deferral?.pattern.test(sql)) {
      await deferral.promise;
    }
    if (failingSqlPattern?.test(sql)) {
      throw new Error('database or disk is full');
    }
    return driver.execute(sql, parameters);
  };

  const services = {
    ...createFakeServices({
      fakeState,
      storage,
      fetchToken: async () => createId(),
    }),
    openSqliteDriver: async () => ({ ...driver, execute }),
    api: createApiClient({ adapter: server.adapter }),
    aiProviderName: AI_PROVIDER_NAME,
    photoLibrary: { pickPhotos: jest.fn() },
    createId,
    logError: createErrorLogger(entry => errorLog.push(entry)),
    GradientView: () => null,
  };

  return {
    services,
    fakeState,
    server,
    errorLog,
    executeSql: driver.execute,
    /** Makes every statement that matches `pattern` fail. Null ends the failures. */
    failSql: pattern => (failingSqlPattern = pattern),
    /** Blocks every statement that matches `pattern`, and returns the function that resumes them. */
    deferSql(pattern) {
      let resumeSql;
      deferral = {
        pattern,
        promise: new Promise(resolve => (resumeSql = resolve)),
      };
      return resumeSql;
    },
    /** Returns every byte that the app has stored, as text. */
    dumpStoredData: () =>
      Buffer.from(sqlJsDatabase.export()).toString('latin1') +
      [...storage.entries.values()].join(),
    listScheduledNotifications: screen =>
      fakeState
        .getState()
        .scheduledNotifications.filter(
          notification => notification.screen === screen,
        ),
  };
};
