-- One row for each reported thing, however many complain of it.
CREATE TABLE reports (
  id uuid PRIMARY KEY,
  kind text NOT NULL,
  subject text NOT NULL,
  -- The thing as it was when first reported, so that an edit hides nothing.
  exhibit jsonb NOT NULL,
  status text NOT NULL DEFAULT 'open'
    CHECK (status IN ('open', 'taken_down', 'dismissed', 'restored')),
  note text NOT NULL DEFAULT '',
  created_at timestamptz NOT NULL,
  decided_at timestamptz
);
CREATE UNIQUE INDEX one_open_report ON reports (kind, subject) WHERE status = 'open';
CREATE INDEX ON reports ((status = 'open'), id);

CREATE TABLE complaints (
  report_id uuid NOT NULL REFERENCES reports,
  -- A user's id, or a keyed hash of a guest's network address.
  reporter text NOT NULL,
  user_id uuid REFERENCES users,
  reason text NOT NULL,
  note text NOT NULL,
  at timestamptz NOT NULL,
  PRIMARY KEY (report_id, reporter, reason, note)
);
CREATE INDEX ON complaints (reporter, at);

ALTER TABLE products ADD taken_down_for text,
  ADD CHECK (taken_down_for IS NULL OR status <> 'active');
