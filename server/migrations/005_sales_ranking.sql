-- Finds the latest movements. Unlike a B-tree, it gives a checkout no entry to write.
CREATE INDEX ON stock_ledger USING brin (at) WITH (autosummarize = on);

-- One row: when sales were last counted into the search entries and the categories.
CREATE TABLE sales_counted (until timestamptz NOT NULL);
INSERT INTO sales_counted VALUES ('epoch');
