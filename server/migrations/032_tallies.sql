-- Counts and totals that would otherwise read a whole history. Triggers only add to tally_changes,
-- so no two writers wait for each other, and a sweep folds those rows into tallies.
CREATE TABLE tallies (
  kind text COLLATE "C" NOT NULL,
  subject_id uuid NOT NULL,
  -- Empty unless the subject's total is kept in parts.
  part text COLLATE "C" NOT NULL,
  amount bigint NOT NULL,
  PRIMARY KEY (subject_id, kind, part)
);
CREATE INDEX ON tallies (subject_id, amount DESC, part) WHERE kind = 'asked back';

CREATE TABLE tally_changes (LIKE tallies);
CREATE INDEX ON tally_changes (subject_id, kind);

CREATE FUNCTION tally(wanted text, subject uuid) RETURNS bigint LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN (
    SELECT coalesce(sum(amount), 0) FROM (TABLE tallies UNION ALL TABLE tally_changes) t
    WHERE subject_id = subject AND kind = wanted);
END $$;

-- What one row adds, table by table.
CREATE FUNCTION tallies_of(p products) RETURNS SETOF tallies LANGUAGE sql STABLE AS $$
  SELECT 'on sale', p.store_id, '', 1::bigint WHERE p.status = 'active'
$$;
CREATE FUNCTION tallies_of(m group_members) RETURNS SETOF tallies LANGUAGE sql STABLE AS $$
  SELECT 'members', m.group_id, '', 1::bigint
$$;
CREATE FUNCTION tallies_of(r reviews) RETURNS SETOF tallies LANGUAGE sql STABLE AS $$
  SELECT 'unanswered', r.store_id, '', 1::bigint WHERE r.shown AND r.reply IS NULL
$$;
CREATE FUNCTION tallies_of(t transfers) RETURNS SETOF tallies LANGUAGE sql STABLE AS $$
  SELECT 'paid out', t.user_id, '', t.amount WHERE t.is_payout AND t.status = 'paid'
$$;
CREATE FUNCTION tallies_of(c commissions) RETURNS SETOF tallies LANGUAGE sql STABLE AS $$
  SELECT kind, c.referrer_id, '', amount
  FROM (VALUES ('commissions', 1), ('commission', c.amount)) AS added (kind, amount)
  WHERE c.reversed_at IS NULL
$$;
CREATE FUNCTION tallies_of(l return_lines) RETURNS SETOF tallies LANGUAGE sql STABLE AS $$
  SELECT 'asked back', r.store_id, v.product_id::text, l.qty::bigint FROM returns r, variants v
  WHERE r.id = l.return_id AND v.id = l.variant_id
$$;
CREATE FUNCTION tallies_of(l order_lines) RETURNS SETOF tallies LANGUAGE sql STABLE AS $$
  SELECT 'saved', buyer_id, '', (l.price - l.unit_price) * (l.qty - l.returned_qty) FROM orders
  WHERE id = l.order_id AND l.price > l.unit_price
$$;
-- A cancelled order takes back what its lines added.
CREATE FUNCTION tallies_of(o orders) RETURNS SETOF tallies LANGUAGE sql STABLE AS $$
  SELECT 'saved', o.buyer_id, '', (unit_price - price) * (qty - returned_qty) FROM order_lines
  WHERE order_id = o.id AND price > unit_price AND o.status = 'cancelled'
$$;

CREATE VIEW recounted_tallies AS
  SELECT kind, subject_id, part, sum(amount)::bigint AS amount FROM (
    SELECT t.* FROM products r, tallies_of(r) t
    UNION ALL SELECT t.* FROM group_members r, tallies_of(r) t
    UNION ALL SELECT t.* FROM reviews r, tallies_of(r) t
    UNION ALL SELECT t.* FROM transfers r, tallies_of(r) t
    UNION ALL SELECT t.* FROM commissions r, tallies_of(r) t
    UNION ALL SELECT t.* FROM return_lines r, tallies_of(r) t
    UNION ALL SELECT t.* FROM order_lines r, tallies_of(r) t
    UNION ALL SELECT t.* FROM orders r, tallies_of(r) t) added
  GROUP BY 1, 2, 3;

