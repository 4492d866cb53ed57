-- name: CreateUnreferencedFile :exec
INSERT INTO unreferenced_files (storage_key, delete_after) VALUES ($1, $2);

-- name: DeleteUnreferencedFiles :execrows
DELETE FROM unreferenced_files WHERE storage_key = ANY (@storage_keys::uuid[]);

-- name: ListDueUnreferencedFiles :many
SELECT storage_key FROM unreferenced_files WHERE delete_after <= $1 LIMIT 500;

-- name: ListUnreferencedFilesByPrefix :many
SELECT storage_key FROM unreferenced_files WHERE get_byte(uuid_send(storage_key), 0) = @key_prefix::integer;
