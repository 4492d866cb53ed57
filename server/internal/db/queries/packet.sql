-- name: ListPackets :many
SELECT * FROM packet_records WHERE owner_id = @owner_id AND id > @after_id ORDER BY id LIMIT @row_limit::integer;

-- name: GetPacket :one
SELECT * FROM packet_records WHERE id = $1;

-- name: ListPacketCredentials :many
-- An organization's packet holds only what is shared with it now.
SELECT c.* FROM packet_credentials p
JOIN credential_records c ON c.id = p.credential_id AND c.version_id = c.current_version_id
LEFT JOIN organization_packets o ON o.packet_id = p.packet_id
WHERE p.packet_id = $1
  AND (o.packet_id IS NULL OR EXISTS (SELECT FROM shared_credentials s WHERE s.member_id = o.member_id AND s.id = c.id))
ORDER BY p.position;

-- name: UpsertPacket :exec
INSERT INTO packets (id, owner_id, name, sections, created_at, updated_at) VALUES ($1, $2, $3, $4, $5, $6)
ON CONFLICT (id) DO UPDATE SET name = excluded.name, sections = excluded.sections, updated_at = excluded.updated_at;

-- name: DeletePacketCredentials :exec
DELETE FROM packet_credentials WHERE packet_id = $1;

-- name: CreatePacketCredentials :exec
INSERT INTO packet_credentials (packet_id, credential_id, position)
SELECT @packet_id, unnest(@credential_ids::uuid[]), generate_subscripts(@credential_ids::uuid[], 1);

-- name: DeletePacketDocuments :exec
DELETE FROM packet_documents WHERE packet_id = $1;

-- name: CreatePacketDocuments :exec
INSERT INTO packet_documents (packet_id, document_id, position)
SELECT @packet_id, unnest(@document_ids::uuid[]), generate_subscripts(@document_ids::uuid[], 1);

-- name: DeletePacket :exec
DELETE FROM packets WHERE id = $1;
