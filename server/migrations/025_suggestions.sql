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

-- The model. It names products by their position in search_entries, which is shorter than an id.
CREATE TABLE product_neighbours (
  item bigint PRIMARY KEY,
  items bigint[] NOT NULL,
  weights real[] NOT NULL,
  built_at timestamptz NOT NULL
);

-- One row. The server that moves it on is the one that rebuilds the model.
CREATE TABLE neighbours_built (started_at timestamptz NOT NULL);
INSERT INTO neighbours_built VALUES ('epoch');
