-- The day of released_at, fixed so that a new time zone cannot move it.
ALTER TABLE releases ADD COLUMN released_on date;

-- Set on the items that came from a file, whose creation is not work of the team.
ALTER TABLE items ADD COLUMN imported_at timestamptz;

-- The running totals of a sprint's issue chart, copied when the sprint closes.
CREATE TABLE sprint_issue_counts (
    sprint_id uuid NOT NULL REFERENCES sprints ON DELETE CASCADE,
    date date NOT NULL,
    opened_count integer NOT NULL,
    fixed_count integer NOT NULL,
    PRIMARY KEY (sprint_id, date)
);
