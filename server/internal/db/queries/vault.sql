-- name: ListVaultEntries :many
SELECT DISTINCT ON (lower(m.name), d.id) sqlc.embed(e), sqlc.embed(d), m.name AS member_name
FROM member_records m JOIN vault_entries e ON e.member_id = m.id JOIN documents d ON d.id = e.document_id
WHERE m.organization_id = @organization_id AND e.organization_id = @organization_id
  AND (sqlc.narg(member_id)::uuid IS NULL OR m.id = sqlc.narg(member_id)) AND e.kind = coalesce(sqlc.narg(kind), e.kind)
  AND concat_ws(' ', d.name, e.credential_title, m.name) ILIKE ALL (@search_patterns::text[])
  AND (lower(m.name), d.id) > (lower(@after_name::text), @after_id::uuid)
ORDER BY lower(m.name), d.id LIMIT @row_limit::integer;

-- name: GetVaultEntry :one
SELECT sqlc.embed(e), sqlc.embed(d), m.name AS member_name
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
