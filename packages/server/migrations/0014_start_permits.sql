-- When the unit last confirmed a start permit. No unit reports one in its status.
ALTER TABLE cars ADD start_permit_granted_at timestamptz;
