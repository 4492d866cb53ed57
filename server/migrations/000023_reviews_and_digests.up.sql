-- A shared credential with what a reviewer needs. review_token changes whenever what they would approve does.
CREATE VIEW reviewable_credentials AS
SELECT s.organization_id, s.member_id, s.id, s.version_id, s.version_number, s.category, s.title, s.number, s.issuer,
       s.state, s.issued_on, s.expires_on, s.reviewer_note,
       (CASE WHEN s.review_state = 'approved'
                  AND (s.member_id, s.id) IN (SELECT r.member_id, r.credential_id FROM requirement_selections r WHERE NOT r.is_approved)
             THEN 'submitted' ELSE s.review_state END)::text AS review_state,
       ARRAY(SELECT a.document_id FROM credential_attachments a WHERE a.version_id = s.version_id ORDER BY a.position)::uuid[] AS file_ids,
       ARRAY(SELECT DISTINCT i.title_match FROM requirement_selections r JOIN requirement_items i ON i.id = r.item_id
             WHERE r.member_id = s.member_id AND r.credential_id = s.id)::text[] AS selected_for_titles,
       encode(sha256(compute_content_hash(s.version_id) || convert_to(
           ARRAY(SELECT r.item_id || r.state FROM requirement_selections r
                 WHERE r.member_id = s.member_id AND r.credential_id = s.id ORDER BY 1)::text, 'UTF8')), 'hex')::text AS review_token
FROM shared_credentials s
WHERE NOT s.archived;

CREATE INDEX ON requirement_selections (member_id, credential_id) WHERE NOT is_approved;

-- The Monday of the last week for which an organization's digest was handled.
CREATE TABLE organization_digests (
    organization_id uuid PRIMARY KEY REFERENCES organizations ON DELETE CASCADE,
    week_start      date NOT NULL
);

DROP VIEW packet_records;
CREATE VIEW packet_records AS
SELECT p.id, p.owner_id, p.name, p.sections, p.created_at, p.updated_at,
       ARRAY(SELECT c.credential_id FROM packet_credentials c WHERE c.packet_id = p.id ORDER BY c.position)::uuid[] AS credential_ids,
       ARRAY(SELECT d.document_id FROM packet_documents d WHERE d.packet_id = p.id ORDER BY d.position)::uuid[] AS document_ids,
       ARRAY(SELECT l.expires_at FROM share_links l WHERE l.packet_id = p.id AND l.revoked_at IS NULL)::timestamptz[] AS link_expiries,
       (SELECT coalesce(sum(l.view_count), 0) FROM share_links l WHERE l.packet_id = p.id)::integer AS view_count,
       origin.requirement_set_id,
       -- Empty unless an organization made the packet.
       coalesce((SELECT o.name FROM memberships m JOIN organizations o ON o.id = m.organization_id
                 WHERE m.id = origin.member_id AND origin.is_organization_made), '')::text AS organization_name
FROM packets p LEFT JOIN packet_origins origin ON origin.packet_id = p.id;
