-- name: CreateUser :one
INSERT INTO users (id, email, password_hash, account_type, created_at) VALUES ($1, $2, $3, $4, $5) RETURNING *;

-- name: GetUser :one
SELECT * FROM users WHERE id = $1;

-- name: GetUserForUpdate :one
SELECT * FROM users WHERE id = $1 FOR NO KEY UPDATE;

-- name: GetUserByEmail :one
SELECT * FROM users WHERE email = $1;

-- name: UpdateUser :one
UPDATE users
SET name           = coalesce(sqlc.narg(name), name),
    profession     = coalesce(sqlc.narg(profession), profession),
    npi            = nullif(coalesce(sqlc.narg(npi)::text, npi), ''),
    home_state     = coalesce(sqlc.narg(home_state), home_state),
    time_zone      = coalesce(sqlc.narg(time_zone), time_zone),
    lead_time_days = coalesce(sqlc.narg(lead_time_days), lead_time_days)
WHERE id = @id
RETURNING *;

-- name: GraduateUser :one
UPDATE users SET account_type = 'provider' WHERE id = $1 AND account_type <> 'admin' RETURNING *;

-- name: MarkUserDeleted :exec
-- Replacing the address ends every way to sign in, and frees it for a new account.
UPDATE users SET deleted_at = @now::timestamptz, email = id || '@deleted.invalid', password_hash = NULL WHERE id = @id;

-- name: ListUsersDeletedBefore :many
SELECT id FROM users WHERE deleted_at <= @deleted_before::timestamptz;

-- name: PurgeUser :exec
DELETE FROM users WHERE id = $1;

-- name: CreateDeletionNotice :exec
INSERT INTO deletion_notices (user_id, email) VALUES ($1, $2);

-- name: GetDeletionNoticeEmail :one
SELECT email FROM deletion_notices WHERE user_id = $1;

-- name: DeleteDeletionNotice :exec
DELETE FROM deletion_notices WHERE user_id = $1;
