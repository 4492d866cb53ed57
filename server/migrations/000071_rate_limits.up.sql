-- Unlogged, since losing the counters in a crash only starts their window again.
CREATE UNLOGGED TABLE rate_limit_counters (
    -- A keyed hash of the limit's name and the user or network address.
    key_hash       bytea PRIMARY KEY,
    request_count  integer NOT NULL,
    window_ends_at timestamptz NOT NULL
);
