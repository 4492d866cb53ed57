-- An organization's document has no owner, so it survives the purge of the admin who uploaded it.
ALTER TABLE documents
    ALTER COLUMN owner_id DROP NOT NULL,
    ADD COLUMN organization_id uuid REFERENCES organizations ON DELETE CASCADE,
    ADD CHECK ((owner_id IS NULL) <> (organization_id IS NULL));
CREATE INDEX ON documents (organization_id) INCLUDE (size_bytes) WHERE organization_id IS NOT NULL;

-- The organization's documents about a member, which the vault lists.
CREATE TABLE member_files (
    document_id uuid PRIMARY KEY REFERENCES documents ON DELETE CASCADE,
    member_id   uuid NOT NULL REFERENCES memberships ON DELETE CASCADE,
    kind        text NOT NULL CHECK (kind IN ('organization_file', 'signed_form'))
);
CREATE INDEX ON member_files (member_id);

-- A document that backs several credentials has one row for each.
CREATE VIEW vault_entries AS
SELECT s.organization_id, s.member_id, a.document_id, 'credential'::text AS kind, s.id AS record_id,
       concat_ws(' · ', s.title, s.state)::text AS credential_title
FROM shared_credentials s JOIN credential_attachments a ON a.version_id = s.version_id
UNION ALL
SELECT m.organization_id, f.member_id, f.document_id, f.kind, f.document_id, ''
FROM member_files f JOIN memberships m ON m.id = f.member_id;

-- The requirements that a packet was filled from. The member owns the packet even when the organization made it.
CREATE TABLE packet_origins (
    packet_id            uuid PRIMARY KEY REFERENCES packets ON DELETE CASCADE,
    member_id            uuid NOT NULL REFERENCES memberships ON DELETE CASCADE,
    is_organization_made boolean NOT NULL,
    requirement_set_id   uuid REFERENCES requirement_sets ON DELETE SET NULL,
    facility_id          uuid REFERENCES facilities ON DELETE SET NULL
);
CREATE INDEX ON packet_origins (member_id);

CREATE VIEW organization_packets AS
SELECT o.packet_id, o.member_id, m.organization_id,
       (m.status = 'active' AND m.share_consent AND m.allows_packets)::boolean AS is_permitted
FROM packet_origins o JOIN memberships m ON m.id = o.member_id
WHERE o.is_organization_made;
