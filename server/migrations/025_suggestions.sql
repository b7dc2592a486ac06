-- The first two words of the thing's name, without accents.
ALTER TABLE search_entries ADD kind text COLLATE "C" NOT NULL DEFAULT '';
CREATE INDEX ON search_entries (kind, category, sold, position) WHERE on_sale AND in_stock;

ALTER TABLE cart_items ADD added_at timestamptz NOT NULL DEFAULT now();

CREATE INDEX ON stores (verified_at) WHERE status = 'approved';
CREATE INDEX ON stores USING gin (array_to_tsvector(array_remove(string_to_array(folded_name, ' '), '')))
  WITH (fastupdate = off) WHERE status = 'approved';

-- A user without a row has the defaults.
CREATE TABLE history_choices (
  user_id uuid PRIMARY KEY REFERENCES users,
  personal boolean NOT NULL DEFAULT true,
  views boolean,
  cleared_at timestamptz,
  changed_at timestamptz NOT NULL
);

CREATE TABLE viewed_products (
  user_id uuid NOT NULL REFERENCES users,
  product_id uuid NOT NULL REFERENCES products,
  at timestamptz NOT NULL,
  PRIMARY KEY (user_id, product_id)
);
CREATE INDEX ON viewed_products (user_id, at);

-- What suggestions may know of a user: their latest products, each once, with `age` 1 for the last.
-- It reads the orders, the cart and the views themselves, so it is never behind them.
CREATE FUNCTION history_of(shopper uuid)
  RETURNS TABLE (product_id uuid, act text, age bigint) LANGUAGE sql STABLE AS $$
  SELECT product_id, (ARRAY['ordered', 'carted', 'viewed'])[min(act)] AS act,
    row_number() OVER (ORDER BY max(at) DESC, product_id) AS age
  FROM (
    SELECT l.product_id, 1 AS act, o.created_at AS at FROM (
      SELECT id, created_at FROM orders WHERE buyer_id = shopper AND status <> 'cancelled'
      ORDER BY created_at DESC LIMIT 100) o,
      LATERAL (SELECT product_id FROM order_lines WHERE order_id = o.id LIMIT 100) l
    UNION ALL
    SELECT (SELECT product_id FROM variants WHERE id = variant_id), 2, added_at
    FROM cart_items WHERE user_id = shopper
    UNION ALL (
      SELECT product_id, 3, at FROM viewed_products WHERE user_id = shopper
      ORDER BY at DESC LIMIT 100)
  ) acts
  WHERE NOT EXISTS (
    SELECT FROM history_choices WHERE user_id = shopper AND (NOT personal OR at <= cleared_at))
  GROUP BY product_id ORDER BY age LIMIT 100
$$;

-- The model. It names products by their position in search_entries, which is shorter than an id.
-- The lists are kept as the JSON that every request reads.
CREATE TABLE product_neighbours (
  item bigint PRIMARY KEY,
  items json NOT NULL,
  weights json NOT NULL,
  built_at timestamptz NOT NULL
);

-- One row. The server that moves it on is the one that rebuilds the model.
CREATE TABLE neighbours_built (started_at timestamptz NOT NULL);
INSERT INTO neighbours_built VALUES ('epoch');
