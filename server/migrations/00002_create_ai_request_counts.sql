-- +goose Up
CREATE TABLE ai_request_counts (
    subject_hash   bytea       PRIMARY KEY,
    request_count  bigint      NOT NULL,
    window_ends_at timestamptz NOT NULL
);

-- +goose Down
DROP TABLE ai_request_counts;