CREATE FUNCTION note_tallies() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP <> 'INSERT' THEN
    INSERT INTO tally_changes SELECT kind, subject_id, part, -amount FROM tallies_of(OLD);
  END IF;
  IF TG_OP <> 'DELETE' THEN
    INSERT INTO tally_changes SELECT * FROM tallies_of(NEW);
  END IF;
  RETURN NULL;
END $$;

-- Only a member's checkout sets one off.
CREATE TRIGGER tallied AFTER INSERT OR UPDATE OF returned_qty ON order_lines FOR EACH ROW
  WHEN (NEW.price > NEW.unit_price) EXECUTE FUNCTION note_tallies();
CREATE TRIGGER tallied AFTER UPDATE OF status ON orders FOR EACH ROW
  WHEN ((NEW.status = 'cancelled') <> (OLD.status = 'cancelled')) EXECUTE FUNCTION note_tallies();
CREATE TRIGGER tallied AFTER INSERT OR UPDATE OF status OR DELETE ON products FOR EACH ROW
  EXECUTE FUNCTION note_tallies();
CREATE TRIGGER tallied AFTER INSERT OR DELETE ON group_members FOR EACH ROW
  EXECUTE FUNCTION note_tallies();
CREATE TRIGGER tallied AFTER INSERT OR UPDATE OF shown, reply OR DELETE ON reviews FOR EACH ROW
  EXECUTE FUNCTION note_tallies();
CREATE TRIGGER tallied AFTER INSERT OR UPDATE OF status, amount OR DELETE ON transfers FOR EACH ROW
  EXECUTE FUNCTION note_tallies();
CREATE TRIGGER tallied AFTER INSERT OR UPDATE OF reversed_at, amount OR DELETE ON commissions
  FOR EACH ROW EXECUTE FUNCTION note_tallies();
CREATE TRIGGER tallied AFTER INSERT OR UPDATE OR DELETE ON return_lines FOR EACH ROW
  EXECUTE FUNCTION note_tallies();

INSERT INTO tallies TABLE recounted_tallies;

-- Variants with under five left. An index on stock_levels would slow every sale; this is written
-- only when a level crosses the mark, under that level's own lock.
CREATE TABLE low_stock (variant_id uuid PRIMARY KEY, store_id uuid NOT NULL);
CREATE INDEX ON low_stock (store_id);

CREATE FUNCTION note_low_stock() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NEW.available < 5 THEN
    INSERT INTO low_stock
    SELECT id, (SELECT store_id FROM products WHERE id = product_id) FROM variants
    WHERE id = NEW.variant_id;
  ELSE
    DELETE FROM low_stock WHERE variant_id = NEW.variant_id;
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER listed_low AFTER INSERT ON stock_levels FOR EACH ROW
  WHEN (NEW.available < 5) EXECUTE FUNCTION note_low_stock();
CREATE TRIGGER crossed_low AFTER UPDATE ON stock_levels FOR EACH ROW
  WHEN ((NEW.available < 5) <> (OLD.available < 5)) EXECUTE FUNCTION note_low_stock();

INSERT INTO low_stock
SELECT v.id, p.store_id FROM stock_levels JOIN variants v ON v.id = variant_id
JOIN products p ON p.id = v.product_id WHERE available < 5;

CREATE TABLE customers_by_province (
  store_id uuid NOT NULL,
  province_code text COLLATE "C" NOT NULL,
  customers integer NOT NULL,
  repeat_buyers integer NOT NULL,
  orders integer NOT NULL,
  spent bigint NOT NULL,
  PRIMARY KEY (store_id, province_code)
);
INSERT INTO customers_by_province
SELECT store_id, province_code, count(*), count(*) FILTER (WHERE orders > 1), sum(orders), sum(spent)
FROM customers GROUP BY 1, 2;
