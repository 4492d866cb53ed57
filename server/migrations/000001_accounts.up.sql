CREATE TABLE users (
    id             uuid PRIMARY KEY,
    email          text NOT NULL UNIQUE,
    password_hash  bytea,
    account_type   text NOT NULL CHECK (account_type IN ('provider', 'trainee', 'admin')),
    name           text NOT NULL DEFAULT '',
    profession     text CHECK (profession IN ('crna', 'anesthesiologist', 'caa', 'srna', 'resident', 'other')),
    npi            text CHECK (npi ~ '^[0-9]{10}$'),
    home_state     text CHECK (home_state ~ '^[A-Z]{2}$'),
    time_zone      text NOT NULL DEFAULT 'America/New_York',
    lead_time_days integer NOT NULL DEFAULT 60 CHECK (lead_time_days BETWEEN 1 AND 365),
    created_at     timestamptz NOT NULL
);

CREATE TABLE sessions (
    id                          uuid PRIMARY KEY,
    user_id                     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    sign_in_method              text NOT NULL CHECK (sign_in_method IN ('password', 'code')),
    refresh_token_hash          bytea NOT NULL UNIQUE,
    -- Accepted until the client proves that it received the current tokens.
    previous_refresh_token_hash bytea UNIQUE,
    rotation_count              integer NOT NULL DEFAULT 0,
    created_at                  timestamptz NOT NULL,
    refreshed_at                timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE code_challenges (
    id            uuid PRIMARY KEY,
    email         text NOT NULL,
    -- account_type and password_hash describe the account that a sign-up challenge creates.
    account_type  text,
    password_hash bytea,
    -- Null until the code is sent.
    code_hash     bytea,
    failure_count integer NOT NULL DEFAULT 0,
    expires_at    timestamptz NOT NULL
);
CREATE INDEX ON code_challenges (email);

CREATE TABLE auth_attempts (
    id          uuid PRIMARY KEY,
    email       text NOT NULL,
    kind        text NOT NULL,
    occurred_at timestamptz NOT NULL
);
CREATE INDEX ON auth_attempts (email, kind, occurred_at);

CREATE TABLE audit_events (
    id          bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    occurred_at timestamptz NOT NULL,
    action      text NOT NULL,
    actor_id    uuid REFERENCES users ON DELETE SET NULL,
    -- The user whose data the action concerns.
    subject_id  uuid REFERENCES users ON DELETE CASCADE,
    target_id   uuid NOT NULL
);
CREATE INDEX ON audit_events (actor_id);
CREATE INDEX ON audit_events (subject_id, id);

CREATE TABLE tombstones (
    owner_id  uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    record_id uuid NOT NULL,
    PRIMARY KEY (owner_id, record_id)
);
