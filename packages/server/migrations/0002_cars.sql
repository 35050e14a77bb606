CREATE TABLE server_processes (
  id uuid PRIMARY KEY,
  heartbeat_at timestamptz NOT NULL
);

CREATE TABLE units (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  serial text NOT NULL,
  normalized_serial text NOT NULL UNIQUE,
  tier text NOT NULL CHECK (tier IN ('basic', 'standard', 'exclusive')),
  add_ons text[] NOT NULL,
  protocol text NOT NULL DEFAULT 'websocket',
  key_hash bytea NOT NULL,
  -- Null while the unit is paired.
  activation_code_hash bytea,
  firmware text NOT NULL DEFAULT '',
  supported_commands text[],
  -- The unit is online while these are set and that process has a recent heartbeat.
  connection_id uuid,
  process_id uuid,
  created_at timestamptz NOT NULL
);

CREATE TABLE cars (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users,
  unit_id uuid NOT NULL UNIQUE REFERENCES units,
  name text NOT NULL,
  plate text NOT NULL,
  make text NOT NULL,
  model text NOT NULL,
  year integer NOT NULL,
  color text NOT NULL,
  fuel_type text NOT NULL,
  tank_litres numeric,
  fuel_price_per_litre numeric,
  fuel_economy_ref_id integer,
  currency text NOT NULL,
  time_zone text NOT NULL,
  is_start_permit_required boolean NOT NULL,
  -- The latest attempt of the owner's request to immobilize, until it is done or withdrawn.
  immobilize_command_id uuid,
  is_immobilize_pending boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON cars (owner_id);
