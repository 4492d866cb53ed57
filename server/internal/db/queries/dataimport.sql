-- name: CreateImport :one
INSERT INTO imports (id, owner_id, organization_id, kind, file_name, storage_key, created_at)
VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING *;

-- name: GetImport :one
SELECT * FROM imports WHERE id = $1;

-- name: UpdateImport :exec
UPDATE imports SET state = $2, settings = $3, preview = $4, progress = 0 WHERE id = $1;

-- name: SetImportProgress :exec
UPDATE imports SET progress = $2 WHERE id = $1 AND state = 'importing';

-- name: DeleteImport :exec
DELETE FROM imports WHERE id = $1;

-- name: DeleteImportsCreatedBefore :exec
DELETE FROM imports WHERE created_at < $1;

-- name: DeleteSurplusImports :exec
DELETE FROM imports WHERE id IN (
    SELECT i.id FROM imports i WHERE i.owner_id = @owner_id AND i.state <> 'importing'
    ORDER BY i.created_at DESC OFFSET @kept_count::integer);

-- name: CopyImportEntries :copyfrom
INSERT INTO import_entries (import_id, outcome, position, row_number, title, detail, content) VALUES ($1, $2, $3, $4, $5, $6, $7);

-- name: DeleteImportEntries :exec
DELETE FROM import_entries WHERE import_id = $1;

-- name: ListImportEntries :many
SELECT position, row_number, title, detail FROM import_entries
WHERE import_id = @import_id AND outcome = @outcome AND position > @after_position
ORDER BY position LIMIT @row_limit::integer;

-- name: ListValidImportEntries :many
SELECT outcome, content FROM import_entries WHERE import_id = $1 AND outcome <> 'invalid' ORDER BY position;

-- name: ListAllCredentialVersions :many
SELECT v.title, v.number, v.state, v.issued_on, v.expires_on, v.ceu_hours
FROM credentials c JOIN credential_versions v ON v.credential_id = c.id WHERE c.owner_id = $1;

-- name: CopyCredentials :copyfrom
INSERT INTO credentials (id, owner_id, current_version_id, archived, updated_at) VALUES ($1, $2, $3, $4, $5);

-- name: CopyCredentialVersions :copyfrom
INSERT INTO credential_versions (id, credential_id, version_number, category, title, number, issuer, state,
                                 issued_on, expires_on, ceu_hours, credit_type)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12);

-- name: ListRosterEmails :many
SELECT email, status FROM member_records WHERE organization_id = $1 AND status <> 'removed';

-- name: ListInvitationCredentials :many
SELECT * FROM invitation_credentials WHERE organization_id = $1;

-- name: CopyImportedCredentials :copyfrom
INSERT INTO imported_credentials (id, member_id, person_name, category, title, number, issuer, state,
                                  issued_on, expires_on, ceu_hours, credit_type)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12);

-- name: ListCredentialOffers :many
SELECT c.*, o.name AS organization_name
FROM memberships m JOIN imported_credentials c ON c.member_id = m.id JOIN organizations o ON o.id = m.organization_id
WHERE m.user_id = @user_id::uuid AND m.status = 'active'
ORDER BY o.name, c.title, c.id;

-- name: DeleteImportedCredentials :exec
DELETE FROM imported_credentials WHERE id = ANY (@ids::uuid[]);

-- name: CountImportedExpirations :many
SELECT date_trunc('month', expires_on::timestamp)::date AS month, count(*)::integer AS count
FROM invitation_credentials WHERE organization_id = @organization_id AND expires_on >= @today::date GROUP BY 1;
