import { open } from '@op-engineering/op-sqlite';

const DATABASE_FILE_NAME = 'dateward.sqlite';

/**
 * Opens the database in op-sqlite's default directory, which both platforms
 * include in the device backup.
 *
 * `execute(sql, parameters)` runs one statement and resolves to its rows. Calls
 * share one connection and join any open transaction, so the caller serializes
 * them. A number outside the 32-bit range is bound as REAL: store epoch
 * milliseconds in INTEGER columns, which convert them back without loss.
 */
export const openSqliteDriver = async () => {
  const connection = open({ name: DATABASE_FILE_NAME });

  return {
    execute: async (sql, parameters = []) => {
      const { rows } = await connection.execute(sql, parameters);
      return rows;
    },
    close: () => connection.close(),
  };
};
