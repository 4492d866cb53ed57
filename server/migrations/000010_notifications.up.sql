CREATE TABLE notifications (
    id              uuid PRIMARY KEY,
    -- Orders the Inbox, also among entries of one transaction.
    sequence_number bigint GENERATED ALWAYS AS IDENTITY NOT NULL,
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- The admin workspace that lists the entry; null for the personal workspace.
    organization_id uuid,
    kind            text NOT NULL,
    title           text NOT NULL,
    body            text NOT NULL,
    path            text NOT NULL,
    created_at      timestamptz NOT NULL,
    read_at         timestamptz
);
CREATE INDEX ON notifications (user_id, sequence_number);
CREATE INDEX ON notifications (user_id, sequence_number) INCLUDE (organization_id) WHERE read_at IS NULL;

-- A user without a row has both channels enabled.
CREATE TABLE notification_settings (
    user_id       uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    email_enabled boolean NOT NULL,
    push_enabled  boolean NOT NULL
);

-- A phone that has the notification permission. Ending its session ends its pushes.
CREATE TABLE push_devices (
    session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
    platform   text NOT NULL CHECK (platform IN ('ios', 'android')),
    -- Null when the phone schedules its reminders locally.
    token      text UNIQUE
);
