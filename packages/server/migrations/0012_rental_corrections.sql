-- A rental that is cancelled while it runs has its end reading from this time.
ALTER TABLE bookings ADD cancelled_at timestamptz;

ALTER TABLE booking_timers
  DROP CONSTRAINT booking_timers_type_check,
  ADD CHECK (type IN ('requestExpiry', 'reminder', 'rentalStart', 'rentalEnd', 'rentalCorrection'));
