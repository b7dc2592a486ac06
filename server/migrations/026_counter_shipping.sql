CREATE TABLE price_list (
  only_one boolean PRIMARY KEY DEFAULT true CHECK (only_one),
  version integer NOT NULL,
  list jsonb NOT NULL,
  saved_at timestamptz NOT NULL
);

-- Its sender hands it in and gives its tracking code. No carrier is asked to book, cancel or trace it.
ALTER TABLE shipments ADD at_counter boolean NOT NULL DEFAULT false;

-- What the statuses in a carrier's sheets mean. One with no step is passed over.
CREATE TABLE carrier_words (
  word text PRIMARY KEY,
  step text
);
