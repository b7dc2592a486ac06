-- For matches too many to sort: those of the best bands, until there are `take` or more.
CREATE OR REPLACE FUNCTION search_by_band(
  wanted tsquery, sieve search_sieve, prices int8range, scale text, direction integer, after search_hit,
  take integer
) RETURNS search_hit[] LANGUAGE plpgsql STABLE AS $$
DECLARE
  hits search_hit[] := '{}';
  lowest bigint := 0;
  highest bigint;
  term text;
BEGIN
  CASE scale
    WHEN 'position' THEN
      SELECT max(position) INTO highest FROM search_entries WHERE on_sale;
    WHEN 'price' THEN
      SELECT least(cheapest * direction, dearest * direction),
        greatest(cheapest * direction, dearest * direction)
      INTO lowest, highest FROM search_prices_within(prices);
    ELSE
      SELECT search_score(true, max(sold), 100) INTO highest FROM search_entries WHERE on_sale;
  END CASE;
  FOR band IN REVERSE search_band(scale, least(highest, after.key)) .. search_band(scale, lowest) LOOP
    term := '#' || scale || abs(band);
    -- The cheapest bands can hold nothing but strays.
    CONTINUE WHEN NOT sieve.is_stray AND array_to_tsvector(ARRAY[term]) @@ sieve.marks;
    hits := hits || ARRAY(
      SELECT m FROM search_matches(wanted && term::tsquery, sieve, prices, scale, direction, after) m
      ORDER BY m.key DESC, m.position DESC LIMIT take);
    EXIT WHEN cardinality(hits) >= take;
  END LOOP;
  RETURN hits;
END $$;
