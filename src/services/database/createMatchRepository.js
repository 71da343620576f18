const SELECT_MATCHES = `
  SELECT id, nickname, source_app, is_inbound
  FROM matches WHERE deleted_at IS NULL ORDER BY sequence`;

const SELECT_EVENTS = `
  SELECT match_id, id, type, stage, at
  FROM stage_events ORDER BY match_id, position`;

const UPSERT_MATCH = `
  INSERT INTO matches (id, nickname, source_app, is_inbound) VALUES (?, ?, ?, ?)
  ON CONFLICT (id) DO UPDATE SET
    nickname = excluded.nickname,
    source_app = excluded.source_app,
    is_inbound = excluded.is_inbound`;

const INSERT_EVENT = `
  INSERT INTO stage_events (match_id, position, id, type, stage, at)
  VALUES (?, ?, ?, ?, ?, ?)`;

const DELETE_EVENTS = 'DELETE FROM stage_events WHERE match_id = ?';

const MARK_DELETED = `
  UPDATE matches SET nickname = NULL, source_app = NULL, deleted_at = ?
  WHERE id = ?`;

const buildSaveStatements = ({
  id,
  nickname,
  sourceApp,
  isInbound,
  events,
}) => [
  [UPSERT_MATCH, [id, nickname, sourceApp, Number(isInbound)]],
  [DELETE_EVENTS, [id]],
  ...events.map((event, position) => [
    INSERT_EVENT,
    [id, position, event.id, event.type, event.stage, event.at],
  ]),
];

export const createMatchRepository = database => ({
  /** Lists the matches in the order that they were entered. */
  async listMatches() {
    const matchesById = new Map();
    for (const row of await database.execute(SELECT_MATCHES)) {
      matchesById.set(row.id, {
        id: row.id,
        nickname: row.nickname,
        sourceApp: row.source_app,
        isInbound: Boolean(row.is_inbound),
        events: [],
      });
    }
    for (const row of await database.execute(SELECT_EVENTS)) {
      const { id, type, stage, at } = row;
      matchesById.get(row.match_id).events.push({ id, type, stage, at });
    }
    return [...matchesById.values()];
  },

  /** Inserts or replaces each match with its events, in one transaction. */
  saveMatches: matches =>
    database.runTransaction(matches.flatMap(buildSaveStatements)),

  deleteMatch: (matchId, deletedAt) =>
    database.runTransaction([
      [DELETE_EVENTS, [matchId]],
      [MARK_DELETED, [deletedAt, matchId]],
    ]),
});
