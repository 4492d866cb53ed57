-- name: CreateShareLink :exec
INSERT INTO share_links (id, packet_id, label, token_hash, passcode_hash, created_at, expires_at)
VALUES ($1, $2, $3, $4, $5, $6, $7);

-- name: ListShareLinks :many
SELECT * FROM share_links WHERE packet_id = $1 ORDER BY created_at DESC, id;

-- name: GetShareLink :one
SELECT * FROM share_links WHERE id = $1;

-- name: GetActiveShareLink :one
SELECT l.* FROM share_links l
WHERE l.token_hash = @token_hash AND l.revoked_at IS NULL AND l.expires_at > @now
  AND NOT EXISTS (SELECT FROM organization_packets o WHERE o.packet_id = l.packet_id AND NOT o.is_permitted);

-- name: GetShareLinkForUpdate :one
SELECT * FROM share_links WHERE id = $1 FOR NO KEY UPDATE;

-- name: SetShareLinkLockout :exec
UPDATE share_links SET failure_count = $2, locked_until = $3 WHERE id = $1;

-- name: RevokeShareLink :exec
UPDATE share_links SET revoked_at = @now::timestamptz WHERE id = @id AND revoked_at IS NULL;

-- name: IncrementShareLinkViews :exec
UPDATE share_links SET view_count = view_count + 1 WHERE id = $1;

-- name: CreateShareLinkEvent :exec
INSERT INTO share_link_events (share_link_id, kind, item_title, occurred_at) VALUES ($1, $2, $3, $4);

-- name: ListShareLinkEvents :many
SELECT * FROM share_link_events
WHERE share_link_id = @share_link_id AND id < @before_id
ORDER BY id DESC LIMIT @row_limit::integer;

-- name: RevokeOwnerShareLinks :exec
UPDATE share_links SET revoked_at = @now::timestamptz
WHERE revoked_at IS NULL AND packet_id IN (SELECT id FROM packets WHERE owner_id = @owner_id);
