-- +goose Up

-- There is no timestamp column: an upload time could link a row to a proxy's access log.
CREATE TABLE benchmark_uploads (
    install_id      uuid    NOT NULL,
    week_key        text    NOT NULL,
    matched_count   integer NOT NULL,
    opened_count    integer NOT NULL,
    replied_count   integer NOT NULL,
    sustained_count integer NOT NULL,
    asked_out_count integer NOT NULL,
    met_up_count    integer NOT NULL,
    PRIMARY KEY (install_id, week_key)
);

CREATE VIEW weekly_stage_totals AS
SELECT
    week_key,
    count(*)             AS install_count,
    sum(matched_count)   AS matched_count,
    sum(opened_count)    AS opened_count,
    sum(replied_count)   AS replied_count,
    sum(sustained_count) AS sustained_count,
    sum(asked_out_count) AS asked_out_count,
    sum(met_up_count)    AS met_up_count
FROM benchmark_uploads
GROUP BY week_key;

-- +goose Down
DROP VIEW weekly_stage_totals;
DROP TABLE benchmark_uploads;
