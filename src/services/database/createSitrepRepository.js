const SELECT_SITREPS =
  'SELECT week_key, report, is_read FROM sitreps ORDER BY week_key DESC';

const INSERT_SITREP = `
  INSERT INTO sitreps (week_key, report, created_at, is_read)
  VALUES (?, ?, ?, 0)`;

export const createSitrepRepository = database => ({
  /** Newest first. */
  async listSitreps() {
    const rows = await database.execute(SELECT_SITREPS);
    return rows.map(row => ({
      ...JSON.parse(row.report),
      weekKey: row.week_key,
      isRead: Boolean(row.is_read),
    }));
  },

  insertSitreps: (sitreps, createdAt) =>
    database.runTransaction(
      sitreps.map(({ weekKey, ...report }) => [
        INSERT_SITREP,
        [weekKey, JSON.stringify(report), createdAt],
      ]),
    ),

  deleteSitrepsFrom: weekKey =>
    database.runTransaction([
      ['DELETE FROM sitreps WHERE week_key >= ?', [weekKey]],
    ]),

  markSitrepRead: weekKey =>
    database.runTransaction([
      ['UPDATE sitreps SET is_read = 1 WHERE week_key = ?', [weekKey]],
    ]),
});
