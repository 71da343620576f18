const SELECT_MATCHES = `
  SELECT id, nickname, source_app, is_inbound, (
    SELECT json_group_array(
      json_object(
        'id', id, 'type', type, 'stage', stage, 'at', at,
        'scheduledFor', scheduled_for, 'endReason', end_reason
      ) ORDER BY position
    )
    FROM stage_events WHERE match_id = matches.id
  ) AS events
  FROM matches WHERE deleted_at IS NULL ORDER BY sequence`;

const UPSERT_MATCH = `
  INSERT INTO matches (id, nickname, source_app, is_inbound) VALUES (?, ?, ?, ?)
  ON CONFLICT (id) DO UPDATE SET
    nickname = excluded.nickname,
    source_app = excluded.source_app,
    is_inbound = excluded.is_inbound`;

const INSERT_EVENT = `
  INSERT INTO stage_events (
    match_id, position, id, type, stage, at, scheduled_for, end_reason
  ) VALUES (?, ?, ?, ?, ?, ?, ?, ?)`;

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
    [
      id,
      position,
      event.id,
      event.type,
      event.stage,
      event.at,
      event.scheduledFor,
      event.endReason,
    ],
  ]),
];

export const createMatchRepository = database => ({
  /** Lists the matches in the order that they were entered. */
  async listMatches() {
    const rows = await database.execute(SELECT_MATCHES);
    return rows.map(row => ({
      id: row.id,
      nickname: row.nickname,
      sourceApp: row.source_app,
      isInbound: Boolean(row.is_inbound),
      events: JSON.parse(row.events),
    }));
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
