CREATE TABLE reviews (
  id uuid PRIMARY KEY,
  order_id uuid NOT NULL,
  variant_id uuid NOT NULL,
  product_id uuid NOT NULL REFERENCES products,
  store_id uuid NOT NULL REFERENCES stores,
  buyer_id uuid NOT NULL REFERENCES users,
  stars integer NOT NULL CHECK (stars BETWEEN 1 AND 5),
  text text NOT NULL,
  photo_ids uuid[] NOT NULL,
  reply text,
  replied_at timestamptz,
  shown boolean NOT NULL DEFAULT true,
  created_at timestamptz NOT NULL,
  -- Buying a product again gives no second voice.
  UNIQUE (buyer_id, product_id),
  FOREIGN KEY (order_id, variant_id) REFERENCES order_lines
);
CREATE INDEX ON reviews (product_id, id) WHERE shown;
CREATE INDEX ON reviews (product_id, stars, id) WHERE shown;
CREATE INDEX ON reviews (product_id, id) WHERE shown AND photo_ids <> '{}';
CREATE INDEX ON reviews (store_id, id) WHERE shown;
CREATE INDEX ON reviews (store_id, stars, id) WHERE shown;
CREATE INDEX ON reviews (store_id, id) WHERE shown AND photo_ids <> '{}';
CREATE INDEX ON reviews (store_id, id) WHERE shown AND reply IS NULL;

-- How many shown reviews gave 1 to 5 stars. On the row itself, so that a list needs no join.
ALTER TABLE products ADD spread integer[] NOT NULL DEFAULT '{0,0,0,0,0}' CHECK (0 <= ALL (spread));
ALTER TABLE stores ADD spread integer[] NOT NULL DEFAULT '{0,0,0,0,0}' CHECK (0 <= ALL (spread));

CREATE FUNCTION rating_of(s integer[]) RETURNS json LANGUAGE sql STABLE
  RETURN CASE WHEN 0 < ANY (s) THEN json_build_object(
    'average', round(
      (s[1] + 2 * s[2] + 3 * s[3] + 4 * s[4] + 5.0 * s[5]) / (s[1] + s[2] + s[3] + s[4] + s[5]), 1),
    'count', s[1] + s[2] + s[3] + s[4] + s[5],
    'spread', s) END;
