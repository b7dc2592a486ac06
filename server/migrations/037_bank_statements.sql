ALTER TABLE receipts
  -- The bank's number and time for it, if a statement brought it.
  ADD stated jsonb,
  -- The webhook that reported it after the statement had.
  ADD reported_as text;
CREATE INDEX ON receipts (amount, at) WHERE channel = 'transfer';

-- No webhook will report it, and no statement has yet covered its time to pay.
ALTER TABLE payments ADD awaits_statement boolean NOT NULL DEFAULT false;
CREATE INDEX ON payments (expires_at) WHERE awaits_statement;

CREATE TABLE staffed_hours (
  only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
  hours jsonb NOT NULL
);
