-- A user has one thread. Its row is the lock on its messages.
CREATE TABLE chat_threads (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL UNIQUE REFERENCES users,
  -- What operators and the audit log call it, so that the log names nobody.
  code text NOT NULL,
  mode text NOT NULL DEFAULT 'bot' CHECK (mode IN ('bot', 'human')),
  last_position int NOT NULL DEFAULT 0,
  -- The position at which the mode last changed; 0 until a person is first asked for.
  mode_position int NOT NULL DEFAULT 0,
  last_message_at timestamptz NOT NULL,
  -- What the assistant needs to understand a follow-up.
  memory jsonb,
  waiting_since timestamptz CHECK (waiting_since IS NULL OR mode = 'human'),
  operator_id uuid REFERENCES users,
  reply_unseen boolean NOT NULL DEFAULT false,
  notify_at timestamptz,
  minute_began_at timestamptz NOT NULL,
  sent_in_minute int NOT NULL DEFAULT 0
);
CREATE INDEX ON chat_threads (waiting_since) WHERE waiting_since IS NOT NULL;
CREATE INDEX ON chat_threads (mode) WHERE mode_position > 0;
CREATE INDEX ON chat_threads (notify_at) WHERE notify_at IS NOT NULL;

CREATE TABLE chat_messages (
  id uuid PRIMARY KEY,
  thread_id uuid NOT NULL REFERENCES chat_threads,
  position int NOT NULL,
  author text NOT NULL CHECK (author IN ('user', 'assistant', 'operator', 'system')),
  operator_id uuid REFERENCES users,
  client_id text,
  reply_to uuid UNIQUE REFERENCES chat_messages,
  text text NOT NULL,
  details jsonb NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (thread_id, position),
  UNIQUE (thread_id, client_id)
);

CREATE INDEX operators ON users (id) WHERE 'operator' = ANY (roles);
