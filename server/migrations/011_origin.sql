CREATE TABLE origin_codes (
  code text PRIMARY KEY,
  order_id uuid NOT NULL UNIQUE REFERENCES orders,
  -- When its label was first printed.
  packed_at timestamptz NOT NULL
);

-- The first time that each device checked a code.
CREATE TABLE origin_scans (
  code text NOT NULL REFERENCES origin_codes,
  device_id uuid NOT NULL,
  position bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid REFERENCES users,
  -- By the factory itself or an operator.
  by_staff boolean NOT NULL,
  at timestamptz NOT NULL,
  PRIMARY KEY (code, device_id)
);
