-- One row for each unit, paired or not. Storing records and pairing or
-- deleting a car both lock it, so a record never lands on a deleted car.
CREATE TABLE unit_statuses (
  unit_id uuid PRIMARY KEY REFERENCES units ON DELETE CASCADE,
  car_id uuid,
  -- When the unit's previous car was deleted. Older records are dropped.
  records_accepted_from timestamptz,
  snapshot json
) WITH (fillfactor = 50); -- Free space keeps each update on the row's own page.

-- No foreign key: its check costs more than the insert.
CREATE TABLE records (
  car_id uuid NOT NULL,
  -- The time for ordering and display: reported_at, or received_at if the unit's clock is ahead.
  recorded_at timestamptz NOT NULL,
  sequence_number bigint NOT NULL,
  reported_at timestamptz NOT NULL,
  received_at timestamptz NOT NULL,
  -- A copy of status.engineOn, so that queries need not parse status.
  -- Null if the gateway took that value from an earlier record.
  engine_on boolean,
  -- Equal for records on which every timed alert rule agrees, so that the rules can skip repeats.
  condition_key text NOT NULL,
  event_type text,
  status json NOT NULL,
  PRIMARY KEY (car_id, recorded_at, sequence_number, reported_at)
);
CREATE UNIQUE INDEX ON records (car_id, reported_at, sequence_number)
  WHERE reported_at <> recorded_at;

-- A queue with one row for each group commit: [{carId, from, to}].
CREATE TABLE changed_record_ranges (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  ranges json NOT NULL
);

-- Each time that a driver's phone connected to the car over Bluetooth.
CREATE TABLE driver_connections (
  car_id uuid NOT NULL REFERENCES cars ON DELETE CASCADE,
  connected_at timestamptz NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (car_id, connected_at, user_id)
);
CREATE INDEX ON driver_connections (user_id);
