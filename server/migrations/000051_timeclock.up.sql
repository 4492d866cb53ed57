CREATE TABLE time_punches (
    id                uuid PRIMARY KEY,
    shift_id          uuid NOT NULL REFERENCES shifts ON DELETE CASCADE,
    -- The next three repeat the shift's values for the constraints and indexes below.
    organization_id   uuid NOT NULL,
    member_id         uuid NOT NULL,
    user_id           uuid REFERENCES users ON DELETE SET NULL,
    -- Whole minutes, so that every total is the sum of what users see.
    in_at             timestamptz NOT NULL,
    out_at            timestamptz CHECK (out_at >= in_at),
    approved          boolean NOT NULL DEFAULT false CHECK (NOT approved OR out_at IS NOT NULL),
    -- The latest correction's reason, and what the clock recorded before the first correction.
    correction_reason text,
    original_in_at    timestamptz,
    original_out_at   timestamptz,
    updated_at        timestamptz NOT NULL,
    EXCLUDE USING gist (member_id WITH =, tstzrange(in_at, out_at) WITH &&)
);
CREATE UNIQUE INDEX ON time_punches (user_id) WHERE out_at IS NULL;
CREATE INDEX ON time_punches (user_id, in_at, id);
CREATE INDEX ON time_punches (shift_id);
CREATE INDEX ON time_punches (organization_id) WHERE NOT approved;

CREATE TABLE correction_requests (
    id              uuid PRIMARY KEY,
    shift_id        uuid NOT NULL REFERENCES shifts ON DELETE CASCADE,
    organization_id uuid NOT NULL,
    member_id       uuid NOT NULL,
    -- Null asks for a missed punch to be added.
    punch_id        uuid REFERENCES time_punches ON DELETE CASCADE,
    in_at           timestamptz NOT NULL,
    out_at          timestamptz NOT NULL CHECK (out_at >= in_at),
    reason          text NOT NULL CHECK (reason <> ''),
    state           text NOT NULL CHECK (state IN ('pending', 'accepted', 'declined')),
    decision_note   text,
    requested_at    timestamptz NOT NULL
);
CREATE UNIQUE INDEX ON correction_requests (coalesce(punch_id, shift_id)) WHERE state = 'pending';
CREATE INDEX ON correction_requests (organization_id) WHERE state = 'pending';
CREATE INDEX ON correction_requests (shift_id);
CREATE INDEX ON correction_requests (punch_id);
CREATE INDEX ON correction_requests (member_id);

CREATE VIEW shift_records AS
SELECT s.id, s.organization_id, s.member_id, s.facility_id, s.series_id, s.kind, s.label, s.starts_at, s.ends_at,
       s.time_zone, s.starts_on, s.ends_on, s.override_reason, s.is_cancelled, s.updated_at,
       m.name AS member_name, m.status AS member_status, m.user_id, m.organization_name,
       coalesce(f.name, '')::text AS facility_name, (o.type <> 'program')::boolean AS has_timeclock,
       (p.punch_count > 0)::boolean AS has_punch, (p.punch_count > p.closed_count)::boolean AS has_open_punch,
       coalesce(extract(epoch FROM p.first_in_at - s.starts_at) / 60, 0)::integer AS arrival_offset_minutes
FROM shifts s
JOIN member_records m ON m.id = s.member_id
JOIN organizations o ON o.id = s.organization_id
LEFT JOIN facilities f ON f.id = s.facility_id
CROSS JOIN LATERAL (
    SELECT count(*) AS punch_count, count(t.out_at) AS closed_count, min(t.in_at) AS first_in_at
    FROM time_punches t WHERE t.shift_id = s.id) p;

CREATE VIEW punch_records AS
SELECT p.id, p.shift_id, s.organization_id, s.member_id, p.user_id, p.in_at, p.out_at, p.approved, p.correction_reason,
       p.original_in_at, p.original_out_at, p.updated_at, s.kind, s.starts_on, s.starts_at, s.ends_at, s.time_zone,
       coalesce(f.name, o.name)::text AS location_name,
       EXISTS (SELECT FROM correction_requests r WHERE r.punch_id = p.id AND r.state = 'pending')::boolean AS has_pending_request
FROM time_punches p
JOIN shifts s ON s.id = p.shift_id
JOIN organizations o ON o.id = s.organization_id
LEFT JOIN facilities f ON f.id = s.facility_id;

-- The join on member_id hides a decided request from whoever takes the shift over.
CREATE VIEW correction_request_records AS
SELECT r.id, r.shift_id, r.organization_id, r.member_id, r.punch_id, r.in_at, r.out_at, r.reason, r.state,
       r.decision_note, r.requested_at, s.starts_on, s.time_zone
FROM correction_requests r JOIN shifts s ON s.id = r.shift_id AND s.member_id = r.member_id;
