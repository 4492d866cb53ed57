-- The parts of the professional record that a packet prints after its index.
ALTER TABLE packets ADD COLUMN sections text[] NOT NULL DEFAULT '{}'
    CHECK (sections <@ ARRAY['summary', 'work_history', 'education', 'case_totals']);

DROP VIEW packet_records;
CREATE VIEW packet_records AS
SELECT p.id, p.owner_id, p.name, p.created_at, p.updated_at, p.sections,
       ARRAY(SELECT c.credential_id FROM packet_credentials c WHERE c.packet_id = p.id ORDER BY c.position)::uuid[] AS credential_ids,
       ARRAY(SELECT d.document_id FROM packet_documents d WHERE d.packet_id = p.id ORDER BY d.position)::uuid[] AS document_ids,
       ARRAY(SELECT l.expires_at FROM share_links l WHERE l.packet_id = p.id AND l.revoked_at IS NULL)::timestamptz[] AS link_expiries,
       (SELECT coalesce(sum(l.view_count), 0) FROM share_links l WHERE l.packet_id = p.id)::integer AS view_count
FROM packets p;
