import { createTestDevice } from '../../../test/support/createTestDevice';
import { MIGRATIONS } from './migrations';
import { openDatabase } from './openDatabase';

test('migrates a new database to the latest version', async () => {
  const device = await createTestDevice();

  await openDatabase(device.services.openSqliteDriver);

  expect(await device.executeSql('PRAGMA user_version')).toEqual([
    { user_version: MIGRATIONS.length },
  ]);
});

test('a migration that fails halfway leaves nothing behind', async () => {
  const device = await createTestDevice();
  device.failSql(/CREATE TABLE missions/);

  await expect(openDatabase(device.services.openSqliteDriver)).rejects.toThrow(
    'write_failed',
  );

  expect(await device.executeSql('SELECT name FROM sqlite_schema')).toEqual([]);
});
