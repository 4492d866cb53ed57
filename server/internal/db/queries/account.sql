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
