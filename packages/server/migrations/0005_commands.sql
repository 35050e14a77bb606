CREATE TABLE commands (
  id uuid PRIMARY KEY,
  -- Orders the commands of a car, also within one millisecond.
  ordinal bigint GENERATED ALWAYS AS IDENTITY,
  car_id uuid NOT NULL REFERENCES cars ON DELETE CASCADE,
  unit_id uuid NOT NULL,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  type text NOT NULL,
  state text NOT NULL CHECK (state IN ('queued', 'sent', 'acked', 'done', 'failed', 'timeout')),
  error text,
  -- The unit connection on which the command was last sent.
  connection_id uuid,
  created_at timestamptz NOT NULL,
  sent_at timestamptz,
  acked_at timestamptz,
  updated_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON commands (car_id, created_at);
CREATE INDEX ON commands (user_id);
CREATE INDEX commands_unfinished ON commands (unit_id, ordinal)
  WHERE state IN ('queued', 'sent', 'acked');
