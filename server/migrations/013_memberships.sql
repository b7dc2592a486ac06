-- A plan's length never changes, so a receipt for it always buys the same days.
CREATE TABLE membership_plans (
  id text PRIMARY KEY GENERATED ALWAYS AS (years::text || '-year') STORED,
  years integer NOT NULL CHECK (years > 0),
  price bigint NOT NULL CHECK (price >= 360000 * years),
  on_sale boolean NOT NULL
);
INSERT INTO membership_plans (years, price, on_sale) VALUES (1, 360000, true);

CREATE TABLE membership_settings (referrals_on boolean NOT NULL);
INSERT INTO membership_settings VALUES (true);

ALTER TABLE users ADD member_reminder_at timestamptz;
CREATE INDEX ON users (member_reminder_at) WHERE member_reminder_at IS NOT NULL;

-- One purchase or renewal. Its user's row is the lock on it and on its commission.
CREATE TABLE memberships (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  plan text NOT NULL REFERENCES membership_plans,
  price bigint NOT NULL CHECK (price > 0),
  starts_at date NOT NULL,
  ends_at date NOT NULL CHECK (ends_at > starts_at),
  referrer_id uuid REFERENCES users CHECK (referrer_id <> user_id),
  channel text NOT NULL CHECK (channel IN ('billing', 'transfer')),
  -- What the billing service or the bank calls the payment.
  reference text NOT NULL,
  -- The bank's own report of the transfer, whether it came before or after.
  receipt_id uuid UNIQUE REFERENCES receipts,
  created_at timestamptz NOT NULL,
  refunded_at timestamptz,
  -- Null when the money went back some other way.
  refund_id uuid UNIQUE REFERENCES transfers,
  UNIQUE (channel, reference)
);
CREATE INDEX ON memberships (user_id, id);
CREATE INDEX ON memberships (created_at) WHERE channel = 'transfer' AND receipt_id IS NULL;

CREATE TABLE commissions (
  id uuid PRIMARY KEY REFERENCES memberships,
  referrer_id uuid NOT NULL REFERENCES users,
  amount bigint NOT NULL CHECK (amount >= 0),
  payable_at timestamptz NOT NULL,
  payout_id uuid REFERENCES transfers,
  reversed_at timestamptz,
  -- The payout that it came off, if it was taken back after being added to one.
  charged_payout_id uuid REFERENCES transfers
);
CREATE INDEX ON commissions (referrer_id, id);
CREATE INDEX ON commissions (payable_at) WHERE payout_id IS NULL AND reversed_at IS NULL;
CREATE INDEX ON commissions (payout_id) WHERE payout_id IS NOT NULL;
CREATE INDEX ON commissions (charged_payout_id) WHERE charged_payout_id IS NOT NULL;

-- The most that a member saves on a variant in stock, in ten-thousandths of its price.
ALTER TABLE search_entries ADD member_discount integer;
CREATE INDEX ON search_entries (member_discount, position)
  WHERE on_sale AND member_discount IS NOT NULL;
