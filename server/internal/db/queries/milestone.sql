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
