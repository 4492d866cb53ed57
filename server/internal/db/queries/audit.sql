-- name: CreateAuditEvent :exec
INSERT INTO audit_events (occurred_at, action, actor_id, subject_id, target_id) VALUES ($1, $2, $3, $4, $5);
