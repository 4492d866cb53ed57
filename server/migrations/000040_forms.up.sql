CREATE TABLE form_templates (
    id              uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    -- The API's FormDefinition.
    definition      jsonb NOT NULL,
    updated_at      timestamptz NOT NULL
);
CREATE INDEX ON form_templates (organization_id);

-- A template as it was when it was assigned.
CREATE TABLE form_versions (
    id              uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    template_id     uuid REFERENCES form_templates ON DELETE SET NULL,
    definition      jsonb NOT NULL
);
CREATE INDEX ON form_versions (organization_id);
CREATE INDEX ON form_versions (template_id);

CREATE TABLE member_requests (
    id                uuid PRIMARY KEY,
    sequence_number   bigint GENERATED ALWAYS AS IDENTITY NOT NULL,
    organization_id   uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    member_id         uuid NOT NULL REFERENCES memberships ON DELETE CASCADE,
    kind              text NOT NULL CHECK (kind IN ('upload', 'fill_form', 'sign_form')),
    title             text NOT NULL,
    note              text NOT NULL,
    category          text,
    form_version_id   uuid REFERENCES form_versions ON DELETE CASCADE,
    -- Identifies what is asked for: a template, or the title of an upload.
    deduplication_key text NOT NULL,
    state             text NOT NULL DEFAULT 'open' CHECK (state IN ('open', 'completed', 'cancelled')),
    due_on            date,
    follow_up_at      timestamptz,
    credential_id     uuid REFERENCES credentials ON DELETE SET NULL,
    created_at        timestamptz NOT NULL,
    closed_at         timestamptz,
    CHECK ((kind = 'upload') = (form_version_id IS NULL)),
    CHECK ((state = 'open') = (closed_at IS NULL)),
    CHECK (state = 'open' OR follow_up_at IS NULL)
);
CREATE INDEX ON member_requests (organization_id, state, sequence_number);
CREATE INDEX ON member_requests (member_id, sequence_number);
CREATE INDEX ON member_requests (form_version_id);
CREATE INDEX ON member_requests (credential_id) WHERE credential_id IS NOT NULL;
CREATE INDEX ON member_requests (follow_up_at) WHERE follow_up_at IS NOT NULL;
CREATE UNIQUE INDEX ON member_requests (member_id, deduplication_key) WHERE state = 'open';

-- Of a former member's requests, only the completed ones remain visible.
CREATE VIEW member_request_records AS
SELECT r.id, r.sequence_number, r.organization_id, r.member_id, r.kind, r.title, r.note, r.category, r.form_version_id,
       r.state, r.due_on, r.follow_up_at, r.credential_id, r.created_at, r.closed_at,
       m.user_id, m.name AS member_name, m.organization_name,
       (m.status = 'active' OR r.state = 'completed')::boolean AS is_visible_to_member
FROM member_requests r JOIN member_records m ON m.id = r.member_id
WHERE m.status <> 'removed' OR r.state = 'completed';

CREATE TABLE form_submissions (
    id             uuid PRIMARY KEY REFERENCES member_requests ON DELETE CASCADE,
    member_id      uuid NOT NULL REFERENCES memberships ON DELETE CASCADE,
    -- A form.SigningRecord. The type json keeps the bytes that were hashed, and the cast to jsonb refuses NUL.
    signing_record json NOT NULL CHECK (jsonb_typeof(signing_record::jsonb) = 'object'),
    sha256         text NOT NULL CHECK (sha256 = encode(sha256(convert_to(signing_record::text, 'UTF8')), 'hex')),
    -- The storage key of a drawn signature.
    signature_png  uuid,
    document_id    uuid NOT NULL UNIQUE REFERENCES documents DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX ON form_submissions (member_id);
CREATE TRIGGER release_stored_files AFTER DELETE ON form_submissions
    FOR EACH ROW EXECUTE FUNCTION release_stored_files('signature_png');

CREATE FUNCTION refuse_submission_update() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION 'form submission % is immutable', OLD.id;
END
$$;
CREATE TRIGGER refuse_submission_update BEFORE UPDATE ON form_submissions
    FOR EACH ROW EXECUTE FUNCTION refuse_submission_update();
