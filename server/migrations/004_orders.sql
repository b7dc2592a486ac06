CREATE TABLE cart_items (
  user_id uuid NOT NULL REFERENCES users,
  variant_id uuid NOT NULL REFERENCES variants,
  qty integer NOT NULL CHECK (qty > 0),
  position bigint GENERATED ALWAYS AS IDENTITY,
  PRIMARY KEY (user_id, variant_id)
);

-- A checkout's row is also the lock on its orders, their payments and their money.
CREATE TABLE checkouts (
  id uuid PRIMARY KEY,
  buyer_id uuid NOT NULL REFERENCES users,
  payment_failed boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);

CREATE SEQUENCE order_numbers START 10001;

CREATE TABLE orders (
  id uuid PRIMARY KEY,
  code text NOT NULL UNIQUE DEFAULT 'TX-' || nextval('order_numbers'),
  checkout_id uuid NOT NULL REFERENCES checkouts,
  buyer_id uuid NOT NULL REFERENCES users,
  store_id uuid NOT NULL REFERENCES stores,
  address jsonb NOT NULL,
  note text NOT NULL,
  weight_grams bigint NOT NULL,
  subtotal bigint NOT NULL CHECK (subtotal > 0),
  shipping_fee bigint NOT NULL CHECK (shipping_fee >= 0),
  total bigint NOT NULL GENERATED ALWAYS AS (subtotal + shipping_fee) STORED,
  payment_method text NOT NULL CHECK (payment_method IN ('bank', 'ewallet', 'cod')),
  payment_status text NOT NULL DEFAULT 'unpaid'
    CHECK (payment_status IN ('unpaid', 'paid', 'refunded', 'failed')),
  status text NOT NULL DEFAULT 'pending' CHECK (status IN
    ('pending', 'confirmed', 'shipped', 'delivered', 'completed', 'cancelled', 'returning', 'returned')),
  longest_return_days integer NOT NULL,
  deadline timestamptz,
  handed_over_at timestamptz,
  delivered_at timestamptz,
  refused_at timestamptz,
  awaits_restock boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  UNIQUE (checkout_id, store_id)
);
CREATE INDEX ON orders (buyer_id, status, id);
CREATE INDEX ON orders (store_id, status, id);
CREATE INDEX ON orders (deadline, id) WHERE deadline IS NOT NULL;
CREATE INDEX ON orders (buyer_id, refused_at) WHERE refused_at IS NOT NULL;

CREATE TABLE order_lines (
  order_id uuid NOT NULL REFERENCES orders,
  variant_id uuid NOT NULL REFERENCES variants,
  position integer NOT NULL,
  product_id uuid NOT NULL,
  title text NOT NULL,
  label text NOT NULL,
  image_id uuid,
  price bigint NOT NULL,
  unit_price bigint NOT NULL CHECK (unit_price > 0 AND unit_price <= price),
  qty integer NOT NULL CHECK (qty > 0),
  return_days integer NOT NULL,
  PRIMARY KEY (order_id, variant_id)
);

CREATE TABLE order_events (
  order_id uuid NOT NULL REFERENCES orders,
  position bigint GENERATED ALWAYS AS IDENTITY,
  code text NOT NULL,
  note text NOT NULL,
  at timestamptz NOT NULL,
  PRIMARY KEY (order_id, position)
);

-- The units that an order holds. Releasing deletes the row, so it can happen only once.
CREATE TABLE reservations (
  order_id uuid NOT NULL,
  variant_id uuid NOT NULL,
  qty integer NOT NULL CHECK (qty > 0),
  PRIMARY KEY (order_id, variant_id),
  FOREIGN KEY (order_id, variant_id) REFERENCES order_lines
);

-- A variant's available stock is the sum of its rows here.
CREATE TABLE stock_ledger (
  variant_id uuid NOT NULL REFERENCES variants,
  position bigint GENERATED ALWAYS AS IDENTITY,
  change integer NOT NULL CHECK (change <> 0),
  reason text NOT NULL CHECK (reason IN ('listed', 'adjusted', 'reserved', 'released', 'returned')),
  order_id uuid,
  at timestamptz NOT NULL,
  PRIMARY KEY (variant_id, position)
);
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON stock_ledger
  EXECUTE FUNCTION refuse_change();
