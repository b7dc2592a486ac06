-- The first words of the thing's name, each followed by a space. In this order, the goods that share
-- the longest start with a product stand next to it, however large the catalogue.
ALTER TABLE search_entries ADD name text COLLATE "C" NOT NULL DEFAULT '';
CREATE INDEX ON search_entries (category, name, position) INCLUDE (price, sold)
  WHERE on_sale AND in_stock;

-- The servers fill it in as they read every title again.
UPDATE titles_read SET after = '00000000-0000-0000-0000-000000000000' WHERE EXISTS (SELECT FROM products);
