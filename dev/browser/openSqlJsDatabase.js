import initSqlJs from 'sql.js';

/** Opens `bytes`, or an empty database without them. */
export const openSqlJsDatabase = async bytes => {
  const SQL = await initSqlJs({ locateFile: () => '/preview/sql.wasm' });
  return new SQL.Database(bytes);
};
