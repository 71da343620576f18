/** A `SqliteDriver` on a sql.js database, which stays usable after `close`, as a file would. */
export const createSqlJsDriver = sqlJsDatabase => ({
  async execute(sql, parameters = []) {
    const statement = sqlJsDatabase.prepare(sql, parameters);
    try {
      const rows = [];
      while (statement.step()) {
        rows.push(statement.getAsObject());
      }
      return rows;
    } finally {
      statement.free();
    }
  },
  close: () => {},
});
