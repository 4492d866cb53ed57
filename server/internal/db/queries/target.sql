-- name: ListTargetSets :many
SELECT * FROM target_sets WHERE owner_id = @owner_id AND id > @after_id ORDER BY id LIMIT @row_limit::integer;

-- name: GetTargetSet :one
SELECT * FROM target_sets WHERE id = $1;

-- name: UpsertTargetSet :exec
INSERT INTO target_sets (id, owner_id, standard, minimums, cycle_starts_on, cycle_ends_on, updated_at)
VALUES ($1, $2, $3, $4, $5, $6, $7)
ON CONFLICT (id) DO UPDATE
SET standard = excluded.standard, minimums = excluded.minimums, cycle_starts_on = excluded.cycle_starts_on,
    cycle_ends_on = excluded.cycle_ends_on, updated_at = excluded.updated_at;

-- name: DeleteTargetSet :exec
DELETE FROM target_sets WHERE id = $1;
