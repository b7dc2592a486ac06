CREATE TABLE notifications (
  user_id uuid NOT NULL REFERENCES users,
  id uuid NOT NULL,
  notice jsonb NOT NULL,
  read boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON notifications (user_id) WHERE NOT read;
