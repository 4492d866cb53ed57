-- name: ListRequirementSets :many
SELECT * FROM requirement_sets WHERE organization_id = ANY (@organization_ids::uuid[]) ORDER BY lower(name), id;

-- name: GetRequirementSet :one
SELECT * FROM requirement_sets WHERE id = @id AND organization_id = @organization_id;

-- name: UpsertRequirementSet :one
INSERT INTO requirement_sets (id, organization_id, name) VALUES ($1, $2, $3)
ON CONFLICT (id) DO UPDATE SET name = excluded.name WHERE requirement_sets.organization_id = excluded.organization_id
RETURNING *;

-- name: DeleteRequirementSet :one
DELETE FROM requirement_sets WHERE id = @id AND organization_id = @organization_id RETURNING *;

-- name: ListRequirementItems :many
SELECT i.* FROM requirement_items i JOIN requirement_sets s ON s.id = i.requirement_set_id
WHERE s.organization_id = ANY (@organization_ids::uuid[])
ORDER BY i.position;

-- name: DeleteOtherRequirementItems :exec
DELETE FROM requirement_items WHERE requirement_set_id = @requirement_set_id AND id <> ALL (@retained_ids::uuid[]);

-- name: UpsertRequirementItems :execrows
-- items is a JSON array of the API's RequirementItem. An id of another set writes no row.
INSERT INTO requirement_items (id, requirement_set_id, position, category, title_match, must_be_unexpired_on_days, state,
                               accepts_any_state, professions)
SELECT (item ->> 'id')::uuid, @requirement_set_id, position, item ->> 'category', btrim(item ->> 'titleMatch'),
       (item ->> 'mustBeUnexpiredOnDays')::integer, item ->> 'state', coalesce((item ->> 'acceptsAnyState')::boolean, false),
       ARRAY(SELECT jsonb_array_elements_text(item -> 'professions'))
FROM jsonb_array_elements(@items::jsonb) WITH ORDINALITY AS elements (item, position)
ON CONFLICT (id) DO UPDATE
SET position = excluded.position, category = excluded.category, title_match = excluded.title_match,
    must_be_unexpired_on_days = excluded.must_be_unexpired_on_days, state = excluded.state,
    accepts_any_state = excluded.accepts_any_state, professions = excluded.professions
WHERE requirement_items.requirement_set_id = excluded.requirement_set_id;

-- name: ListChecklists :many
SELECT * FROM checklists WHERE member_id = ANY (@member_ids::uuid[]) ORDER BY assigned_at, id;

-- name: UpsertChecklists :many
-- Returns the rows that were created or that received a new due date.
INSERT INTO checklists (id, member_id, requirement_set_id, facility_id, due_on, assigned_at)
SELECT gen_random_uuid(), unnest(@member_ids::uuid[]), sqlc.narg(requirement_set_id), sqlc.narg(facility_id), sqlc.narg(due_on), @now
ON CONFLICT (member_id, source_id) DO UPDATE SET due_on = excluded.due_on
WHERE excluded.due_on IS NOT NULL AND excluded.due_on IS DISTINCT FROM checklists.due_on
RETURNING *;

-- name: DeleteChecklist :one
DELETE FROM checklists c USING memberships m
WHERE c.id = @id AND m.id = c.member_id AND m.organization_id = @organization_id
RETURNING c.member_id, c.source_id;

-- name: ListRequirementWaivers :many
SELECT * FROM requirement_waivers WHERE member_id = ANY (@member_ids::uuid[]);

-- name: UpsertRequirementWaiver :exec
INSERT INTO requirement_waivers (member_id, item_id, state, reason) VALUES ($1, $2, $3, $4)
ON CONFLICT (member_id, item_id, state) DO UPDATE SET reason = excluded.reason;

-- name: DeleteRequirementWaiver :exec
DELETE FROM requirement_waivers WHERE member_id = $1 AND item_id = $2 AND state = $3;

-- name: ListRequirementSelections :many
SELECT * FROM requirement_selections WHERE member_id = ANY (@member_ids::uuid[]);

-- name: UpsertRequirementSelection :exec
INSERT INTO requirement_selections (member_id, item_id, state, credential_id) VALUES ($1, $2, $3, $4)
ON CONFLICT (member_id, item_id, state) DO UPDATE SET credential_id = excluded.credential_id, is_approved = false
WHERE requirement_selections.credential_id <> excluded.credential_id;

-- name: DeleteRequirementSelection :exec
DELETE FROM requirement_selections WHERE member_id = $1 AND item_id = $2 AND state = $3;

-- name: ListSharedCandidates :many
-- The subquery keeps a short list on the cached plan; see genericPlanArrayLength.
SELECT member_id, id, version_number, category, title, state, expires_on, review_state, reviewer_note
FROM shared_credentials
WHERE member_id = ANY (CASE WHEN cardinality(@member_ids::uuid[]) > 10 THEN @member_ids::uuid[] ELSE (SELECT @member_ids::uuid[]) END)
  AND NOT archived;

-- name: ListApprovedEarlierVersions :many
SELECT r.member_id, v.credential_id, v.category, v.title, v.state, v.expires_on
FROM (SELECT unnest(@member_ids::uuid[]) AS member_id, unnest(@credential_ids::uuid[]) AS credential_id) renewed
JOIN credential_versions v ON v.credential_id = renewed.credential_id
JOIN credential_reviews r ON r.member_id = renewed.member_id AND r.version_id = v.id AND r.decision = 'approved';

-- name: ListWalletCandidates :many
SELECT c.id, v.category, v.title, v.state, v.expires_on
FROM credentials c JOIN credential_versions v ON v.id = c.current_version_id
WHERE c.owner_id = $1 AND NOT c.archived;
