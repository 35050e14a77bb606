-- A purchase belongs to the unit, so it outlasts the car and its owner's account.
CREATE TABLE add_on_purchases (
  -- The store's id. As the key, it keeps one purchase from activating two units.
  transaction_id text PRIMARY KEY,
  unit_id uuid NOT NULL REFERENCES units,
  add_on text NOT NULL,
  created_at timestamptz NOT NULL
);
