-- One for each signed-in phone. It ends with its session.
CREATE TABLE push_registrations (
  session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
  -- The APNs device token or the Web Push endpoint.
  address text NOT NULL UNIQUE,
  registration json NOT NULL
);

-- One message to one recipient on one channel, written in the transaction that causes it.
CREATE TABLE deliveries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  car_id uuid NOT NULL REFERENCES cars ON DELETE CASCADE,
  -- Names the cause, so that it reaches each address once.
  key text NOT NULL,
  channel text NOT NULL CHECK (channel IN ('push', 'mail', 'sms')),
  -- An email address, a phone number, or the session id of a push registration.
  address text NOT NULL,
  user_id uuid REFERENCES users ON DELETE CASCADE,
  content json NOT NULL,
  state text NOT NULL DEFAULT 'pending' CHECK (state IN ('pending', 'sent', 'failed')),
  failure text,
  attempt_count integer NOT NULL DEFAULT 0,
  -- The time of the next attempt, or the end of the lease during one.
  due_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL,
  sent_at timestamptz,
  UNIQUE (car_id, key, channel, address)
);
CREATE INDEX ON deliveries (channel, due_at) WHERE state = 'pending';
CREATE INDEX ON deliveries (user_id);

ALTER TABLE commands ADD is_result_push_requested boolean NOT NULL DEFAULT false;
