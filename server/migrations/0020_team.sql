-- One row for each file in STORAGE_DIRECTORY, named by its id. The row is inserted before the
-- upload starts, and the cleanup job removes the file once nothing references the row.
CREATE TABLE stored_files (
    id uuid PRIMARY KEY,
    mime_type text NOT NULL,
    created_at timestamptz NOT NULL
);

-- A deleted account keeps its row, so that comments and activity keep their author's name.
ALTER TABLE users
    DROP COLUMN avatar_url,
    ADD COLUMN avatar_file_id uuid UNIQUE REFERENCES stored_files,
    ADD COLUMN deleted_at timestamptz;
ALTER TABLE users
    ADD COLUMN avatar_url text GENERATED ALWAYS AS ('/avatars/' || avatar_file_id::text) STORED;

CREATE INDEX ON invites (email);

CREATE TABLE password_resets (
    code_hash bytea PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON password_resets (user_id);

CREATE TABLE throttle_counters (
    -- A hash of the action and of who attempts it.
    key bytea PRIMARY KEY,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);

-- A body holds a code, so a row is deleted as soon as it is sent.
CREATE TABLE email_outbox (
    id uuid PRIMARY KEY,
    invite_id uuid UNIQUE REFERENCES invites ON DELETE CASCADE,
    recipient text NOT NULL,
    subject text NOT NULL,
    body text NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    next_attempt_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE TABLE comments (
    id uuid PRIMARY KEY,
    -- Assigned under the project lock, so it follows commit order within a project.
    position bigint GENERATED ALWAYS AS IDENTITY,
    project_id uuid NOT NULL,
    item_id uuid NOT NULL REFERENCES items ON DELETE CASCADE,
    author_id uuid NOT NULL REFERENCES users,
    -- The feed entry that quotes the comment.
    activity_id uuid NOT NULL,
    body text NOT NULL,
    mentions uuid[] NOT NULL,
    created_at timestamptz NOT NULL,
    edited_at timestamptz
);
CREATE INDEX ON comments (item_id, position);

-- Lets a repeated DELETE reach its stored response, and keeps a late create from reviving a comment.
CREATE TABLE comment_tombstones (
    id uuid PRIMARY KEY,
    project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE
);
CREATE INDEX ON comment_tombstones (project_id);

CREATE TABLE attachments (
    id uuid PRIMARY KEY,
    position bigint GENERATED ALWAYS AS IDENTITY,
    comment_id uuid NOT NULL REFERENCES comments ON DELETE CASCADE,
    file_id uuid NOT NULL UNIQUE REFERENCES stored_files,
    file_name text NOT NULL,
    size_bytes bigint NOT NULL
);
CREATE INDEX ON attachments (comment_id);

CREATE TYPE notification_kind AS ENUM ('mention', 'assigned');

-- The item's columns are copies and have no foreign key, so a notification outlives its item.
CREATE TABLE notifications (
    id uuid PRIMARY KEY,
    position bigint GENERATED ALWAYS AS IDENTITY,
    user_id uuid NOT NULL REFERENCES users,
    actor_id uuid NOT NULL REFERENCES users,
    kind notification_kind NOT NULL,
    project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
    item_id uuid NOT NULL,
    item_type item_type NOT NULL,
    item_number integer NOT NULL,
    item_title text NOT NULL,
    comment_id uuid,
    read boolean NOT NULL DEFAULT false,
    at timestamptz NOT NULL,
    UNIQUE (comment_id, user_id)
);
CREATE INDEX ON notifications (user_id, position);
CREATE INDEX ON notifications (project_id);
