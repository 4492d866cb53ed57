-- name: AcquireLock :exec
-- Serializes transactions that name the same key, including for rows that do not exist yet.
SELECT pg_advisory_xact_lock(hashtextextended(@key::text, 0));

-- name: CreateTombstone :exec
INSERT INTO tombstones (owner_id, record_id) VALUES ($1, $2) ON CONFLICT DO NOTHING;

-- name: ListTombstones :many
SELECT record_id FROM tombstones WHERE owner_id = @owner_id AND record_id = ANY (@record_ids::uuid[]);
