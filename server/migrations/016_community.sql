CREATE TABLE groups (
  id uuid PRIMARY KEY,
  position integer GENERATED ALWAYS AS IDENTITY,
  subject text NOT NULL,
  name jsonb NOT NULL,
  about jsonb NOT NULL
);

CREATE TABLE group_members (
  group_id uuid NOT NULL REFERENCES groups,
  user_id uuid NOT NULL REFERENCES users,
  PRIMARY KEY (group_id, user_id)
);
CREATE INDEX ON group_members (user_id);

-- A reply is a post with a parent.
CREATE TABLE posts (
  id uuid PRIMARY KEY,
  group_id uuid NOT NULL REFERENCES groups,
  parent_id uuid REFERENCES posts,
  author_id uuid NOT NULL REFERENCES users,
  -- Empty once deleted. The row stays, and still counts towards its author's hourly limit.
  body text NOT NULL,
  taken_down boolean NOT NULL DEFAULT false,
  shown boolean NOT NULL GENERATED ALWAYS AS (body <> '' AND NOT taken_down) STORED,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON posts (group_id, id) WHERE shown AND parent_id IS NULL;
CREATE INDEX ON posts (parent_id, id) WHERE shown AND parent_id IS NOT NULL;
CREATE INDEX ON posts (author_id, created_at);

CREATE TABLE blocks (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  blocked_id uuid NOT NULL REFERENCES users CHECK (blocked_id <> user_id),
  created_at timestamptz NOT NULL,
  UNIQUE (user_id, blocked_id)
);
CREATE INDEX ON blocks (blocked_id);

CREATE SEQUENCE support_numbers START 1001;

CREATE TABLE support_requests (
  id uuid PRIMARY KEY,
  code text NOT NULL DEFAULT 'HT-' || nextval('support_numbers'),
  user_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL CHECK (kind IN ('media', 'finance')),
  note text NOT NULL,
  answer text,
  status text NOT NULL
    GENERATED ALWAYS AS (CASE WHEN answer IS NULL THEN 'open' ELSE 'closed' END) STORED,
  answered_at timestamptz,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON support_requests (user_id, id);
CREATE INDEX ON support_requests (status, id);

-- For the figures of a day.
CREATE INDEX ON orders (created_at);
CREATE INDEX ON receipts (at);
CREATE INDEX ON users (created_at);
CREATE INDEX ON memberships (created_at);
CREATE INDEX ON posts (created_at);
