-- Only reminders that were sent. Upcoming ones are derived from the expiry date, so a new date starts a new schedule.
CREATE TABLE reminders (
    credential_id uuid NOT NULL REFERENCES credentials ON DELETE CASCADE,
    expires_on    date NOT NULL,
    days_before   integer NOT NULL,
    sent_at       timestamptz NOT NULL,
    PRIMARY KEY (credential_id, expires_on, days_before)
);

CREATE TABLE reminder_settings (
    owner_id          uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    extra_days_before integer[] NOT NULL,
    updated_at        timestamptz NOT NULL
);
