-- +goose Up

-- Uploads are unauthenticated, so the view omits the rows that one person is unlikely to produce.
-- A count can exceed the previous stage's, because matches from earlier weeks also advance.
CREATE OR REPLACE VIEW weekly_stage_totals AS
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
WHERE matched_count   <= 200
  AND opened_count    <= matched_count + 30
  AND replied_count   <= opened_count + 20
  AND sustained_count <= replied_count + 10
  AND asked_out_count <= sustained_count + 10
  AND met_up_count    <= least(asked_out_count + 7, 14)
  AND week_key COLLATE "C" <= to_char(now() + interval '1 day', 'IYYY-"W"IW')
GROUP BY week_key;

-- +goose Down
CREATE OR REPLACE VIEW weekly_stage_totals AS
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
