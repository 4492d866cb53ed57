-- name: ListCredentials :many
SELECT * FROM credential_records
WHERE owner_id = @owner_id AND version_id = current_version_id AND id > @after_id
ORDER BY id LIMIT @row_limit::integer;

-- name: GetCredential :one
SELECT * FROM credential_records WHERE id = $1 AND version_id = current_version_id;

-- name: GetCredentialVersion :one
SELECT * FROM credential_records WHERE version_id = $1;

-- name: ListEarlierVersions :many
SELECT * FROM credential_records WHERE id = $1 AND version_id <> current_version_id ORDER BY version_number DESC;

-- name: LockOwnedCredentials :many
SELECT id FROM credentials WHERE owner_id = @owner_id AND id = ANY (@ids::uuid[]) FOR KEY SHARE;

-- name: UpsertCredential :exec
INSERT INTO credentials (id, owner_id, current_version_id, archived, updated_at) VALUES ($1, $2, $3, $4, $5)
ON CONFLICT (id) DO UPDATE
SET current_version_id = excluded.current_version_id, archived = excluded.archived, updated_at = excluded.updated_at;

-- name: UpsertCredentialVersion :exec
INSERT INTO credential_versions (id, credential_id, version_number, category, title, number, issuer, state,
                                 issued_on, expires_on, ceu_hours, credit_type)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)
ON CONFLICT (credential_id, version_number) DO UPDATE
SET category = excluded.category, title = excluded.title, number = excluded.number, issuer = excluded.issuer,
    state = excluded.state, issued_on = excluded.issued_on, expires_on = excluded.expires_on,
    ceu_hours = excluded.ceu_hours, credit_type = excluded.credit_type;

-- name: DeleteCredentialAttachments :exec
DELETE FROM credential_attachments WHERE version_id = $1;

-- name: CreateCredentialAttachments :exec
INSERT INTO credential_attachments (version_id, document_id, position)
SELECT @version_id, unnest(@document_ids::uuid[]), generate_subscripts(@document_ids::uuid[], 1);

-- name: DeleteCredential :exec
DELETE FROM credentials WHERE id = $1;
