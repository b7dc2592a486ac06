-- A draft has not been started. A started campaign has ended once it is ended or its days are over.
CREATE TABLE ad_campaigns (
  id uuid PRIMARY KEY,
  store_id uuid NOT NULL REFERENCES stores,
  product_id uuid NOT NULL REFERENCES products,
  copy text NOT NULL,
  budget bigint NOT NULL CHECK (budget >= 50000),
  first_day date NOT NULL,
  last_day date NOT NULL CHECK (last_day >= first_day),
  started_at timestamptz,
  ended_at timestamptz,
  views integer NOT NULL DEFAULT 0,
  taps integer NOT NULL DEFAULT 0
) WITH (fillfactor = 80);
CREATE INDEX ON ad_campaigns (store_id, id);
CREATE INDEX ON ad_campaigns (last_day, store_id) WHERE started_at IS NOT NULL AND ended_at IS NULL;

-- One row for each person who saw a campaign: a user's id, or a digest of a guest's address.
CREATE TABLE ad_viewers (
  campaign_id uuid NOT NULL REFERENCES ad_campaigns ON DELETE CASCADE,
  viewer text NOT NULL,
  user_id uuid REFERENCES users,
  first_tap_at timestamptz,
  last_tap_at timestamptz,
  PRIMARY KEY (campaign_id, viewer)
);
CREATE INDEX ON ad_viewers (user_id) WHERE user_id IS NOT NULL;
CREATE INDEX ON ad_viewers (campaign_id) WHERE first_tap_at IS NOT NULL;
