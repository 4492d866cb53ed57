CREATE TABLE milestones (
    id          uuid PRIMARY KEY,
    owner_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    title       text NOT NULL,
    due_on      date,
    done_on     date,
    -- The program's name, not a reference, so that the record outlives the membership and the program.
    assigned_by text,
    updated_at  timestamptz NOT NULL
);
CREATE INDEX ON milestones (owner_id, id);

CREATE TABLE target_sets (
    id              uuid PRIMARY KEY,
    owner_id        uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    standard        text NOT NULL CHECK (standard IN ('coa', 'acgme', 'nbcrna', 'nccaa', 'aba')),
    minimums        jsonb NOT NULL,
    cycle_starts_on date,
    cycle_ends_on   date CHECK (cycle_ends_on >= cycle_starts_on),
    updated_at      timestamptz NOT NULL
);
CREATE INDEX ON target_sets (owner_id, id);
