-- name: SetPasswordHash :one
UPDATE users SET password_hash = $2 WHERE id = $1 RETURNING *;

-- name: CreateSession :one
INSERT INTO sessions (id, user_id, sign_in_method, device_name, refresh_token_hash, created_at, refreshed_at)
VALUES (@id, @user_id, @sign_in_method, @device_name, @refresh_token_hash, @now, @now)
RETURNING *;

-- name: GetSession :one
SELECT * FROM sessions WHERE id = $1;

-- name: GetPrincipal :one
SELECT s.user_id, s.rotation_count, (s.previous_refresh_token_hash IS NOT NULL)::boolean AS has_previous_token,
       u.time_zone, u.lead_time_days
FROM sessions s JOIN users u ON u.id = s.user_id
WHERE s.id = $1 AND u.deleted_at IS NULL;

-- name: RotateRefreshToken :one
UPDATE sessions
SET previous_refresh_token_hash = @presented_hash, refresh_token_hash = @new_hash,
    rotation_count = rotation_count + 1, refreshed_at = @now
WHERE (refresh_token_hash = @presented_hash OR previous_refresh_token_hash = @presented_hash)
  AND refreshed_at > @refreshed_after
RETURNING *;

-- name: ClearPreviousRefreshToken :exec
UPDATE sessions SET previous_refresh_token_hash = NULL WHERE id = $1 AND rotation_count = $2;

-- name: DeleteSession :exec
DELETE FROM sessions WHERE id = $1;

-- name: DeleteUserSessions :exec
WITH pending AS (DELETE FROM pending_sign_ins p WHERE p.user_id = $1)
DELETE FROM sessions s WHERE s.user_id = $1;

-- name: DeleteExpiredSessions :exec
DELETE FROM sessions WHERE refreshed_at <= $1;

-- name: CreateChallenge :exec
INSERT INTO code_challenges (id, purpose, user_id, email, account_type, password_hash, expires_at) VALUES ($1, $2, $3, $4, $5, $6, $7);

-- name: GetChallengeForUpdate :one
SELECT * FROM code_challenges WHERE id = @id AND expires_at > @now FOR UPDATE;

-- name: SetChallengeCodeHash :exec
UPDATE code_challenges SET code_hash = $2 WHERE id = $1;

-- name: IncrementChallengeFailures :exec
UPDATE code_challenges SET failure_count = failure_count + 1 WHERE id = $1;

-- name: DeleteChallenge :exec
DELETE FROM code_challenges WHERE id = $1;

-- name: DeleteExpiredChallenges :exec
DELETE FROM code_challenges WHERE expires_at <= $1;

-- name: ListLatestAttemptTimes :many
SELECT occurred_at FROM auth_attempts WHERE email = @email AND kind = @kind ORDER BY occurred_at DESC LIMIT @row_limit::integer;

-- name: CreateAttempt :exec
INSERT INTO auth_attempts (id, email, kind, occurred_at) VALUES ($1, $2, $3, $4);

-- name: DeleteAttempt :exec
DELETE FROM auth_attempts WHERE id = $1;

-- name: DeleteAttemptsOfKind :exec
DELETE FROM auth_attempts WHERE email = $1 AND kind = $2;

-- name: DeleteAttemptsBefore :exec
DELETE FROM auth_attempts WHERE occurred_at < $1;

-- name: ListUserSessions :many
SELECT * FROM sessions
WHERE user_id = @user_id AND refreshed_at > @refreshed_after AND id > @after_id
ORDER BY id LIMIT @row_limit::integer;

-- name: CreateEmailChange :exec
INSERT INTO email_changes (id, user_id, previous_email, new_email, changed_at)
SELECT @id, u.id, u.email, @new_email, @now FROM users u WHERE u.id = @user_id;

-- name: GetEmailChange :one
SELECT * FROM email_changes WHERE id = $1;

-- name: SetEmailIfUnregistered :one
UPDATE users SET email = @email
WHERE users.id = @id AND NOT EXISTS (SELECT FROM users other WHERE other.email = @email)
RETURNING *;
