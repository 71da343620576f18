const INSERT_READ_MARK = `
  INSERT INTO sitrep_read_marks (week_key) VALUES (?) ON CONFLICT DO NOTHING`;

export const createSitrepRepository = database => ({
  async listReadWeekKeys() {
    const rows = await database.execute(
      'SELECT week_key FROM sitrep_read_marks',
    );
    return rows.map(row => row.week_key);
  },

  saveReadMark: weekKey =>
    database.runTransaction([[INSERT_READ_MARK, [weekKey]]]),
});
