CREATE TABLE packets (
    id         uuid PRIMARY KEY,
    owner_id   uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    name       text NOT NULL,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL
);
CREATE INDEX ON packets (owner_id, id);

CREATE TABLE packet_credentials (
    packet_id     uuid NOT NULL REFERENCES packets ON DELETE CASCADE,
    credential_id uuid NOT NULL REFERENCES credentials ON DELETE CASCADE,
    position      integer NOT NULL,
    PRIMARY KEY (packet_id, credential_id)
);
CREATE INDEX ON packet_credentials (credential_id);

CREATE TABLE packet_documents (
    packet_id   uuid NOT NULL REFERENCES packets ON DELETE CASCADE,
    document_id uuid NOT NULL REFERENCES documents ON DELETE CASCADE,
    position    integer NOT NULL,
    PRIMARY KEY (packet_id, document_id)
);
CREATE INDEX ON packet_documents (document_id);

CREATE TABLE share_links (
    id            uuid PRIMARY KEY,
    packet_id     uuid NOT NULL REFERENCES packets ON DELETE CASCADE,
    label         text,
    token_hash    bytea NOT NULL UNIQUE,
    passcode_hash bytea,
    failure_count integer NOT NULL DEFAULT 0,
    locked_until  timestamptz,
    view_count    integer NOT NULL DEFAULT 0,
    created_at    timestamptz NOT NULL,
    expires_at    timestamptz NOT NULL,
    revoked_at    timestamptz
);
CREATE INDEX ON share_links (packet_id);

CREATE TABLE share_link_events (
    id            bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    share_link_id uuid NOT NULL REFERENCES share_links ON DELETE CASCADE,
    kind          text NOT NULL CHECK (kind IN ('view', 'pdf_download', 'zip_download', 'item_download')),
    item_title    text,
    occurred_at   timestamptz NOT NULL
);
CREATE INDEX ON share_link_events (share_link_id, id);

CREATE VIEW packet_records AS
SELECT p.id, p.owner_id, p.name, p.created_at, p.updated_at,
       ARRAY(SELECT c.credential_id FROM packet_credentials c WHERE c.packet_id = p.id ORDER BY c.position)::uuid[] AS credential_ids,
       ARRAY(SELECT d.document_id FROM packet_documents d WHERE d.packet_id = p.id ORDER BY d.position)::uuid[] AS document_ids,
       ARRAY(SELECT l.expires_at FROM share_links l WHERE l.packet_id = p.id AND l.revoked_at IS NULL)::timestamptz[] AS link_expiries,
       (SELECT coalesce(sum(l.view_count), 0) FROM share_links l WHERE l.packet_id = p.id)::integer AS view_count
FROM packets p;
