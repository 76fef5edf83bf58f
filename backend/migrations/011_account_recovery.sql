-- Up Migration

-- Devices that have signed in since the password was last set.
CREATE TABLE known_devices (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- A hash of the email address and the deviceId, so that it links no two accounts.
  device_key text PRIMARY KEY
);
CREATE INDEX ON known_devices (user_id);

ALTER TABLE email_codes ADD COLUMN long_code_hash text;
