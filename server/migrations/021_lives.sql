CREATE TABLE lives (
  id uuid PRIMARY KEY,
  store_id uuid NOT NULL REFERENCES stores,
  title text NOT NULL,
  ai_reply boolean NOT NULL,
  pinned_product_ids uuid[] NOT NULL,
  -- All that were ever pinned on air. A product's number is its place here.
  numbered_product_ids uuid[] NOT NULL CHECK (numbered_product_ids @> pinned_product_ids),
  shown_product_id uuid CHECK (shown_product_id = ANY (pinned_product_ids) OR shown_product_id IS NULL),
  status text NOT NULL DEFAULT 'scheduled' CHECK (status IN ('scheduled', 'live', 'ended')),
  signal boolean NOT NULL DEFAULT false,
  peak_viewers integer NOT NULL DEFAULT 0,
  scheduled_at timestamptz,
  started_at timestamptz,
  ended_at timestamptz,
  ended_by text CHECK (ended_by IN ('seller', 'silence', 'operator')),
  -- It ends then unless video arrives.
  deadline timestamptz CHECK ((deadline IS NULL) = (status = 'ended'))
);
CREATE UNIQUE INDEX one_on_air ON lives (store_id) WHERE status = 'live';
CREATE INDEX ON lives (store_id, id);
CREATE INDEX ON lives (status, id);

-- A viewer's row is the lock on their comments in that stream.
CREATE TABLE live_viewers (
  live_id uuid NOT NULL REFERENCES lives,
  user_id uuid NOT NULL REFERENCES users,
  joined_at timestamptz NOT NULL,
  banned boolean NOT NULL DEFAULT false,
  PRIMARY KEY (live_id, user_id)
);
CREATE INDEX ON live_viewers (user_id);

-- How many watch through each server process. The count of one that dies runs out.
CREATE UNLOGGED TABLE live_presence (
  live_id uuid NOT NULL,
  process_id uuid NOT NULL,
  viewers integer NOT NULL,
  counts_until timestamptz NOT NULL,
  PRIMARY KEY (live_id, process_id)
);

CREATE TABLE live_reminders (
  live_id uuid NOT NULL REFERENCES lives,
  user_id uuid NOT NULL REFERENCES users,
  PRIMARY KEY (live_id, user_id)
);
CREATE INDEX ON live_reminders (user_id);

CREATE TABLE live_comments (
  id uuid PRIMARY KEY,
  live_id uuid NOT NULL REFERENCES lives,
  author_id uuid REFERENCES users,
  text text NOT NULL,
  reply_to uuid REFERENCES live_comments ON DELETE SET NULL,
  -- An auto-reply has no author, and shares this with those that say the same.
  gist text CHECK ((gist IS NULL) <> (author_id IS NULL)),
  needs_seller boolean NOT NULL DEFAULT false,
  hidden boolean NOT NULL DEFAULT false,
  -- The lines that it put in its author's cart, until they are undone.
  added jsonb NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON live_comments (live_id, id) WHERE NOT hidden;
CREATE INDEX ON live_comments (author_id, created_at);
CREATE INDEX ON live_comments (live_id, gist, created_at) WHERE gist IS NOT NULL;
CREATE INDEX ON live_comments (reply_to) WHERE reply_to IS NOT NULL;
