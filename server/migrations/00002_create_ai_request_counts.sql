-- +goose Up

-- Unlogged, so an AI request never waits for a disk flush and no hash reaches the WAL archive.
-- A crash or failover empties the table, which only resets the hourly limits.
CREATE UNLOGGED TABLE ai_request_counts (
    subject_hash   bytea       PRIMARY KEY,
    request_count  bigint      NOT NULL,
    window_ends_at timestamptz NOT NULL
);

-- +goose Down
DROP TABLE ai_request_counts;
