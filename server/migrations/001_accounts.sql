CREATE TABLE users (
  id uuid PRIMARY KEY,
  phone text NOT NULL UNIQUE,
  display_name text NOT NULL DEFAULT '',
  roles text[] NOT NULL DEFAULT '{buyer}' CHECK (roles <@ '{buyer,seller,operator}'),
  member_until date,
  referral_code text NOT NULL UNIQUE,
  email text,
  language text NOT NULL CHECK (language IN ('vi', 'en')),
  created_at timestamptz NOT NULL
);

CREATE TABLE one_time_codes (
  id uuid PRIMARY KEY,
  holder text NOT NULL,
  client text NOT NULL,
  code_hash text NOT NULL,
  tries integer NOT NULL DEFAULT 0,
  used boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON one_time_codes (holder, created_at);
CREATE INDEX ON one_time_codes (client, created_at);

-- One row is one family of refresh tokens. A token is the row's id and a generation, signed.
CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  generation integer NOT NULL DEFAULT 1,
  previous_generation integer,
  rotated_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE addresses (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  place jsonb NOT NULL,
  is_default boolean NOT NULL DEFAULT false
);
CREATE INDEX ON addresses (user_id);
CREATE UNIQUE INDEX one_default_address ON addresses (user_id) WHERE is_default;

-- The first answer to each request that carried an Idempotency-Key.
CREATE TABLE first_answers (
  user_id uuid NOT NULL,
  request text NOT NULL,
  key text NOT NULL,
  answer json NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, key, request)
);
CREATE INDEX ON first_answers (created_at);

CREATE TABLE uploads (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users,
  visibility text NOT NULL DEFAULT 'unused'
    CHECK (visibility IN ('unused', 'private', 'public', 'discarded')),
  created_at timestamptz NOT NULL
);
CREATE INDEX ON uploads (owner_id, created_at) WHERE visibility IN ('unused', 'discarded');

CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% is append-only', TG_TABLE_NAME;
END $$;

CREATE TABLE audit_log (
  id uuid PRIMARY KEY,
  operator_id uuid REFERENCES users,
  action text NOT NULL,
  subject_id uuid,
  subject text NOT NULL,
  note text NOT NULL,
  at timestamptz NOT NULL
);
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_log
  EXECUTE FUNCTION refuse_change();
