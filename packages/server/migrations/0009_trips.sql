CREATE TABLE trips (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  car_id uuid NOT NULL REFERENCES cars ON DELETE CASCADE,
  start_at timestamptz NOT NULL,
  -- With start_at, the key of the trip's first record.
  start_sequence_number bigint NOT NULL,
  end_at timestamptz NOT NULL,
  start_km numeric NOT NULL,
  end_km numeric NOT NULL,
  distance_km numeric GENERATED ALWAYS AS (end_km - start_km) STORED,
  start_position jsonb,
  end_position jsonb,
  fuel_litres numeric,
  -- The car's price and currency when the trip was first stored.
  fuel_price_per_litre numeric,
  currency text NOT NULL,
  cost numeric GENERATED ALWAYS AS (round(fuel_litres * fuel_price_per_litre, 2)) STORED,
  driver_user_id uuid REFERENCES users ON DELETE SET NULL,
  -- Once a person has chosen the driver, phone connections no longer change it.
  is_driver_edited boolean NOT NULL DEFAULT false,
  purpose text NOT NULL DEFAULT 'unset' CHECK (purpose IN ('business', 'private', 'unset')),
  note text NOT NULL DEFAULT '',
  origin text NOT NULL DEFAULT '',
  destination text NOT NULL DEFAULT '',
  -- False while a trip that a silence had ended is in progress again.
  is_finished boolean NOT NULL DEFAULT true,
  -- A trip with deleted records is never recomputed.
  has_deleted_records boolean NOT NULL DEFAULT false
);
CREATE INDEX ON trips (car_id, start_at, id);
CREATE INDEX ON trips (car_id, end_at);
CREATE INDEX trips_with_place_names ON trips (car_id, start_at)
  WHERE origin <> '' OR destination <> '';
CREATE INDEX ON trips (driver_user_id);

CREATE TABLE trip_edits (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  trip_id uuid NOT NULL REFERENCES trips ON DELETE CASCADE,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  field text NOT NULL CHECK (field IN ('purpose', 'note', 'origin', 'destination', 'driver')),
  -- For `driver`, user ids, so that a deleted account leaves no name.
  old_value text,
  new_value text,
  edited_at timestamptz NOT NULL
);
CREATE INDEX ON trip_edits (trip_id);
CREATE INDEX ON trip_edits (user_id);

-- Sums of the finished trips that start on each UTC day, so that a chart of
-- years reads days and not trips.
CREATE TABLE daily_trip_sums (
  car_id uuid NOT NULL REFERENCES cars ON DELETE CASCADE,
  start_at timestamptz NOT NULL,
  currency text NOT NULL,
  trip_count integer NOT NULL,
  distance_km numeric NOT NULL,
  fuel_litres numeric,
  distance_with_fuel_km numeric,
  cost numeric,
  trip_count_with_cost integer NOT NULL,
  PRIMARY KEY (car_id, start_at, currency)
);

-- One row for each car with records. Whatever changes the car's derived trips
-- locks it. No foreign key, so that deleting a car never waits for the worker.
CREATE TABLE trip_derivations (
  car_id uuid PRIMARY KEY,
  newest_record_at timestamptz,
  -- The records that the stored trips do not reflect yet. Both bounds are inclusive.
  pending_from timestamptz,
  pending_to timestamptz,
  -- Null while the pending records only extend the trip in progress.
  due_at timestamptz,
  -- When the job last saw a new record, and one older than newest_record_at.
  last_arrival_at timestamptz,
  last_late_arrival_at timestamptz
) WITH (fillfactor = 50); -- Free space keeps each update on the row's own page.
CREATE INDEX ON trip_derivations (pending_from) WHERE pending_from IS NOT NULL;

CREATE TABLE driver_devices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  car_id uuid NOT NULL REFERENCES cars ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  device_id text NOT NULL,
  bluetooth_id text NOT NULL,
  bluetooth_name text NOT NULL,
  last_connected_at timestamptz,
  created_at timestamptz NOT NULL,
  UNIQUE (car_id, user_id, device_id)
);
CREATE INDEX ON driver_devices (user_id);

CREATE TABLE data_export_links (
  session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
  token_hash bytea NOT NULL UNIQUE,
  expires_at timestamptz NOT NULL
);
