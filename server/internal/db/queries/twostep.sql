-- name: GetEnabledAuthenticator :one
SELECT * FROM authenticators WHERE user_id = $1 AND enabled_at IS NOT NULL;

-- name: GetAuthenticatorForUpdate :one
SELECT * FROM authenticators WHERE user_id = $1 FOR UPDATE;

-- name: IsTwoStepEnabled :one
SELECT EXISTS (SELECT FROM authenticators WHERE user_id = $1 AND enabled_at IS NOT NULL);

-- name: UpsertPendingAuthenticator :execrows
INSERT INTO authenticators (user_id, encrypted_secret) VALUES ($1, $2)
ON CONFLICT (user_id) DO UPDATE SET encrypted_secret = excluded.encrypted_secret, failure_count = 0, locked_until = NULL
WHERE authenticators.enabled_at IS NULL;

-- name: UpdateAuthenticator :exec
UPDATE authenticators SET last_used_step = $2, recovery_code_hashes = $3, failure_count = $4, locked_until = $5 WHERE user_id = $1;

-- name: EnableAuthenticator :exec
UPDATE authenticators SET enabled_at = $2 WHERE user_id = $1;

-- name: SetRecoveryCodeHashes :exec
UPDATE authenticators SET recovery_code_hashes = $2 WHERE user_id = $1;

-- name: DeleteAuthenticator :exec
DELETE FROM authenticators WHERE user_id = $1;

-- name: DeleteOtherSessions :exec
DELETE FROM sessions WHERE user_id = @user_id AND id <> @kept_session_id;

-- name: CreatePendingSignIn :exec
INSERT INTO pending_sign_ins (token_hash, user_id, sign_in_method, device_name, expires_at) VALUES ($1, $2, $3, $4, $5);

-- name: GetPendingSignIn :one
SELECT * FROM pending_sign_ins WHERE token_hash = @token_hash AND expires_at > @now;

-- name: DeletePendingSignIn :execrows
DELETE FROM pending_sign_ins WHERE token_hash = $1;

-- name: DeleteExpiredPendingSignIns :exec
DELETE FROM pending_sign_ins WHERE expires_at <= $1;

-- name: SetTwoStepRequirement :exec
UPDATE organizations SET requires_two_step = $2 WHERE id = $1;

-- name: ListAdminTwoStepStates :many
SELECT m.id, m.name, (a.enabled_at IS NOT NULL)::boolean AS is_enabled
FROM member_records m LEFT JOIN authenticators a ON a.user_id = m.user_id
WHERE m.organization_id = $1 AND m.status = 'active' AND m.role = 'admin'
ORDER BY m.name, m.id;
