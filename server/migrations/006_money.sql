-- Each movement is two rows that add up to zero. An account's balance is the sum of its rows.
CREATE TABLE ledger (
  movement_id uuid NOT NULL,
  account text NOT NULL,
  subject_id uuid NOT NULL,
  amount bigint NOT NULL CHECK (amount <> 0),
  reason text NOT NULL,
  at timestamptz NOT NULL,
  PRIMARY KEY (subject_id, account, movement_id)
);
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON ledger
  EXECUTE FUNCTION refuse_change();

-- One attempt to pay what a checkout owes.
CREATE TABLE payments (
  id uuid PRIMARY KEY,
  checkout_id uuid NOT NULL REFERENCES checkouts,
  channel text NOT NULL CHECK (channel IN ('transfer', 'gateway')),
  reference text NOT NULL UNIQUE,
  amount bigint NOT NULL CHECK (amount > 0),
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'paid', 'failed', 'replaced')),
  expires_at timestamptz NOT NULL,
  -- When to ask the gateway next. Null once it has had its last word.
  check_at timestamptz,
  -- When it was last asked and did not answer.
  unanswered_at timestamptz,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON payments (checkout_id);
CREATE UNIQUE INDEX one_open_payment ON payments (checkout_id) WHERE status = 'open';
CREATE INDEX ON payments (check_at) WHERE check_at IS NOT NULL;

-- Money that reached the operator from a buyer.
CREATE TABLE receipts (
  id uuid PRIMARY KEY,
  channel text NOT NULL CHECK (channel IN ('transfer', 'gateway')),
  event_id text NOT NULL,
  payment_id uuid REFERENCES payments,
  checkout_id uuid REFERENCES checkouts,
  amount bigint NOT NULL CHECK (amount > 0),
  memo text NOT NULL,
  at timestamptz NOT NULL,
  UNIQUE (channel, event_id)
);
CREATE INDEX ON receipts (checkout_id);

CREATE SEQUENCE transfer_numbers START 10001;

-- Money owed to a user: a payout when the reason is 'earnings', otherwise a refund.
CREATE TABLE transfers (
  id uuid PRIMARY KEY,
  memo text NOT NULL DEFAULT 'TAN XUONG ' || nextval('transfer_numbers'),
  user_id uuid NOT NULL REFERENCES users,
  reason text NOT NULL,
  is_payout boolean NOT NULL GENERATED ALWAYS AS (reason = 'earnings') STORED,
  amount bigint NOT NULL,
  status text NOT NULL DEFAULT 'due' CHECK (status IN ('due', 'sending', 'paid')),
  -- The one payout of a user that new earnings are added to.
  collecting boolean NOT NULL DEFAULT false,
  order_id uuid REFERENCES orders,
  -- The wallet payment that a refund goes back to, instead of a bank account.
  receipt_id uuid REFERENCES receipts,
  batch_id uuid,
  sent_to jsonb,
  note text NOT NULL DEFAULT '',
  created_at timestamptz NOT NULL,
  paid_at timestamptz,
  CHECK (amount > 0 OR collecting),
  CHECK (status = 'due' OR NOT collecting)
);
CREATE UNIQUE INDEX one_collecting_payout ON transfers (user_id) WHERE collecting;
CREATE INDEX ON transfers (is_payout, id);
CREATE INDEX ON transfers (is_payout, status, id);
CREATE INDEX ON transfers (user_id, is_payout, id);
CREATE INDEX ON transfers (order_id) WHERE order_id IS NOT NULL;
CREATE INDEX ON transfers (receipt_id) WHERE receipt_id IS NOT NULL;
CREATE INDEX ON transfers (batch_id) WHERE batch_id IS NOT NULL;

ALTER TABLE orders ADD payout_id uuid REFERENCES transfers;
CREATE INDEX ON orders (payout_id) WHERE payout_id IS NOT NULL;
CREATE INDEX held_orders ON orders (store_id)
  WHERE payment_status = 'paid' AND status <> 'cancelled' AND payout_id IS NULL;
CREATE INDEX earning_orders ON orders (store_id, id)
  WHERE (payment_status = 'paid' AND status <> 'cancelled') OR payout_id IS NOT NULL;

-- What needs an operator's decision.
CREATE TABLE cases (
  id uuid PRIMARY KEY,
  kind text NOT NULL,
  subject_id uuid NOT NULL,
  order_id uuid REFERENCES orders,
  amount bigint NOT NULL,
  detail text NOT NULL,
  remedy text,
  note text NOT NULL DEFAULT '',
  created_at timestamptz NOT NULL,
  closed_at timestamptz
);
CREATE UNIQUE INDEX one_open_case ON cases (subject_id, kind) WHERE closed_at IS NULL;
CREATE INDEX ON cases (order_id) WHERE remedy = 'cover';
CREATE INDEX ON cases (id) WHERE closed_at IS NULL;

CREATE TABLE bank_accounts (
  user_id uuid PRIMARY KEY REFERENCES users,
  account jsonb NOT NULL,
  held_until timestamptz
);
