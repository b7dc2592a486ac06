-- So that a page, a count or a sweep reads what it needs and not its owner's whole history.
CREATE INDEX ON lives (store_id, started_at);
CREATE INDEX ON support_requests (user_id) WHERE status = 'open';
CREATE INDEX ON ad_viewers (campaign_id) WHERE user_id IS NULL OR first_tap_at IS NULL;
-- Pending orders are left out, so a checkout never writes it.
CREATE INDEX ON orders (buyer_id, store_id, id) WHERE status <> 'pending';
-- Each bank webhook looks for a statement's report of its amount.
CREATE INDEX ON receipts (amount, at) WHERE stated IS NOT NULL;
-- By day, because an index of the moment also draws the queries that ask for one amount.
DROP INDEX receipts_at_idx;
CREATE INDEX ON receipts (((at AT TIME ZONE 'Asia/Ho_Chi_Minh')::date));

-- Every row meets the condition. It keeps the index from a query of one customer's sales, for which
-- a new store makes it look cheap.
DROP INDEX sales_store_id_at_idx;
CREATE INDEX ON sales (store_id, at) WHERE at IS NOT NULL;

CREATE FUNCTION tallies_of(s stores) RETURNS SETOF tallies LANGUAGE sql STABLE AS $$
  SELECT s.status || ' stores', '00000000-0000-0000-0000-000000000000'::uuid, '', 1::bigint
$$;
CREATE TRIGGER tallied AFTER INSERT OR UPDATE OF status OR DELETE ON stores FOR EACH ROW
  EXECUTE FUNCTION note_tallies();

-- A product's units in returns, by reason and stage. A return that moves on carries its lines along.
CREATE FUNCTION units_in(r returns, l return_lines) RETURNS SETOF tallies LANGUAGE sql STABLE AS $$
  SELECT 'in returns', product_id, r.reason_code || ' ' || r.stage, l.qty::bigint FROM variants
  WHERE id = l.variant_id
$$;
CREATE FUNCTION tallies_of(r returns) RETURNS SETOF tallies LANGUAGE sql STABLE AS $$
  SELECT t.* FROM return_lines l, units_in(r, l) t WHERE l.return_id = r.id
$$;
CREATE OR REPLACE FUNCTION tallies_of(l return_lines) RETURNS SETOF tallies LANGUAGE sql STABLE AS $$
  SELECT 'asked back', r.store_id, v.product_id::text, l.qty::bigint FROM returns r, variants v
  WHERE r.id = l.return_id AND v.id = l.variant_id
  UNION ALL SELECT t.* FROM returns r, units_in(r, l) t WHERE r.id = l.return_id
$$;
CREATE TRIGGER tallied AFTER UPDATE OF stage, reason_code ON returns FOR EACH ROW
  WHEN ((NEW.stage, NEW.reason_code) <> (OLD.stage, OLD.reason_code)) EXECUTE FUNCTION note_tallies();

-- Returns are counted through their lines.
CREATE OR REPLACE VIEW recounted_tallies AS
  SELECT kind, subject_id, part, sum(amount)::bigint AS amount FROM (
    SELECT t.* FROM products r, tallies_of(r) t
    UNION ALL SELECT t.* FROM group_members r, tallies_of(r) t
    UNION ALL SELECT t.* FROM reviews r, tallies_of(r) t
    UNION ALL SELECT t.* FROM transfers r, tallies_of(r) t
    UNION ALL SELECT t.* FROM commissions r, tallies_of(r) t
    UNION ALL SELECT t.* FROM return_lines r, tallies_of(r) t
    UNION ALL SELECT t.* FROM order_lines r, tallies_of(r) t
    UNION ALL SELECT t.* FROM orders r, tallies_of(r) t
    UNION ALL SELECT t.* FROM statement_entries r, tallies_of(r) t
    UNION ALL SELECT t.* FROM stores r, tallies_of(r) t) added
  GROUP BY 1, 2, 3;

INSERT INTO tallies
SELECT kind, subject_id, part, sum(amount) FROM (
  SELECT t.* FROM stores r, tallies_of(r) t UNION ALL SELECT t.* FROM returns r, tallies_of(r) t) added
GROUP BY 1, 2, 3;
