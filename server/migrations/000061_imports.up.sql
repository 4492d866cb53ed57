-- An uploaded spreadsheet and its preview. A periodic job deletes it after a day.
CREATE TABLE imports (
    id              uuid PRIMARY KEY,
    owner_id        uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    organization_id uuid REFERENCES organizations ON DELETE CASCADE,
    kind            text NOT NULL CHECK (kind IN ('credentials', 'case_log', 'roster')),
    file_name       text NOT NULL,
    storage_key     uuid NOT NULL,
    state           text NOT NULL DEFAULT 'reading' CHECK (state IN ('reading', 'ready', 'importing', 'done', 'failed')),
    -- The API's ImportSettings and ImportPreview.
    settings        jsonb NOT NULL DEFAULT '{}',
    preview         jsonb NOT NULL DEFAULT '{}',
    progress        double precision NOT NULL DEFAULT 0,
    created_at      timestamptz NOT NULL,
    CHECK ((kind = 'roster') = (organization_id IS NOT NULL))
);
CREATE INDEX ON imports (owner_id);
CREATE INDEX ON imports (organization_id);
CREATE TRIGGER release_stored_files AFTER DELETE ON imports
    FOR EACH ROW EXECUTE FUNCTION release_stored_files('storage_key');

CREATE TABLE import_entries (
    import_id  uuid NOT NULL REFERENCES imports ON DELETE CASCADE,
    outcome    text NOT NULL CHECK (outcome IN ('new', 'existing', 'invalid')),
    position   integer NOT NULL,
    row_number integer NOT NULL,
    title      text NOT NULL,
    detail     text NOT NULL,
    content    json NOT NULL,
    PRIMARY KEY (import_id, outcome, position)
);

-- What a roster says about an invited person. It is never evidence of compliance.
CREATE TABLE imported_credentials (
    id          uuid PRIMARY KEY,
    member_id   uuid NOT NULL REFERENCES memberships ON DELETE CASCADE,
    person_name text NOT NULL,
    category    text NOT NULL,
    title       text NOT NULL,
    number      text,
    issuer      text,
    state       text CHECK (state ~ '^[A-Z]{2}$'),
    issued_on   date,
    expires_on  date CHECK (expires_on >= issued_on),
    ceu_hours   double precision,
    credit_type text
);
CREATE INDEX ON imported_credentials (member_id);

-- A canceled first invitation is deleted, which cascades. Any other membership ends by becoming 'removed'.
CREATE FUNCTION delete_imported_credentials() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM imported_credentials WHERE member_id = NEW.id;
    RETURN NULL;
END
$$;
CREATE TRIGGER delete_imported_credentials AFTER UPDATE OF status ON memberships
    FOR EACH ROW WHEN (NEW.status = 'removed') EXECUTE FUNCTION delete_imported_credentials();

-- What an organization sees. After acceptance the rows are only an offer to the member.
CREATE VIEW invitation_credentials AS
SELECT m.organization_id, m.invite_email, c.id, c.member_id, c.person_name, c.category, c.title, c.number, c.state,
       c.issued_on, c.expires_on, c.ceu_hours
FROM imported_credentials c JOIN memberships m ON m.id = c.member_id
WHERE m.status = 'invited';
