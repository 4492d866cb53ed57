-- name: ListVaultEntries :many
-- Searches one member after another in name order, so that an incremental sort stops at the member who fills the page.
SELECT m.organization_id, m.id AS member_id, m.name AS member_name, e.kind, e.record_id, e.credential_title, sqlc.embed(documents)
FROM (SELECT r.organization_id, r.id, r.name, lower(r.name) AS sort_name FROM member_records r
      WHERE r.organization_id = @organization_id AND coalesce(r.id = sqlc.narg(member_id), true) AND lower(r.name) >= lower(@after_name::text)
      ORDER BY sort_name) m
CROSS JOIN LATERAL (
    SELECT DISTINCT ON (v.document_id) v.document_id, v.kind, v.record_id, v.credential_title
    FROM vault_entries v JOIN documents d ON d.id = v.document_id
    WHERE v.member_id = m.id AND v.kind = coalesce(sqlc.narg(kind), v.kind)
      AND (m.sort_name, d.id) > (lower(@after_name::text), @after_id::uuid)
      AND concat_ws(' ', d.name, v.credential_title, m.name) ILIKE ALL (@search_patterns::text[])) e
JOIN documents ON documents.id = e.document_id
ORDER BY m.sort_name, e.document_id LIMIT @row_limit::integer;

-- name: GetVaultEntry :one
SELECT m.organization_id, m.id AS member_id, m.name AS member_name, e.kind, e.record_id, e.credential_title, sqlc.embed(d)
FROM vault_entries e JOIN documents d ON d.id = e.document_id JOIN member_records m ON m.id = e.member_id
WHERE e.organization_id = $1 AND e.document_id = $2
LIMIT 1;

-- name: CreateMemberFile :exec
INSERT INTO member_files (document_id, member_id, kind) VALUES ($1, $2, $3);

-- name: CreateOrganizationDocument :one
INSERT INTO documents (id, organization_id, name, mime_type, size_bytes, sha256, storage_key, uploaded_at, updated_at)
VALUES (gen_random_uuid(), @organization_id::uuid, @name, @mime_type, @size_bytes, @sha256, @storage_key, @now, @now)
RETURNING *;

-- name: SumOrganizationDocumentBytes :one
SELECT coalesce(sum(size_bytes), 0)::bigint FROM documents WHERE organization_id = @organization_id::uuid;
