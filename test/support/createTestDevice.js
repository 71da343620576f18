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

  const execute = (sql, parameters) =>
    failingSqlPattern?.test(sql)
      ? Promise.reject(new Error('database or disk is full'))
      : driver.execute(sql, parameters);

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
