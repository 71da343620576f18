const initSqlJs = require('sql.js');
const { createSqlJsDriver } = require('../../dev/createSqlJsDriver');
const {
  createMatchRepository,
} = require('../../src/services/database/createMatchRepository');
const { openDatabase } = require('../../src/services/database/openDatabase');

/** Replaces the preview's database file with the `bytes` array. */
const writeDatabaseFile = (page, bytes) =>
  page.evaluate(
    content =>
      new Promise(resolve => {
        indexedDB.open('keyval-store').onsuccess = ({ target }) => {
          const transaction = target.result.transaction('keyval', 'readwrite');
          transaction
            .objectStore('keyval')
            .put(new Uint8Array(content), 'dateward.sqlite');
          transaction.oncomplete = () => resolve();
        };
      }),
    bytes,
  );

/** Skips Welcome, and restarts the app with `matches` from `test/support/builders` as its log. */
const seedMatches = async (app, matches) => {
  const SQL = await initSqlJs();
  const sqlJsDatabase = new SQL.Database();
  const database = await openDatabase(async () =>
    createSqlJsDriver(sqlJsDatabase),
  );
  await createMatchRepository(database).saveMatches(matches);
  await app.pressControl('Skip and start logging');
  await app.getControl('Log your first match').waitFor();
  await writeDatabaseFile(app.page, [...sqlJsDatabase.export()]);
  await app.page.reload();
};

module.exports = { seedMatches, writeDatabaseFile };
