CREATE TABLE authenticators (
    user_id              uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    encrypted_secret     bytea NOT NULL,
    -- Null until the user proves that their app holds the secret.
    enabled_at           timestamptz,
    -- The time step of the last accepted code. Only a later step is accepted.
    last_used_step       bigint NOT NULL DEFAULT 0,
    recovery_code_hashes text[] NOT NULL DEFAULT '{}',
    failure_count        integer NOT NULL DEFAULT 0,
    locked_until         timestamptz
);

-- A sign-in whose first step has succeeded.
CREATE TABLE pending_sign_ins (
    token_hash     bytea PRIMARY KEY,
    user_id        uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    sign_in_method text NOT NULL,
    device_name    text,
    expires_at     timestamptz NOT NULL
);
CREATE INDEX ON pending_sign_ins (user_id);

ALTER TABLE organizations ADD COLUMN requires_two_step boolean NOT NULL DEFAULT false;
