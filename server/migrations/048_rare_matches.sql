-- So that looking for something rare does not read all that a store, a buyer or the market has.

-- Expecting many matches, PostgreSQL would start parallel workers, which costs more than the search.
ALTER FUNCTION digit_runs PARALLEL RESTRICTED;

-- Every run of three characters within a word, unless all are digits.
CREATE FUNCTION letter_runs(words text) RETURNS integer[]
  LANGUAGE plpgsql IMMUTABLE PARALLEL RESTRICTED COST 1000 AS $$
DECLARE
  runs integer[] := '{}';
  word text;
BEGIN
  FOREACH word IN ARRAY string_to_array(words, ' ') LOOP
    CONTINUE WHEN ltrim(word, '0123456789') = '';
    FOR place IN 1..length(word) - 2 LOOP
      IF ltrim(substr(word, place, 3), '0123456789') <> '' THEN
        runs := runs || hashtext(substr(word, place, 3));
      END IF;
    END LOOP;
  END LOOP;
  RETURN runs;
END $$;

-- A text has all the runs of any part of it.
CREATE FUNCTION text_runs(words text, store uuid = '00000000-0000-0000-0000-000000000000')
  RETURNS integer[] LANGUAGE sql IMMUTABLE PARALLEL RESTRICTED
  RETURN digit_runs(store, words) || letter_runs(words);

-- A row of customers is written anew for each order. This one only when its words change.
CREATE TABLE customer_words (
  buyer_id uuid NOT NULL,
  store_id uuid NOT NULL,
  words text COLLATE "C" NOT NULL,
  PRIMARY KEY (buyer_id, store_id)
);
INSERT INTO customer_words SELECT buyer_id, store_id, words FROM customers ORDER BY store_id;
CREATE INDEX customers_by_runs ON customer_words USING gin (text_runs(words, store_id))
  WITH (gin_pending_list_limit = 256);

CREATE INDEX stores_by_runs ON stores
  USING gin (text_runs(translate(folded_name || reg_number, ' -', ''))) WITH (fastupdate = off);
CREATE INDEX sellers_by_runs ON users USING gin (text_runs(phone)) WITH (fastupdate = off)
  WHERE 'seller' = ANY (roles);

-- Apart from finished_orders_by_digits, because these rows change often and this index stays small.
-- Pending orders are left out, so a checkout never writes it.
CREATE INDEX moving_orders_by_digits ON orders
  USING gin (digit_runs(store_id, replace(code, '-', '') || ' 0' || substr(address ->> 'phone', 4)))
  WITH (gin_pending_list_limit = 256)
  WHERE status IN ('confirmed', 'shipped', 'delivered', 'returning');

-- No campaign shows the product after this day.
ALTER TABLE search_entries ADD advertised_until date;
UPDATE search_entries e SET advertised_until = c.last_day FROM (
  SELECT product_id, max(last_day) AS last_day FROM ad_campaigns
  WHERE started_at IS NOT NULL AND ended_at IS NULL AND last_day >= current_date - 1 GROUP BY 1) c
WHERE e.product_id = c.product_id;
SELECT gin_clean_pending_list('search_terms');
CREATE INDEX ON search_entries (advertised_until) WHERE advertised_until IS NOT NULL;
CREATE INDEX advertised_terms ON search_entries USING gin ((terms || facets))
  WITH (fastupdate = off) WHERE advertised_until IS NOT NULL;
CREATE INDEX ON ad_campaigns (product_id, last_day) WHERE started_at IS NOT NULL AND ended_at IS NULL;

-- Payments that may still be paid, which hold up the deletion of their buyer's account.
ALTER TABLE payments ADD buyer_id uuid;
UPDATE payments p SET buyer_id = c.buyer_id FROM checkouts c WHERE c.id = p.checkout_id;
ALTER TABLE payments ALTER buyer_id SET NOT NULL;
CREATE INDEX ON payments (buyer_id, (CASE WHEN check_at IS NULL THEN expires_at ELSE 'infinity' END))
  WHERE status <> 'paid';

ANALYZE customer_words, payments, search_entries (advertised_until);
