CREATE TABLE users (
    id uuid PRIMARY KEY,
    -- Stored trimmed and in lowercase.
    email text NOT NULL CONSTRAINT users_email_unique UNIQUE,
    display_name text NOT NULL,
    password_hash text NOT NULL,
    avatar_url text,
    created_at timestamptz NOT NULL
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE workspaces (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    created_by uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL
);

CREATE TYPE member_role AS ENUM ('admin', 'member');

CREATE TABLE memberships (
    workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users,
    role member_role NOT NULL,
    PRIMARY KEY (workspace_id, user_id)
);
CREATE INDEX ON memberships (user_id);

CREATE TABLE invites (
    id uuid PRIMARY KEY,
    workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
    email text NOT NULL,
    code_hash bytea NOT NULL UNIQUE,
    invited_by uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL,
    UNIQUE (workspace_id, email)
);
