-- A user's mapping and answers for one form. They can include a Social Security number, so they are an encrypted file.
CREATE TABLE application_answers (
    owner_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- A hash of the form's fields, which is the same for every copy of the form.
    form_hash   bytea NOT NULL,
    -- The copy that was answered last.
    document_id uuid REFERENCES documents ON DELETE SET NULL,
    storage_key uuid NOT NULL,
    updated_at  timestamptz NOT NULL,
    PRIMARY KEY (owner_id, form_hash)
);
CREATE INDEX ON application_answers (document_id);
CREATE TRIGGER release_stored_files AFTER DELETE ON application_answers
    FOR EACH ROW EXECUTE FUNCTION release_stored_files('storage_key');
