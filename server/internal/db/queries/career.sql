-- name: ListResumes :many
SELECT * FROM resumes WHERE owner_id = @owner_id AND id > @after_id ORDER BY id LIMIT @row_limit::integer;

-- name: GetResume :one
SELECT * FROM resumes WHERE id = $1;

-- name: UpsertResume :exec
INSERT INTO resumes (id, owner_id, headline, summary, phone, location, skills, updated_at)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
ON CONFLICT (id) DO UPDATE
SET headline = excluded.headline, summary = excluded.summary, phone = excluded.phone, location = excluded.location,
    skills = excluded.skills, updated_at = excluded.updated_at;

-- name: DeleteResume :exec
DELETE FROM resumes WHERE id = $1;

-- name: GetCurrentResume :one
SELECT * FROM resumes WHERE owner_id = $1 ORDER BY updated_at DESC, id LIMIT 1;

-- name: ListWorkHistory :many
SELECT * FROM work_history_entries WHERE owner_id = @owner_id AND id > @after_id ORDER BY id LIMIT @row_limit::integer;

-- name: GetWorkHistory :one
SELECT * FROM work_history_entries WHERE id = $1;

-- name: UpsertWorkHistory :exec
INSERT INTO work_history_entries (id, owner_id, employer, title, starts_on, ends_on, notes, is_break, updated_at)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
ON CONFLICT (id) DO UPDATE
SET employer = excluded.employer, title = excluded.title, starts_on = excluded.starts_on, ends_on = excluded.ends_on,
    notes = excluded.notes, is_break = excluded.is_break, updated_at = excluded.updated_at;

-- name: DeleteWorkHistory :exec
DELETE FROM work_history_entries WHERE id = $1;

-- name: ListAllWorkHistory :many
SELECT * FROM work_history_entries WHERE owner_id = $1 ORDER BY starts_on DESC, id;

-- name: ListEducation :many
SELECT * FROM education_entries WHERE owner_id = @owner_id AND id > @after_id ORDER BY id LIMIT @row_limit::integer;

-- name: GetEducation :one
SELECT * FROM education_entries WHERE id = $1;

-- name: UpsertEducation :exec
INSERT INTO education_entries (id, owner_id, institution, degree, starts_on, ends_on, notes, updated_at)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
ON CONFLICT (id) DO UPDATE
SET institution = excluded.institution, degree = excluded.degree, starts_on = excluded.starts_on,
    ends_on = excluded.ends_on, notes = excluded.notes, updated_at = excluded.updated_at;

-- name: DeleteEducation :exec
DELETE FROM education_entries WHERE id = $1;

-- name: ListAllEducation :many
SELECT * FROM education_entries WHERE owner_id = $1 ORDER BY starts_on DESC, id;
