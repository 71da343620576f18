const SELECT_MISSIONS = `
  SELECT id, template_id AS templateId, stage, status,
    checked_step_indexes AS checkedStepIndexes, week_key AS weekKey,
    started_at AS startedAt, ends_at AS endsAt, finished_at AS finishedAt
  FROM missions ORDER BY sequence`;

const UPSERT_MISSION = `
  INSERT INTO missions (
    id, template_id, stage, status, checked_step_indexes,
    week_key, started_at, ends_at, finished_at
  ) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)
  ON CONFLICT (id) DO UPDATE SET
    status = excluded.status,
    checked_step_indexes = excluded.checked_step_indexes,
    week_key = excluded.week_key,
    started_at = excluded.started_at,
    ends_at = excluded.ends_at,
    finished_at = excluded.finished_at`;

const buildUpsertStatement = mission => [
  UPSERT_MISSION,
  [
    mission.id,
    mission.templateId,
    mission.stage,
    mission.status,
    JSON.stringify(mission.checkedStepIndexes),
    mission.weekKey,
    mission.startedAt,
    mission.endsAt,
    mission.finishedAt,
  ],
];

export const createMissionRepository = database => ({
  async listMissions() {
    const rows = await database.execute(SELECT_MISSIONS);
    return rows.map(row => ({
      ...row,
      checkedStepIndexes: JSON.parse(row.checkedStepIndexes),
    }));
  },

  saveMission: mission =>
    database.runTransaction([buildUpsertStatement(mission)]),

  replacePlannedMissions: missions =>
    database.runTransaction([
      ["DELETE FROM missions WHERE status = 'planned'"],
      ...missions.map(buildUpsertStatement),
    ]),
});
