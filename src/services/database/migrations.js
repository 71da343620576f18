/**
 * Migration n takes `PRAGMA user_version` from n − 1 to n, in one transaction.
 * A released migration is never edited: append another.
 */
export const MIGRATIONS = [
  [
    `CREATE TABLE matches (
      sequence INTEGER PRIMARY KEY,
      id TEXT NOT NULL UNIQUE,
      nickname TEXT,
      source_app TEXT,
      is_inbound INTEGER NOT NULL,
      deleted_at INTEGER,
      CHECK ((nickname IS NULL) = (deleted_at IS NOT NULL))
    )`,
    `CREATE TABLE stage_events (
      match_id TEXT NOT NULL REFERENCES matches (id),
      position INTEGER NOT NULL,
      id TEXT NOT NULL,
      type TEXT NOT NULL CHECK (type IN ('reached', 'ended')),
      stage TEXT NOT NULL CHECK (
        stage IN ('matched', 'opened', 'replied', 'sustained', 'asked_out', 'met_up')
      ),
      at INTEGER NOT NULL,
      PRIMARY KEY (match_id, position)
    ) WITHOUT ROWID`,
    `CREATE TABLE estimates (
      id TEXT PRIMARY KEY,
      counts TEXT NOT NULL,
      created_at INTEGER NOT NULL,
      status TEXT NOT NULL CHECK (status IN ('open', 'confirmed', 'replaced', 'expired')),
      acknowledged_status TEXT NOT NULL
    )`,
    `CREATE TABLE missions (
      sequence INTEGER PRIMARY KEY,
      id TEXT NOT NULL UNIQUE,
      template_id TEXT NOT NULL,
      stage TEXT NOT NULL,
      status TEXT NOT NULL CHECK (status IN ('planned', 'active', 'completed', 'abandoned')),
      checked_step_indexes TEXT NOT NULL,
      week_key TEXT,
      started_at INTEGER,
      ends_at INTEGER,
      finished_at INTEGER
    )`,
    `CREATE UNIQUE INDEX one_active_mission_per_stage
      ON missions (stage) WHERE status = 'active'`,
    `CREATE TABLE sitreps (
      week_key TEXT PRIMARY KEY,
      report TEXT NOT NULL,
      created_at INTEGER NOT NULL,
      is_read INTEGER NOT NULL
    )`,
  ],
  [
    // SQLite cannot alter a CHECK constraint, so the table is rebuilt.
    'ALTER TABLE stage_events RENAME TO stage_events_1',
    `CREATE TABLE stage_events (
      match_id TEXT NOT NULL REFERENCES matches (id),
      position INTEGER NOT NULL,
      id TEXT NOT NULL,
      type TEXT NOT NULL CHECK (type IN ('reached', 'extended', 'ended')),
      stage TEXT NOT NULL CHECK (
        stage IN ('matched', 'opened', 'replied', 'sustained', 'asked_out', 'met_up')
      ),
      at INTEGER NOT NULL,
      scheduled_for INTEGER,
      end_reason TEXT CHECK (
        end_reason IN ('no_response', 'declined', 'cancelled', 'withdrawn', 'spam')
      ),
      CHECK (scheduled_for IS NULL OR type = 'extended'),
      CHECK (end_reason IS NULL OR type = 'ended'),
      PRIMARY KEY (match_id, position)
    ) WITHOUT ROWID`,
    `INSERT INTO stage_events (match_id, position, id, type, stage, at)
      SELECT match_id, position, id, type, stage, at FROM stage_events_1`,
    'DROP TABLE stage_events_1',
    "UPDATE estimates SET status = 'open' WHERE status = 'expired'",
  ],
  [
    'CREATE TABLE sitrep_read_marks (week_key TEXT PRIMARY KEY) WITHOUT ROWID',
    `INSERT INTO sitrep_read_marks (week_key)
      SELECT week_key FROM sitreps WHERE is_read = 1`,
    'DROP TABLE sitreps',
  ],
];
