-- Files in the store that no row refers to. A periodic job removes each one after delete_after.
CREATE TABLE unreferenced_files (
    storage_key  uuid PRIMARY KEY,
    delete_after timestamptz NOT NULL
);

-- A trigger function for AFTER DELETE. Its arguments name the columns that hold storage keys.
CREATE FUNCTION release_stored_files() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO unreferenced_files (storage_key, delete_after)
    SELECT value::uuid, 'epoch' FROM jsonb_each_text(to_jsonb(OLD))
    WHERE key = ANY (TG_ARGV) AND value IS NOT NULL
    ON CONFLICT DO NOTHING;
    RETURN NULL;
END
$$;

CREATE TABLE documents (
    id                 uuid PRIMARY KEY,
    owner_id           uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    name               text NOT NULL,
    mime_type          text NOT NULL,
    size_bytes         bigint NOT NULL CHECK (size_bytes > 0),
    sha256             bytea NOT NULL,
    storage_key        uuid NOT NULL,
    tags               text[] NOT NULL DEFAULT '{}',
    processing_state   text NOT NULL DEFAULT 'pending'
        CHECK (processing_state IN ('pending', 'ready', 'password_protected', 'unsupported', 'failed')),
    -- Why there is no rendition: a value of converter.Rejection.
    rejection          text,
    page_count         integer NOT NULL DEFAULT 0,
    pdf_key            uuid,
    pdf_size_bytes     bigint NOT NULL DEFAULT 0,
    thumbnail_key      uuid,
    -- Whether people other than the owner may receive the original bytes.
    original_shareable boolean NOT NULL DEFAULT false,
    uploaded_at        timestamptz NOT NULL,
    updated_at         timestamptz NOT NULL,
    CHECK ((processing_state = 'ready') = (pdf_key IS NOT NULL AND thumbnail_key IS NOT NULL))
);
CREATE INDEX ON documents (owner_id, id) INCLUDE (size_bytes);
CREATE TRIGGER release_stored_files AFTER DELETE ON documents
    FOR EACH ROW EXECUTE FUNCTION release_stored_files('storage_key', 'pdf_key', 'thumbnail_key');
