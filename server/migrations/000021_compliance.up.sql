CREATE TABLE requirement_items (
    id                        uuid PRIMARY KEY,
    requirement_set_id        uuid NOT NULL REFERENCES requirement_sets ON DELETE CASCADE,
    position                  integer NOT NULL,
    category                  text NOT NULL,
    title_match               text NOT NULL,
    must_be_unexpired_on_days integer NOT NULL CHECK (must_be_unexpired_on_days >= 0),
    state                     text CHECK (state ~ '^[A-Z]{2}$'),
    -- Keeps a license or DEA item without a state from inheriting its facility's.
    accepts_any_state         boolean NOT NULL,
    -- Empty means every profession.
    professions               text[] NOT NULL
);
CREATE INDEX ON requirement_items (requirement_set_id);

-- A checklist for a facility follows whichever requirement set the facility has.
CREATE TABLE checklists (
    id                 uuid PRIMARY KEY,
    member_id          uuid NOT NULL REFERENCES memberships ON DELETE CASCADE,
    requirement_set_id uuid REFERENCES requirement_sets ON DELETE CASCADE,
    facility_id        uuid REFERENCES facilities ON DELETE CASCADE,
    source_id          uuid NOT NULL GENERATED ALWAYS AS (coalesce(facility_id, requirement_set_id)) STORED,
    due_on             date,
    assigned_at        timestamptz NOT NULL,
    CHECK ((requirement_set_id IS NULL) <> (facility_id IS NULL)),
    UNIQUE (member_id, source_id)
);
CREATE INDEX ON checklists (requirement_set_id);
CREATE INDEX ON checklists (facility_id);

-- In the next two tables, state is the item's own or inherited state, or empty. It is part of the key because
-- facilities in two states can share one requirement set.
CREATE TABLE requirement_waivers (
    member_id uuid NOT NULL REFERENCES memberships ON DELETE CASCADE,
    item_id   uuid NOT NULL REFERENCES requirement_items ON DELETE CASCADE,
    state     text NOT NULL,
    reason    text NOT NULL,
    PRIMARY KEY (member_id, item_id, state)
);
CREATE INDEX ON requirement_waivers (item_id);

-- A credential that the member picked by hand for an item. It counts once a reviewer has approved the choice.
CREATE TABLE requirement_selections (
    member_id     uuid NOT NULL,
    item_id       uuid NOT NULL REFERENCES requirement_items ON DELETE CASCADE,
    state         text NOT NULL,
    credential_id uuid NOT NULL,
    is_approved   boolean NOT NULL DEFAULT false,
    PRIMARY KEY (member_id, item_id, state),
    FOREIGN KEY (member_id, credential_id) REFERENCES credential_grants ON DELETE CASCADE
);
CREATE INDEX ON requirement_selections (item_id);

CREATE TABLE credential_reviews (
    member_id    uuid NOT NULL REFERENCES memberships ON DELETE CASCADE,
    version_id   uuid NOT NULL REFERENCES credential_versions ON DELETE CASCADE,
    content_hash bytea NOT NULL,
    decision     text NOT NULL CHECK (decision IN ('approved', 'rejected')),
    note         text NOT NULL,
    reviewed_at  timestamptz NOT NULL,
    PRIMARY KEY (member_id, version_id),
    CHECK (decision = 'approved' OR note <> '')
);
CREATE INDEX ON credential_reviews (version_id);

-- Hashes what a review covers: a version's values and the bytes of all its documents.
CREATE FUNCTION compute_content_hash(hashed_version_id uuid) RETURNS bytea LANGUAGE sql STABLE AS $$
    SELECT sha256(convert_to(jsonb_build_array(
        v.id, v.category, v.title, v.number, v.issuer, v.state, v.issued_on, v.expires_on, v.ceu_hours, v.credit_type,
        ARRAY(SELECT encode(d.sha256, 'hex') FROM credential_attachments a JOIN documents d ON d.id = a.document_id
              WHERE a.version_id = v.id ORDER BY d.sha256))::text, 'UTF8'))
    FROM credential_versions v WHERE v.id = hashed_version_id
$$;

-- Deletes the reviews of a version whose content has changed, so that reads never hash. It runs at commit, because
-- a save replaces all attachments even when none has changed. Its argument names the column with the version id.
CREATE FUNCTION delete_outdated_reviews() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    changed_version_id uuid := coalesce(to_jsonb(NEW), to_jsonb(OLD)) ->> TG_ARGV[0];
BEGIN
    -- Waits for a concurrent review, which holds a share lock on the version.
    PERFORM FROM credential_versions WHERE id = changed_version_id FOR NO KEY UPDATE;
    DELETE FROM credential_reviews
    WHERE version_id = changed_version_id AND content_hash <> compute_content_hash(version_id);
    RETURN NULL;
END
$$;
CREATE CONSTRAINT TRIGGER delete_outdated_reviews AFTER UPDATE ON credential_versions
    DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION delete_outdated_reviews('id');
CREATE CONSTRAINT TRIGGER delete_outdated_reviews AFTER INSERT OR DELETE ON credential_attachments
    DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION delete_outdated_reviews('version_id');

-- The only way in which an organization reads credentials.
CREATE VIEW shared_credentials AS
SELECT m.organization_id, g.member_id, c.id, c.archived, v.id AS version_id, v.version_number, v.category, v.title,
       v.number, v.issuer, v.state, v.issued_on, v.expires_on,
       coalesce(r.decision, 'submitted')::text AS review_state, coalesce(r.note, '')::text AS reviewer_note
FROM memberships m
JOIN credential_grants g ON g.member_id = m.id
JOIN credentials c ON c.id = g.credential_id
JOIN credential_versions v ON v.id = c.current_version_id
LEFT JOIN credential_reviews r ON r.member_id = g.member_id AND r.version_id = v.id
WHERE m.status = 'active' AND m.share_consent;
