-- Access changes and refused commands. The activity log adds the rows of `commands`.
CREATE TABLE activity_entries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  car_id uuid NOT NULL REFERENCES cars ON DELETE CASCADE,
  actor_id uuid REFERENCES users ON DELETE SET NULL,
  -- Names are joined on reading, so that a deleted account leaves none behind.
  access_id uuid REFERENCES accesses ON DELETE SET NULL,
  type text NOT NULL,
  details jsonb NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON activity_entries (car_id, created_at, id);
CREATE INDEX ON activity_entries (actor_id);
CREATE INDEX ON activity_entries (access_id);

-- Replaced in each transaction that changes the booking, and deleted on firing.
CREATE TABLE booking_timers (
  car_id uuid NOT NULL,
  booking_id uuid NOT NULL REFERENCES bookings ON DELETE CASCADE,
  type text NOT NULL CHECK (type IN ('requestExpiry', 'reminder', 'rentalStart', 'rentalEnd')),
  due_at timestamptz NOT NULL,
  PRIMARY KEY (booking_id, type, due_at)
);
CREATE INDEX ON booking_timers (due_at);
