const SELECT_TABLE_NAMES = `
  SELECT name FROM sqlite_schema
  WHERE type = 'table' AND name NOT LIKE 'sqlite%'`;

export const deleteAllRows = async database => {
  const tables = await database.execute(SELECT_TABLE_NAMES);
  await database.runTransaction([
    ['PRAGMA defer_foreign_keys = ON'],
    ...tables.map(({ name }) => [`DELETE FROM "${name}"`]),
  ]);
};
