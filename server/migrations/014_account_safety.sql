-- A deleted user keeps a row with an empty phone, because orders and the books refer to it.
ALTER TABLE users
  ADD deleted boolean NOT NULL GENERATED ALWAYS AS (phone = '') STORED,
  ADD payment_method text CHECK (payment_method IN ('bank', 'ewallet', 'cod')),
  DROP CONSTRAINT users_phone_key;
CREATE UNIQUE INDEX one_user_per_phone ON users (phone) WHERE NOT deleted;

ALTER TABLE sessions ADD device text NOT NULL DEFAULT '';

CREATE TABLE muted_notices (
  user_id uuid NOT NULL REFERENCES users,
  topic text NOT NULL CHECK (topic <> 'security'),
  channel text NOT NULL CHECK (channel IN ('app', 'email')),
  PRIMARY KEY (user_id, topic, channel)
);

-- An account at an identity provider that signs a user in.
CREATE TABLE identities (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  issuer text NOT NULL,
  subject text NOT NULL,
  label text NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (issuer, subject)
);
CREATE INDEX ON identities (user_id);

-- For finding one user's data.
CREATE INDEX ON uploads (owner_id);
CREATE INDEX ON shipments (order_id);
CREATE INDEX ON origin_scans (user_id) WHERE user_id IS NOT NULL;
CREATE INDEX ON users (id) WHERE 'operator' = ANY (roles);

CREATE INDEX ON audit_log (subject_id, at);
