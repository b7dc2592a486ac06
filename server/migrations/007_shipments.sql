-- Written before the carrier is asked, so that a booking is never made and then forgotten.
-- An order's parcel has the order's id, which is the reference that the carrier books under.
CREATE TABLE shipments (
  id uuid PRIMARY KEY,
  order_id uuid NOT NULL REFERENCES orders,
  parcel jsonb NOT NULL,
  tracking_code text UNIQUE,
  outcome text CHECK (outcome IN ('delivered', 'returned_to_sender', 'lost', 'cancelled')),
  -- When to ask the carrier next, when it last answered, and when it last did not.
  check_at timestamptz,
  checked_at timestamptz,
  unanswered_at timestamptz,
  cash_due_at timestamptz
);
CREATE INDEX ON shipments (check_at) WHERE check_at IS NOT NULL;
CREATE INDEX ON shipments (cash_due_at) WHERE cash_due_at IS NOT NULL;

CREATE TABLE carrier_events (
  shipment_id uuid NOT NULL REFERENCES shipments,
  event_id text NOT NULL,
  code text NOT NULL,
  amount bigint CHECK (amount > 0),
  at timestamptz NOT NULL,
  PRIMARY KEY (shipment_id, event_id)
);
-- These happen to a parcel once, under whatever id they are sent again.
CREATE UNIQUE INDEX once_per_parcel ON carrier_events (shipment_id, code)
  WHERE code IN ('picked_up', 'delivered', 'returned_to_sender', 'lost');
