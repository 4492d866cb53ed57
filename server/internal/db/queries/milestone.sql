-- name: ListMilestones :many
SELECT * FROM milestones WHERE owner_id = @owner_id AND id > @after_id ORDER BY id LIMIT @row_limit::integer;

-- name: GetMilestone :one
SELECT * FROM milestones WHERE id = $1;

-- name: UpsertMilestone :exec
INSERT INTO milestones (id, owner_id, title, due_on, done_on, updated_at)
VALUES ($1, $2, $3, $4, $5, $6)
ON CONFLICT (id) DO UPDATE
SET title = excluded.title, due_on = excluded.due_on, done_on = excluded.done_on, updated_at = excluded.updated_at;

-- name: DeleteMilestone :exec
DELETE FROM milestones WHERE id = $1;

-- name: CreateAssignedMilestones :many
INSERT INTO milestones (id, owner_id, title, due_on, assigned_by, updated_at)
SELECT assigned.id, assigned.owner_id, @title::text, sqlc.narg(due_on)::date, @assigned_by::text, @updated_at::timestamptz
FROM (SELECT unnest(@ids::uuid[]) AS id, unnest(@owner_ids::uuid[]) AS owner_id) assigned
WHERE NOT EXISTS (SELECT FROM tombstones t WHERE t.owner_id = assigned.owner_id AND t.record_id = assigned.id)
ON CONFLICT DO NOTHING
RETURNING id;
