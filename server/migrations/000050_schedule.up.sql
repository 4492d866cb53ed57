-- Lets an exclusion constraint compare UUIDs. It is a trusted extension, so the database's owner can create it.
CREATE EXTENSION IF NOT EXISTS btree_gist;

CREATE TABLE facility_assignments (
    id              uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    member_id       uuid NOT NULL REFERENCES memberships ON DELETE CASCADE,
    facility_id     uuid NOT NULL REFERENCES facilities DEFERRABLE INITIALLY DEFERRED,
    label           text NOT NULL,
    starts_on       date NOT NULL,
    ends_on         date NOT NULL CHECK (ends_on >= starts_on),
    override_reason text
);
CREATE INDEX ON facility_assignments (organization_id, member_id, id);
CREATE INDEX ON facility_assignments (member_id);
CREATE INDEX ON facility_assignments (facility_id);

CREATE VIEW assignment_records AS
SELECT a.id, a.organization_id, a.member_id, a.facility_id, a.label, a.starts_on, a.ends_on, a.override_reason,
       m.name AS member_name, m.status AS member_status, m.user_id, m.organization_name, f.name AS facility_name,
       (o.type = 'program')::boolean AS is_rotation
FROM facility_assignments a
JOIN member_records m ON m.id = a.member_id
JOIN organizations o ON o.id = a.organization_id
JOIN facilities f ON f.id = a.facility_id;

CREATE TABLE shifts (
    id              uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    member_id       uuid NOT NULL REFERENCES memberships ON DELETE CASCADE,
    facility_id     uuid REFERENCES facilities DEFERRABLE INITIALLY DEFERRED,
    -- Shared by the shifts of one repetition. For those of a facility assignment, it is the assignment's id.
    series_id       uuid,
    kind            text NOT NULL CHECK (kind IN ('regular', 'call')),
    label           text NOT NULL,
    starts_at       timestamptz NOT NULL,
    ends_at         timestamptz NOT NULL CHECK (ends_at > starts_at),
    -- The facility's zone when the shift was saved, and its first and last date there. They are stored so that a
    -- later change to the facility cannot move hours between pay periods.
    time_zone       text NOT NULL,
    starts_on       date NOT NULL,
    ends_on         date NOT NULL,
    override_reason text,
    is_cancelled    boolean NOT NULL,
    updated_at      timestamptz NOT NULL,
    EXCLUDE USING gist (member_id WITH =, tstzrange(starts_at, ends_at) WITH &&) WHERE (NOT is_cancelled)
);
CREATE INDEX ON shifts (organization_id, starts_on);
CREATE INDEX ON shifts (member_id, ends_at);
CREATE INDEX ON shifts (facility_id);
CREATE INDEX ON shifts (series_id) WHERE series_id IS NOT NULL;

CREATE TABLE calendar_feeds (
    owner_id   uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    token_hash bytea NOT NULL UNIQUE,
    created_at timestamptz NOT NULL
);
