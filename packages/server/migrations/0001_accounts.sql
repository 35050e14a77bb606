CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE CHECK (email = lower(email)),
  display_name text NOT NULL,
  locale text NOT NULL,
  password_hash text,
  email_confirmed_at timestamptz,
  -- No foreign key: the value is a preference, checked against the user's cars on each read.
  default_car_id uuid,
  created_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Set for a limited token, which ends with the session that created it.
  parent_session_id uuid REFERENCES sessions ON DELETE CASCADE,
  token_hash bytea NOT NULL UNIQUE,
  device_name text,
  created_at timestamptz NOT NULL,
  last_used_at timestamptz NOT NULL,
  UNIQUE (parent_session_id, device_name)
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE mailed_codes (
  code_hash bytea PRIMARY KEY,
  purpose text NOT NULL CHECK (purpose IN ('sign-in', 'reset-password', 'confirm-email')),
  email text NOT NULL,
  locale text NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON mailed_codes (email);

-- rate-limiter-flexible defines these columns and their order. Unlogged, so that
-- counting waits for no disk write. A crash of PostgreSQL resets the counts.
CREATE UNLOGGED TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
