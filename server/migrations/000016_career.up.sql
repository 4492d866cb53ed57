CREATE TABLE resumes (
    id         uuid PRIMARY KEY,
    owner_id   uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    headline   text,
    summary    text,
    phone      text,
    location   text,
    skills     text,
    updated_at timestamptz NOT NULL
);
CREATE INDEX ON resumes (owner_id, id);

CREATE TABLE work_history_entries (
    id         uuid PRIMARY KEY,
    owner_id   uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    employer   text,
    title      text NOT NULL,
    starts_on  date NOT NULL,
    ends_on    date CHECK (ends_on >= starts_on),
    notes      text,
    -- A break explains a gap. Its title is the reason.
    is_break   boolean NOT NULL CHECK (is_break OR employer IS NOT NULL),
    updated_at timestamptz NOT NULL
);
CREATE INDEX ON work_history_entries (owner_id, id);

CREATE TABLE education_entries (
    id          uuid PRIMARY KEY,
    owner_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    institution text NOT NULL,
    degree      text NOT NULL,
    starts_on   date NOT NULL,
    ends_on     date CHECK (ends_on >= starts_on),
    notes       text,
    updated_at  timestamptz NOT NULL
);
CREATE INDEX ON education_entries (owner_id, id);
