CREATE TABLE alerts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  car_id uuid NOT NULL REFERENCES cars ON DELETE CASCADE,
  type text NOT NULL,
  -- The time of the record that had the event, or that first showed the condition.
  recorded_at timestamptz NOT NULL,
  -- When it happened at the car: recorded_at, plus the duration of a timed rule.
  created_at timestamptz NOT NULL,
  received_at timestamptz NOT NULL,
  position json,
  battery_v numeric,
  -- For a crash, the emergency contacts and the assistance desk as they were then.
  emergency_recipients json NOT NULL,
  acknowledged_at timestamptz,
  acknowledged_by uuid REFERENCES users ON DELETE SET NULL,
  UNIQUE (car_id, type, recorded_at)
);
CREATE INDEX ON alerts (car_id, created_at, id);
CREATE INDEX ON alerts (car_id, created_at) WHERE acknowledged_at IS NULL;
CREATE INDEX ON alerts (acknowledged_by);

-- The records at which the condition of a timed rule changed its state.
CREATE TABLE condition_changes (
  car_id uuid NOT NULL REFERENCES cars ON DELETE CASCADE,
  alert_type text NOT NULL,
  recorded_at timestamptz NOT NULL,
  sequence_number bigint NOT NULL,
  state text NOT NULL CHECK (state IN ('met', 'cleared', 'indeterminate')),
  -- The timer of a change to `met`. Null once it has fired.
  due_at timestamptz,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (car_id, alert_type, recorded_at, sequence_number)
);
CREATE INDEX ON condition_changes (due_at) WHERE due_at IS NOT NULL;

CREATE TABLE emergency_contacts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  car_id uuid NOT NULL REFERENCES cars ON DELETE CASCADE,
  label text NOT NULL,
  phone text,
  email text,
  locale text NOT NULL,
  created_at timestamptz NOT NULL,
  CHECK (phone IS NOT NULL OR email IS NOT NULL)
);
CREATE INDEX ON emergency_contacts (car_id);

ALTER TABLE deliveries ADD alert_id uuid REFERENCES alerts ON DELETE CASCADE;
CREATE INDEX ON deliveries (alert_id);

ALTER TABLE users ADD muted_alert_types text[] NOT NULL DEFAULT '{}';
