-- Parcels refused by accounts that have since been deleted. Each is kept while it counts against COD.
CREATE TABLE former_refusals (
  -- Keyed by the server's secret, because a plain hash of a phone number is undone in a moment.
  phone_hash text NOT NULL,
  refused_at timestamptz NOT NULL
);
CREATE INDEX ON former_refusals (phone_hash, refused_at);
CREATE INDEX ON former_refusals (refused_at);
