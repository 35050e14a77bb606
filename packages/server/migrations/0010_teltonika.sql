-- One row for each unit whose protocol is 'teltonika'.
CREATE TABLE teltonika_trackers (
  unit_id uuid PRIMARY KEY REFERENCES units ON DELETE CASCADE,
  imei text NOT NULL UNIQUE CHECK (imei ~ '^[0-9]{15}$'),
  -- The digital output that drives each relay, if one is wired.
  siren_output smallint CHECK (siren_output BETWEEN 1 AND 3),
  heater_output smallint CHECK (heater_output BETWEEN 1 AND 3),
  -- Event flags that are still set, so that a reconnect does not raise them again.
  active_event_flags text[] NOT NULL DEFAULT '{}',
  -- The IO ids of the distance and fuel counters that the tracker has reported.
  counter_ids integer[] NOT NULL DEFAULT '{}',
  CHECK (siren_output <> heater_output)
);
