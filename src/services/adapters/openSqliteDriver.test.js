import { open } from '@op-engineering/op-sqlite';
import initSqlJs from 'sql.js';
import { openSqliteDriver } from './openSqliteDriver';

jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn() }));

const createFakeConnection = database => ({
  execute: async (sql, parameters) => {
    const statement = database.prepare(sql, parameters);
    const rows = [];
    while (statement.step()) {
      rows.push(statement.getAsObject());
    }
    statement.free();
    return { rows, rowsAffected: database.getRowsModified() };
  },
  close: jest.fn(),
});

let connection;
let driver;

beforeEach(async () => {
  const { Database } = await initSqlJs();
  connection = createFakeConnection(new Database());
  open.mockReset().mockReturnValue(connection);
  driver = await openSqliteDriver();
  await driver.execute('CREATE TABLE events (name TEXT, at INTEGER)');
});

test('opens dateward.sqlite in the default directory', () => {
  expect(open.mock.calls).toEqual([[{ name: 'dateward.sqlite' }]]);
});

test('rejects when the database cannot be opened', async () => {
  open.mockImplementation(() => {
    throw new Error('[op-sqlite] could not open database');
  });

  await expect(openSqliteDriver()).rejects.toThrow('could not open database');
});

test('resolves a query to one object per row', async () => {
  await driver.execute('INSERT INTO events VALUES (?, ?), (?, ?)', [
    'opened',
    1,
    null,
    2,
  ]);

  const rows = await driver.execute('SELECT * FROM events ORDER BY at');

  expect(rows).toEqual([
    { name: 'opened', at: 1 },
    { name: null, at: 2 },
  ]);
});

test('resolves a statement without rows to an empty array', async () => {
  expect(await driver.execute('VACUUM')).toEqual([]);
});

test('rejects when a statement fails', async () => {
  await expect(driver.execute('SELECT * FROM missing')).rejects.toThrow(
    'no such table',
  );
});

test('closes the connection', () => {
  driver.close();

  expect(connection.close).toHaveBeenCalledTimes(1);
});
