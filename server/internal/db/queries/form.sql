-- name: ListFormTemplates :many
SELECT * FROM form_templates WHERE organization_id = $1 ORDER BY lower(definition ->> 'title'), id;

-- name: LockFormTemplates :many
SELECT * FROM form_templates WHERE organization_id = @organization_id AND id = ANY (@ids::uuid[])
ORDER BY array_position(@ids::uuid[], id) FOR KEY SHARE;

-- name: CountFormTemplates :one
SELECT count(*) FROM form_templates WHERE organization_id = $1;

-- name: UpsertFormTemplate :one
INSERT INTO form_templates (id, organization_id, definition, updated_at) VALUES ($1, $2, $3, $4)
ON CONFLICT (id) DO UPDATE SET definition = excluded.definition, updated_at = excluded.updated_at
WHERE form_templates.organization_id = excluded.organization_id
RETURNING *;

-- name: DeleteFormTemplate :one
DELETE FROM form_templates WHERE id = @id AND organization_id = @organization_id RETURNING (definition ->> 'title')::text;
