CREATE TYPE activity_kind AS ENUM
    ('created', 'status_changed', 'commented', 'planned', 'points_changed');
CREATE TYPE plan_target AS ENUM ('sprint', 'release');

CREATE TABLE activities (
    id uuid PRIMARY KEY,
    -- Assigned under the project lock, so it follows commit order within a project.
    position bigint GENERATED ALWAYS AS IDENTITY,
    project_id uuid NOT NULL,
    item_id uuid NOT NULL REFERENCES items ON DELETE CASCADE,
    actor_id uuid NOT NULL REFERENCES users,
    kind activity_kind NOT NULL,
    from_value text,
    to_value text,
    plan_target plan_target,
    -- The sprints and releases that held the item before or after the change.
    scope_ids uuid[] NOT NULL,
    at timestamptz NOT NULL
);
CREATE INDEX ON activities (project_id, position);
CREATE INDEX ON activities (item_id);

-- The end-of-day points of a sprint or release. A day without a row equals the row before it.
CREATE TABLE points_snapshots (
    -- A sprint id or a release id.
    scope_id uuid NOT NULL,
    date date NOT NULL,
    project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
    remaining_points integer NOT NULL,
    total_points integer NOT NULL,
    PRIMARY KEY (scope_id, date)
);

-- The two tables below are copies. item_id has no foreign key, so they outlive the item.

-- The stories that a sprint held when it started.
CREATE TABLE sprint_commitments (
    sprint_id uuid NOT NULL REFERENCES sprints ON DELETE CASCADE,
    item_id uuid NOT NULL,
    number integer NOT NULL,
    title text NOT NULL,
    points integer,
    PRIMARY KEY (sprint_id, item_id)
);

-- The stories, tasks and issues that a sprint held when it closed.
CREATE TABLE sprint_result_items (
    sprint_id uuid NOT NULL REFERENCES sprints ON DELETE CASCADE,
    item_id uuid NOT NULL,
    type item_type NOT NULL,
    number integer NOT NULL,
    title text NOT NULL,
    status item_status NOT NULL,
    points integer,
    severity item_severity,
    assignee_id uuid,
    parent_id uuid,
    rank text COLLATE "C" NOT NULL,
    PRIMARY KEY (sprint_id, item_id)
);
