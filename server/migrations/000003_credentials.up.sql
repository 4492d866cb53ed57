CREATE TABLE credentials (
    id                 uuid PRIMARY KEY,
    owner_id           uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    current_version_id uuid NOT NULL UNIQUE,
    archived           boolean NOT NULL,
    updated_at         timestamptz NOT NULL
);
CREATE INDEX ON credentials (owner_id, id);

CREATE TABLE credential_versions (
    id             uuid PRIMARY KEY,
    credential_id  uuid NOT NULL REFERENCES credentials ON DELETE CASCADE,
    version_number integer NOT NULL,
    category       text NOT NULL
        CHECK (category IN ('license', 'dea', 'certification', 'ceu', 'immunization', 'transcript', 'evaluation', 'other')),
    title          text NOT NULL,
    number         text,
    issuer         text,
    state          text CHECK (state ~ '^[A-Z]{2}$'),
    issued_on      date,
    expires_on     date CHECK (expires_on >= issued_on),
    ceu_hours      double precision CHECK (ceu_hours >= 0),
    credit_type    text,
    UNIQUE (credential_id, version_number)
);

ALTER TABLE credentials ADD FOREIGN KEY (current_version_id) REFERENCES credential_versions DEFERRABLE INITIALLY DEFERRED;

CREATE TABLE credential_attachments (
    version_id  uuid NOT NULL REFERENCES credential_versions ON DELETE CASCADE,
    document_id uuid NOT NULL REFERENCES documents ON DELETE CASCADE,
    position    integer NOT NULL,
    PRIMARY KEY (version_id, position) INCLUDE (document_id),
    UNIQUE (document_id, version_id)
);

-- One row per version. Filter on version_id = current_version_id for a credential's current values.
CREATE VIEW credential_records AS
SELECT c.id, c.owner_id, c.current_version_id, c.archived, c.updated_at,
       v.id AS version_id, v.version_number, v.category, v.title, v.number, v.issuer, v.state,
       v.issued_on, v.expires_on, v.ceu_hours, v.credit_type,
       ARRAY(SELECT a.document_id FROM credential_attachments a WHERE a.version_id = v.id ORDER BY a.position)::uuid[] AS file_ids
FROM credentials c
JOIN credential_versions v ON v.credential_id = c.id;
