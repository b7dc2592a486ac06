-- Every run of four digits in a text, and the store's hash so that one index keeps stores apart.
CREATE FUNCTION digit_runs(store uuid, digits text) RETURNS integer[]
  LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE COST 1000 AS $$
DECLARE
  runs integer[] := ARRAY[uuid_hash(store)];
BEGIN
  FOR place IN 1..length(digits) - 3 LOOP
    IF translate(substr(digits, place, 4), '0123456789', '') = '' THEN
      runs := runs || substr(digits, place, 4)::integer;
    END IF;
  END LOOP;
  RETURN runs;
END $$;

-- A seller's search by part of a code or phone. Open orders are left out, so a checkout never writes it.
CREATE INDEX finished_orders_by_digits ON orders
  USING gin (digit_runs(store_id, replace(code, '-', '') || ' 0' || substr(address ->> 'phone', 4)))
  WITH (gin_pending_list_limit = 256)
  WHERE status IN ('completed', 'cancelled', 'returned');

-- Return windows that are still open, which hold up the deletion of either side's account.
CREATE FUNCTION window_end(delivered_at timestamptz, days integer) RETURNS timestamptz
  LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN (delivered_at AT TIME ZONE 'UTC' + days * interval '24 hours') AT TIME ZONE 'UTC';
CREATE INDEX ON orders (store_id, window_end(delivered_at, longest_return_days))
  WHERE delivered_at IS NOT NULL;
CREATE INDEX ON orders (buyer_id, window_end(delivered_at, longest_return_days))
  WHERE delivered_at IS NOT NULL;

-- A search of customers walks one of these without visiting the table.
DROP INDEX customers_store_id_spent_buyer_id_idx, customers_store_id_orders_buyer_id_idx,
  customers_store_id_last_at_buyer_id_idx;
CREATE INDEX ON customers (store_id, spent, buyer_id) INCLUDE (orders, words);
CREATE INDEX ON customers (store_id, orders, buyer_id) INCLUDE (words);
CREATE INDEX ON customers (store_id, last_at, buyer_id) INCLUDE (orders, words);

CREATE INDEX ON ad_campaigns (store_id, id) WHERE started_at IS NULL;
