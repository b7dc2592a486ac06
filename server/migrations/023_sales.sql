ALTER TABLE stores ADD comparison_percent integer NOT NULL DEFAULT 15;

ALTER TABLE orders ADD is_sale boolean NOT NULL GENERATED ALWAYS AS (
  status <> 'cancelled' AND (payment_method = 'cod' OR payment_status IN ('paid', 'refunded'))
) STORED;

-- Orders that the tables below have yet to take in. A checkout only adds a row here, so it waits
-- for nobody. None of these tables has a foreign key, so summing locks nothing that trade needs.
CREATE TABLE unsummed_orders (store_id uuid NOT NULL, order_id uuid NOT NULL);
CREATE INDEX ON unsummed_orders (store_id);
INSERT INTO unsummed_orders SELECT store_id, id FROM orders WHERE is_sale;

CREATE FUNCTION note_changed_order() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO unsummed_orders VALUES (NEW.store_id, NEW.id);
  RETURN NULL;
END $$;

CREATE FUNCTION note_changed_line() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO unsummed_orders SELECT store_id, id FROM orders WHERE id = NEW.order_id;
  RETURN NULL;
END $$;

CREATE TRIGGER sale_made AFTER INSERT ON orders FOR EACH ROW
  WHEN (NEW.is_sale) EXECUTE FUNCTION note_changed_order();
CREATE TRIGGER sale_changed AFTER UPDATE ON orders FOR EACH ROW
  WHEN (NEW.is_sale <> OLD.is_sale OR NEW.address <> OLD.address)
  EXECUTE FUNCTION note_changed_order();
CREATE TRIGGER sale_refunded AFTER UPDATE OF returned_qty ON order_lines FOR EACH ROW
  EXECUTE FUNCTION note_changed_line();

-- What each order last added to the sums, product by product, so that it can be taken off again.
CREATE TABLE sales (
  order_id uuid NOT NULL,
  product_id uuid NOT NULL,
  store_id uuid NOT NULL,
  buyer_id uuid NOT NULL,
  at timestamptz NOT NULL,
  day date NOT NULL GENERATED ALWAYS AS ((at AT TIME ZONE 'Asia/Ho_Chi_Minh')::date) STORED,
  -- 1 on one row of each order, and 0 on its others.
  orders integer NOT NULL,
  units integer NOT NULL,
  revenue bigint NOT NULL,
  PRIMARY KEY (order_id, product_id)
);
CREATE INDEX ON sales (store_id, at);
CREATE INDEX ON sales (buyer_id, store_id);

CREATE TABLE sales_by_day (
  store_id uuid NOT NULL,
  day date NOT NULL,
  orders integer NOT NULL,
  revenue bigint NOT NULL,
  PRIMARY KEY (store_id, day)
);

CREATE TABLE sales_by_product (
  store_id uuid NOT NULL,
  day date NOT NULL,
  product_id uuid NOT NULL,
  units integer NOT NULL,
  revenue bigint NOT NULL,
  PRIMARY KEY (store_id, day, product_id)
);

CREATE TABLE customers (
  store_id uuid NOT NULL,
  buyer_id uuid NOT NULL,
  orders integer NOT NULL,
  spent bigint NOT NULL,
  first_at timestamptz NOT NULL,
  last_at timestamptz NOT NULL,
  last_order_id uuid NOT NULL,
  province_code text COLLATE "C" NOT NULL,
  -- What a search reads. The name and phone that are shown come from the last order itself.
  words text COLLATE "C" NOT NULL,
  PRIMARY KEY (buyer_id, store_id)
);
CREATE INDEX ON customers (store_id, spent, buyer_id);
CREATE INDEX ON customers (store_id, orders, buyer_id);
CREATE INDEX ON customers (store_id, last_at, buyer_id);
