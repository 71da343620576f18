const SELECT_ESTIMATE = `
  SELECT id, counts, created_at AS createdAt, status,
    acknowledged_status AS acknowledgedStatus
  FROM estimates`;

const INSERT_ESTIMATE = `
  INSERT INTO estimates (id, counts, created_at, status, acknowledged_status)
  VALUES (?, ?, ?, ?, ?)`;

/** Holds at most one estimate. */
export const createEstimateRepository = database => ({
  async findEstimate() {
    const [row] = await database.execute(SELECT_ESTIMATE);
    return row ? { ...row, counts: JSON.parse(row.counts) } : null;
  },

  saveEstimate: ({ id, counts, createdAt, status, acknowledgedStatus }) =>
    database.runTransaction([
      ['DELETE FROM estimates'],
      [
        INSERT_ESTIMATE,
        [id, JSON.stringify(counts), createdAt, status, acknowledgedStatus],
      ],
    ]),
});
