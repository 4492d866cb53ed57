-- name: GetApplicationAnswers :one
SELECT storage_key FROM application_answers WHERE owner_id = $1 AND form_hash = $2;

-- name: DeleteApplicationAnswers :exec
DELETE FROM application_answers WHERE owner_id = $1 AND form_hash = $2;

-- name: CreateApplicationAnswers :exec
INSERT INTO application_answers (owner_id, form_hash, document_id, storage_key, updated_at) VALUES ($1, $2, $3, $4, $5);

-- name: ListRecentApplications :many
SELECT d.id, d.name, a.updated_at
FROM application_answers a JOIN documents d ON d.id = a.document_id
WHERE a.owner_id = $1 ORDER BY a.updated_at DESC, d.id LIMIT 20;

-- name: ListApplicationCredentials :many
SELECT * FROM credential_records
WHERE owner_id = $1 AND version_id = current_version_id AND NOT archived AND category NOT IN ('ceu', 'evaluation')
ORDER BY expires_on DESC NULLS LAST, title, id LIMIT 300;
