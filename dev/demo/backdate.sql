-- Moves the demo project's writes to the days on which timeline.js scheduled them.
-- :history is {projectId, instants: [{actual, backdated, date}], snapshots}.

SELECT :'history'::jsonb ->> 'projectId' AS project_id \gset

CREATE TEMPORARY TABLE instants AS
SELECT * FROM jsonb_to_recordset(:'history'::jsonb -> 'instants')
    AS instant (actual timestamptz, backdated timestamptz, date date);

CREATE FUNCTION pg_temp.backdate_instant(instant timestamptz) RETURNS timestamptz LANGUAGE sql AS
$$ SELECT coalesce((SELECT backdated FROM instants WHERE actual = instant), instant) $$;

UPDATE items
SET created_at = pg_temp.backdate_instant(created_at),
    updated_at = pg_temp.backdate_instant(updated_at),
    done_at = pg_temp.backdate_instant(done_at),
    field_changes = '{}'
WHERE project_id = :'project_id';

UPDATE activities SET at = backdated FROM instants WHERE project_id = :'project_id' AND at = actual;

UPDATE sprints SET started_at = backdated, started_on = date
FROM instants WHERE project_id = :'project_id' AND started_at = actual;

UPDATE sprints SET closed_at = backdated, closed_on = date
FROM instants WHERE project_id = :'project_id' AND closed_at = actual;

UPDATE releases SET released_at = backdated, released_on = date
FROM instants WHERE project_id = :'project_id' AND released_at = actual;

DELETE FROM points_snapshots WHERE project_id = :'project_id';

INSERT INTO points_snapshots (scope_id, date, project_id, remaining_points, total_points)
SELECT scope_id, date, :'project_id', remaining_points, total_points
FROM jsonb_populate_recordset(NULL::points_snapshots, :'history'::jsonb -> 'snapshots');

DELETE FROM sprint_issue_counts USING sprints
WHERE sprint_id = sprints.id AND project_id = :'project_id' AND date > closed_on;

UPDATE sprint_issue_counts
SET (opened_count, fixed_count) = (
    SELECT count(*) FILTER (WHERE (created_at AT TIME ZONE time_zone)::date BETWEEN start_date AND date),
           count(*) FILTER (WHERE (done_at AT TIME ZONE time_zone)::date BETWEEN start_date AND date)
    FROM items WHERE project_id = projects.id AND type = 'issue')
FROM sprints JOIN projects ON projects.id = project_id
WHERE sprint_id = sprints.id AND projects.id = :'project_id';
