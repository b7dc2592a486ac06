-- A return is locked by its order's checkout.
CREATE TABLE returns (
  id uuid PRIMARY KEY,
  order_id uuid NOT NULL REFERENCES orders,
  buyer_id uuid NOT NULL REFERENCES users,
  store_id uuid NOT NULL REFERENCES stores,
  reason text NOT NULL,
  reason_code text NOT NULL,
  note text NOT NULL,
  photo_ids uuid[] NOT NULL,
  seller_photo_ids uuid[] NOT NULL DEFAULT '{}',
  refund_vnd bigint NOT NULL CHECK (refund_vnd > 0),
  refund_account jsonb,
  stage text NOT NULL,
  deadline timestamptz,
  was_disputed boolean NOT NULL DEFAULT false,
  awaits_restock boolean NOT NULL DEFAULT false,
  -- The payout that the refund came off, when the order had already been paid out.
  charged_payout_id uuid REFERENCES transfers,
  charged_carrier boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON returns (order_id);
CREATE INDEX ON returns (buyer_id, stage, id);
CREATE INDEX ON returns (store_id, stage, id);
CREATE INDEX ON returns (stage, id) WHERE was_disputed;
CREATE INDEX ON returns (charged_payout_id) WHERE charged_payout_id IS NOT NULL;
CREATE INDEX ON returns (deadline) WHERE deadline IS NOT NULL;

CREATE TABLE return_lines (
  return_id uuid NOT NULL REFERENCES returns,
  variant_id uuid NOT NULL REFERENCES variants,
  qty integer NOT NULL CHECK (qty > 0),
  PRIMARY KEY (return_id, variant_id)
);

CREATE TABLE return_events (
  return_id uuid NOT NULL REFERENCES returns,
  position bigint GENERATED ALWAYS AS IDENTITY,
  code text NOT NULL,
  note text NOT NULL,
  at timestamptz NOT NULL,
  PRIMARY KEY (return_id, position)
);

-- Claimed: cannot be asked for again. Of those, returned have had their refund granted, refused
-- were turned down by an operator, and the rest are in an open return.
ALTER TABLE order_lines
  ADD claimed_qty integer NOT NULL DEFAULT 0,
  ADD returned_qty integer NOT NULL DEFAULT 0,
  ADD refused_qty integer NOT NULL DEFAULT 0 CHECK (refused_qty >= 0),
  ADD CHECK (0 <= returned_qty AND claimed_qty BETWEEN returned_qty + refused_qty AND qty);

ALTER TABLE orders
  ADD resting_status text,
  ADD refunded_vnd bigint NOT NULL DEFAULT 0,
  ADD CHECK (refunded_vnd BETWEEN 0 AND subtotal);

ALTER TABLE transfers
  ADD return_id uuid REFERENCES returns,
  -- Given for this refund alone, in place of the user's saved account.
  ADD account jsonb;

ALTER TABLE shipments ADD fee_vnd bigint NOT NULL DEFAULT 0;
