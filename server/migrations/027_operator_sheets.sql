-- Sheets from the bank and the carrier, which an operator uploads.
CREATE TABLE sheet_uploads (
  id uuid PRIMARY KEY,
  kind text NOT NULL,
  name text NOT NULL,
  status text NOT NULL CHECK (status IN ('unmapped', 'previewed', 'applying', 'applied')),
  -- Dropped once it is applied.
  bytes bytea,
  -- The sheet and line that the header was found on.
  header_at jsonb NOT NULL,
  columns jsonb NOT NULL,
  mapping jsonb NOT NULL,
  created_at timestamptz NOT NULL
);

CREATE TABLE sheet_findings (
  sheet_id uuid NOT NULL REFERENCES sheet_uploads ON DELETE CASCADE,
  line integer NOT NULL,
  outcome text NOT NULL,
  subject text NOT NULL,
  at timestamptz,
  has_time boolean NOT NULL,
  amount bigint,
  detail text NOT NULL,
  note jsonb,
  -- 'due' changes something when it is applied, and 'done' has.
  step text NOT NULL CHECK (step IN ('none', 'due', 'done')),
  PRIMARY KEY (sheet_id, line)
);

CREATE TABLE sheet_mappings (
  kind text NOT NULL,
  -- A digest of a header's headings, in any order.
  signature text NOT NULL,
  mapping jsonb NOT NULL,
  PRIMARY KEY (kind, signature)
);
