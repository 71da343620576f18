import { Mutex } from 'async-mutex';
import { AppError } from '../../domain/common/AppError';
import { MIGRATIONS } from './migrations';

/**
 * @typedef {object} SqliteDriver
 * @property {(sql: string, parameters?: Array<string | number | null>) => Promise<object[]>} execute
 * @property {() => void} close
 */

export const CONNECTION_PRAGMAS = [
  'PRAGMA foreign_keys = ON',
  // Overwrites deleted content, so no deleted nickname stays in the file.
  'PRAGMA secure_delete = ON',
  // Android may have no writable directory for SQLite's temporary files.
  'PRAGMA temp_store = MEMORY',
];

const executeTransaction = async (driver, statements) => {
  await driver.execute('BEGIN');
  try {
    for (const [sql, parameters] of statements) {
      await driver.execute(sql, parameters);
    }
    await driver.execute('COMMIT');
  } catch (error) {
    // On a full disk SQLite has already rolled back, and ROLLBACK then fails.
    await driver.execute('ROLLBACK').catch(() => {});
    throw error;
  }
};

/** Serializes calls, because a statement joins whichever transaction is open. */
const createDatabase = driver => {
  const mutex = new Mutex();
  return {
    execute: (sql, parameters) =>
      mutex.runExclusive(() => driver.execute(sql, parameters)),

    /** Runs `[sql, parameters]` statements atomically. Throws `write_failed`. */
    runTransaction: statements =>
      mutex
        .runExclusive(() => executeTransaction(driver, statements))
        .catch(cause => {
          throw new AppError(
            'write_failed',
            `transaction failed: statementCount=${statements.length}`,
            { cause },
          );
        }),

    /** Rewrites the file without its free pages. */
    vacuumFile: () => mutex.runExclusive(() => driver.execute('VACUUM')),

    close: driver.close,
  };
};

const applyMigrations = async database => {
  const [{ user_version: version }] = await database.execute(
    'PRAGMA user_version',
  );
  if (version > MIGRATIONS.length) {
    throw new AppError(
      'database_too_new',
      `user_version=${version} exceeds the supported ${MIGRATIONS.length}`,
    );
  }
  for (let index = version; index < MIGRATIONS.length; index += 1) {
    await database.runTransaction([
      ...MIGRATIONS[index].map(sql => [sql]),
      [`PRAGMA user_version = ${index + 1}`],
    ]);
  }
};

/** @param {() => Promise<SqliteDriver>} openDriver */
export const openDatabase = async openDriver => {
  const database = createDatabase(await openDriver());
  try {
    for (const pragma of CONNECTION_PRAGMAS) {
      await database.execute(pragma);
    }
    await applyMigrations(database);
    return database;
  } catch (error) {
    database.close();
    throw error;
  }
};
