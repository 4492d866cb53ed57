-- name: ListCaseLogs :many
SELECT * FROM case_logs WHERE owner_id = @owner_id AND id > @after_id ORDER BY id LIMIT @row_limit::integer;

-- name: GetCaseLog :one
SELECT * FROM case_logs WHERE id = $1;

-- name: UpsertCaseLog :exec
INSERT INTO case_logs (id, owner_id, date, procedure_type, anesthesia_type, asa_class, emergency, age_band, role,
                       hour_hundredths, techniques, updated_at)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)
ON CONFLICT (id) DO UPDATE
SET date = excluded.date, procedure_type = excluded.procedure_type, anesthesia_type = excluded.anesthesia_type,
    asa_class = excluded.asa_class, emergency = excluded.emergency, age_band = excluded.age_band, role = excluded.role,
    hour_hundredths = excluded.hour_hundredths, techniques = excluded.techniques, updated_at = excluded.updated_at;

-- name: DeleteCaseLog :exec
DELETE FROM case_logs WHERE id = $1;

-- name: ListAllCaseLogs :many
SELECT * FROM case_logs WHERE owner_id = $1;

-- name: CopyCaseLogs :copyfrom
INSERT INTO case_logs (id, owner_id, date, procedure_type, anesthesia_type, asa_class, emergency, age_band, role,
                       hour_hundredths, techniques, updated_at)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12);
