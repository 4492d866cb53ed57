CREATE TABLE organizations (
    id             uuid PRIMARY KEY,
    name           text NOT NULL,
    type           text NOT NULL CHECK (type IN ('group', 'employer', 'program', 'agency')),
    time_zone      text NOT NULL,
    lead_time_days integer NOT NULL CHECK (lead_time_days BETWEEN 1 AND 365),
    created_by     uuid REFERENCES users ON DELETE SET NULL,
    created_at     timestamptz NOT NULL
);
CREATE INDEX ON organizations (created_by);

-- An accepted membership outlives removal and the purge of its user, so the organization's records can refer to it.
CREATE TABLE memberships (
    id                 uuid PRIMARY KEY,
    organization_id    uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    user_id            uuid REFERENCES users ON DELETE SET NULL,
    invite_email       text NOT NULL,
    role               text NOT NULL CHECK (role IN ('admin', 'member')),
    status             text NOT NULL CHECK (status IN ('invited', 'active', 'removed')),
    is_owner           boolean NOT NULL DEFAULT false,
    -- False for an admin who has never shared a wallet, and who therefore has no compliance state.
    is_clinical        boolean NOT NULL,
    share_consent      boolean NOT NULL DEFAULT false,
    -- The next four grants take effect only under share_consent.
    shares_resume      boolean NOT NULL DEFAULT false,
    shares_case_totals boolean NOT NULL DEFAULT false,
    shares_milestones  boolean NOT NULL DEFAULT false,
    allows_packets     boolean NOT NULL DEFAULT false,
    invited_at         timestamptz NOT NULL,
    joined_at          timestamptz,
    CHECK (NOT is_owner OR (role = 'admin' AND status = 'active')),
    CHECK (NOT share_consent OR status = 'active')
);
CREATE INDEX ON memberships (organization_id);
CREATE INDEX ON memberships (user_id);
CREATE UNIQUE INDEX ON memberships (organization_id, user_id) WHERE status = 'active';
CREATE UNIQUE INDEX ON memberships (invite_email, organization_id) WHERE status = 'invited';
CREATE UNIQUE INDEX ON memberships (organization_id) WHERE is_owner;

CREATE VIEW member_records AS
SELECT m.id, m.organization_id, m.user_id, m.role, m.status, m.is_owner, m.is_clinical, m.share_consent,
       m.shares_resume, m.shares_case_totals, m.shares_milestones, m.allows_packets, m.invited_at, m.joined_at,
       coalesce(nullif(u.name, ''), nullif(m.invite_email, ''), 'Former member')::text AS name,
       coalesce(CASE WHEN m.status = 'active' THEN u.email END, m.invite_email)::text AS email,
       coalesce(u.profession, '')::text AS profession,
       coalesce(u.time_zone, o.time_zone)::text AS time_zone,
       o.name AS organization_name, o.lead_time_days
FROM memberships m
JOIN organizations o ON o.id = m.organization_id
LEFT JOIN users u ON u.id = m.user_id;

CREATE TABLE credential_grants (
    member_id     uuid NOT NULL REFERENCES memberships ON DELETE CASCADE,
    credential_id uuid NOT NULL REFERENCES credentials ON DELETE CASCADE,
    PRIMARY KEY (member_id, credential_id)
);
CREATE INDEX ON credential_grants (credential_id);

CREATE TABLE requirement_sets (
    id              uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    name            text NOT NULL
);
CREATE INDEX ON requirement_sets (organization_id);

CREATE TABLE facilities (
    id                 uuid PRIMARY KEY,
    organization_id    uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    name               text NOT NULL,
    state              text NOT NULL CHECK (state ~ '^[A-Z]{2}$'),
    time_zone          text NOT NULL,
    requirement_set_id uuid REFERENCES requirement_sets DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX ON facilities (organization_id);
CREATE INDEX ON facilities (requirement_set_id);

ALTER TABLE audit_events
    ADD COLUMN organization_id uuid REFERENCES organizations ON DELETE CASCADE,
    ADD COLUMN member_id uuid REFERENCES memberships ON DELETE SET NULL,
    ADD COLUMN summary text NOT NULL DEFAULT '',
    ADD COLUMN detail text NOT NULL DEFAULT '',
    -- When set, admins see detail only while this credential is shared.
    ADD COLUMN credential_id uuid;
CREATE INDEX ON audit_events (organization_id, id) WHERE organization_id IS NOT NULL;
CREATE INDEX ON audit_events (member_id, id) WHERE member_id IS NOT NULL;
