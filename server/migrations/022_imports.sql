-- What a seller's own files call a product and its variants. An import finds them again by these.
ALTER TABLE products ADD code text;
CREATE INDEX ON products (store_id, lower(code)) WHERE code IS NOT NULL;
CREATE INDEX ON products (store_id, lower(title));

CREATE TABLE skus (
  variant_id uuid PRIMARY KEY REFERENCES variants,
  store_id uuid NOT NULL,
  sku text NOT NULL
);
CREATE INDEX ON skus (store_id, lower(sku));

CREATE TABLE imports (
  id uuid PRIMARY KEY,
  store_id uuid NOT NULL REFERENCES stores,
  status text NOT NULL DEFAULT 'previewed'
    CHECK (status IN ('previewed', 'applying', 'publishing', 'done', 'failed')),
  preview jsonb NOT NULL,
  choices jsonb NOT NULL DEFAULT '{}',
  -- How many of its products the present step has been through.
  progress integer NOT NULL DEFAULT 0,
  added integer NOT NULL DEFAULT 0,
  updated integer NOT NULL DEFAULT 0,
  failures integer NOT NULL DEFAULT 0,
  due_at timestamptz,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON imports (store_id, id);
CREATE UNIQUE INDEX one_running_import ON imports (store_id) WHERE due_at IS NOT NULL;

-- The products that were read from the file, which itself is never kept.
CREATE TABLE import_batches (
  import_id uuid NOT NULL REFERENCES imports ON DELETE CASCADE,
  -- How many products come before it.
  start integer NOT NULL,
  size integer NOT NULL,
  -- Once it is applied, these give way to the ids.
  products json,
  product_ids uuid[] NOT NULL DEFAULT '{}',
  PRIMARY KEY (import_id, start)
);

CREATE TABLE import_problems (
  import_id uuid NOT NULL REFERENCES imports ON DELETE CASCADE,
  line integer NOT NULL,
  id bigint GENERATED ALWAYS AS IDENTITY,
  fault json NOT NULL,
  PRIMARY KEY (import_id, line, id)
);

-- Links that have yet to be fetched.
CREATE TABLE import_pictures (
  product_id uuid PRIMARY KEY REFERENCES products,
  import_id uuid NOT NULL REFERENCES imports ON DELETE CASCADE,
  line integer NOT NULL,
  links text[] NOT NULL,
  publish boolean NOT NULL,
  due_at timestamptz NOT NULL
);
CREATE INDEX ON import_pictures (import_id);
CREATE INDEX ON import_pictures (line);

ALTER TABLE stock_ledger DROP CONSTRAINT stock_ledger_reason_check, ADD CHECK (
  reason IN ('listed', 'adjusted', 'restocked', 'imported', 'reserved', 'released', 'returned'));

-- Units that are sold and have not left the shelf.
CREATE FUNCTION unshipped_units(store uuid) RETURNS TABLE (variant_id uuid, units bigint)
  LANGUAGE sql STABLE AS $$
  SELECT r.variant_id, sum(r.qty) FROM orders o JOIN reservations r ON r.order_id = o.id
  WHERE o.store_id = store AND o.status IN ('pending', 'confirmed') AND o.handed_over_at IS NULL
  GROUP BY r.variant_id
$$;

-- A variant's stock and last ledger row when its seller was last told that it is low.
CREATE TABLE stock_alerts (
  variant_id uuid PRIMARY KEY REFERENCES variants,
  stock integer NOT NULL,
  position bigint NOT NULL
);

-- One row: when sales were last checked for low stock.
CREATE TABLE stock_watched (until timestamptz NOT NULL);
INSERT INTO stock_watched VALUES ('epoch');
