-- name: UpsertOverwrittenRecord :exec
INSERT INTO overwritten_records (owner_id, record_id, write_edited_at, write_updated_at, content)
VALUES ($1, $2, $3, $4, $5)
ON CONFLICT (owner_id, record_id) DO UPDATE
SET write_edited_at = excluded.write_edited_at, write_updated_at = excluded.write_updated_at, content = excluded.content;

-- name: GetOverwrittenRecord :one
SELECT content FROM overwritten_records
WHERE owner_id = $1 AND record_id = $2 AND write_edited_at = $3 AND write_updated_at = $4;

-- name: DeleteOverwrittenRecord :exec
DELETE FROM overwritten_records WHERE owner_id = $1 AND record_id = $2;
