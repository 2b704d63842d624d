-- A `version` column holds the project version that last changed its row.

CREATE TABLE projects (
    id uuid PRIMARY KEY,
    workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
    name text NOT NULL,
    key text NOT NULL,
    time_zone text NOT NULL,
    next_number integer NOT NULL DEFAULT 1,
    version bigint NOT NULL DEFAULT 1,
    -- The version at which a membership or a member's profile last changed.
    members_version bigint NOT NULL DEFAULT 1,
    -- The last day on which a pull wrote the daily snapshots.
    snapshot_date date,
    created_at timestamptz NOT NULL,
    CONSTRAINT projects_key_unique UNIQUE (workspace_id, key)
);

CREATE TYPE sprint_state AS ENUM ('planned', 'active', 'closed');

CREATE TABLE sprints (
    id uuid PRIMARY KEY,
    project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
    name text NOT NULL,
    goal text NOT NULL,
    start_date date NOT NULL,
    end_date date NOT NULL CHECK (end_date > start_date),
    state sprint_state NOT NULL DEFAULT 'planned',
    started_at timestamptz,
    closed_at timestamptz,
    -- The days of started_at and closed_at, fixed so that a new time zone cannot move them.
    started_on date,
    closed_on date,
    committed_points integer,
    total_points integer,
    done_points integer,
    version bigint NOT NULL
);
CREATE INDEX ON sprints (project_id, version);
CREATE UNIQUE INDEX sprints_one_active ON sprints (project_id) WHERE state = 'active';

CREATE TYPE release_state AS ENUM ('open', 'released');

CREATE TABLE releases (
    id uuid PRIMARY KEY,
    project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
    name text NOT NULL,
    start_date date NOT NULL,
    due_date date,
    state release_state NOT NULL DEFAULT 'open',
    released_at timestamptz,
    version bigint NOT NULL
);
CREATE INDEX ON releases (project_id, version);

CREATE TYPE item_type AS ENUM ('story', 'task', 'issue');
CREATE TYPE item_status AS ENUM ('todo', 'in_progress', 'done', 'open', 'fixed', 'closed');
CREATE TYPE item_severity AS ENUM ('low', 'medium', 'high', 'critical');

CREATE TABLE items (
    id uuid PRIMARY KEY,
    project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
    type item_type NOT NULL,
    number integer NOT NULL,
    title text NOT NULL,
    description text NOT NULL,
    status item_status NOT NULL,
    -- Fractional-index keys sort by byte. A locale collation would put 'Zz' after 'a0'.
    rank text COLLATE "C" NOT NULL,
    assignee_id uuid REFERENCES users,
    points integer,
    severity item_severity,
    parent_id uuid REFERENCES items,
    sprint_id uuid REFERENCES sprints,
    release_id uuid REFERENCES releases,
    created_by uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    done_at timestamptz,
    comment_count integer NOT NULL DEFAULT 0,
    -- {"<field>": {"at", "userId", "clientId"}}: the last change of each edited field.
    field_changes jsonb NOT NULL DEFAULT '{}',
    version bigint NOT NULL,
    CHECK ((type = 'task') = (parent_id IS NOT NULL)),
    -- number leads so that the planner never picks this index for a project_id filter.
    UNIQUE (number, project_id)
);
CREATE INDEX ON items (project_id, version);
CREATE INDEX ON items (project_id, rank);
CREATE INDEX ON items (parent_id) WHERE parent_id IS NOT NULL;
CREATE INDEX ON items (sprint_id) WHERE sprint_id IS NOT NULL;
CREATE INDEX ON items (release_id) WHERE release_id IS NOT NULL;

CREATE TYPE record_type AS ENUM ('item', 'sprint', 'release', 'member');

CREATE TABLE tombstones (
    id uuid NOT NULL,
    type record_type NOT NULL,
    project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
    version bigint NOT NULL,
    PRIMARY KEY (id, type, project_id)
);
CREATE INDEX ON tombstones (project_id, version);

-- The last successful queued write of each client, replayed when the client repeats it.
CREATE TABLE client_writes (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    client_id uuid NOT NULL,
    sequence bigint NOT NULL,
    project_id uuid NOT NULL,
    project_version bigint NOT NULL,
    status integer NOT NULL,
    body text,
    PRIMARY KEY (user_id, client_id)
);

CREATE FUNCTION is_finished(status item_status) RETURNS boolean
    LANGUAGE sql IMMUTABLE AS $$ SELECT status IN ('done', 'fixed', 'closed') $$;

-- The updated_at of an item that changes at `now`. It is strictly increasing.
CREATE FUNCTION next_updated_at(previous timestamptz, now timestamptz) RETURNS timestamptz
    LANGUAGE sql STABLE AS $$ SELECT greatest(now, previous + interval '1 microsecond') $$;

-- One entry of items.field_changes.
CREATE FUNCTION build_field_change(field text, at timestamptz, user_id uuid, client_id uuid)
    RETURNS jsonb LANGUAGE sql STABLE AS $$
    SELECT jsonb_build_object(
        field, jsonb_build_object('at', at, 'userId', user_id, 'clientId', client_id))
$$;
