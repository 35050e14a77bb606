CREATE EXTENSION IF NOT EXISTS btree_gist;

-- The state `expired` is derived from the clock and never stored.
CREATE TABLE accesses (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  car_id uuid NOT NULL REFERENCES cars ON DELETE CASCADE,
  user_id uuid REFERENCES users ON DELETE CASCADE,
  invite_email text NOT NULL,
  role text NOT NULL CHECK (role IN ('owner', 'driver', 'renter')),
  permissions text[] NOT NULL,
  valid_from timestamptz,
  valid_to timestamptz,
  requires_booking boolean NOT NULL DEFAULT false,
  state text NOT NULL CHECK (state IN ('invited', 'active', 'revoked')),
  resent_at timestamptz,
  accepted_at timestamptz,
  transfer_offered_at timestamptz,
  -- Whether the passing of valid_to is in the activity log. No decision reads it.
  is_expiry_recorded boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  CHECK (valid_to > valid_from)
);
CREATE INDEX ON accesses (car_id, user_id);
CREATE INDEX ON accesses (user_id);
CREATE INDEX ON accesses (invite_email) WHERE state = 'invited';
CREATE INDEX ON accesses (valid_to) WHERE state <> 'revoked' AND NOT is_expiry_recorded;
CREATE UNIQUE INDEX ON accesses (car_id) WHERE transfer_offered_at IS NOT NULL;

-- The states `active` and `finished` are derived from the clock and never stored.
CREATE TABLE bookings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  car_id uuid NOT NULL REFERENCES cars ON DELETE CASCADE,
  access_id uuid NOT NULL REFERENCES accesses ON DELETE CASCADE,
  start_at timestamptz NOT NULL,
  end_at timestamptz NOT NULL,
  state text NOT NULL CHECK (state IN ('requested', 'confirmed', 'cancelled')),
  -- Copied from the records at both ends of a rental, because records are deleted in time.
  start_reading json,
  end_reading json,
  created_at timestamptz NOT NULL,
  CHECK (end_at > start_at),
  CONSTRAINT bookings_no_overlap
    EXCLUDE USING gist (car_id WITH =, tstzrange(start_at, end_at) WITH &&)
    WHERE (state <> 'cancelled')
);
CREATE INDEX ON bookings (car_id, end_at);
CREATE INDEX ON bookings USING gist (car_id, tstzrange(start_at, end_at));
CREATE INDEX ON bookings (access_id);
