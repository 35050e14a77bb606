-- A booking can be made or moved to start in the past, but its holder did not
-- have the car before this time. Null means start_at.
ALTER TABLE bookings ADD held_from timestamptz;
