-- Set from deletion until the purge.
ALTER TABLE users ADD COLUMN deleted_at timestamptz;
CREATE INDEX ON users (deleted_at) WHERE deleted_at IS NOT NULL;

ALTER TABLE sessions ADD COLUMN device_name text;

ALTER TABLE code_challenges
    ADD COLUMN purpose text NOT NULL DEFAULT 'sign_in' CHECK (purpose IN ('sign_in', 'identity', 'email_change')),
    -- The only user who may answer a challenge that is not a sign-in.
    ADD COLUMN user_id uuid REFERENCES users ON DELETE CASCADE;
CREATE INDEX ON code_challenges (user_id);

CREATE TABLE email_changes (
    id             uuid PRIMARY KEY,
    user_id        uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    previous_email text NOT NULL,
    new_email      text NOT NULL,
    changed_at     timestamptz NOT NULL
);
CREATE INDEX ON email_changes (user_id);
