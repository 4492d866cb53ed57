-- name: GetOrganization :one
SELECT * FROM organizations WHERE id = $1;

-- name: GetAdministeredOrganization :one
SELECT o.* FROM organizations o JOIN memberships m ON m.organization_id = o.id
WHERE o.id = @id AND m.user_id = @user_id::uuid AND m.status = 'active' AND m.role = 'admin';

-- name: UpsertOrganization :one
INSERT INTO organizations (id, name, type, time_zone, lead_time_days, created_by, created_at)
VALUES ($1, $2, $3, $4, $5, $6, $7)
ON CONFLICT (id) DO UPDATE
SET name = excluded.name, type = excluded.type, time_zone = excluded.time_zone, lead_time_days = excluded.lead_time_days
RETURNING *;

-- name: ListFacilities :many
SELECT * FROM facilities WHERE organization_id = ANY (@organization_ids::uuid[]) ORDER BY lower(name), id;

-- name: GetFacility :one
SELECT * FROM facilities WHERE id = @id AND organization_id = @organization_id;

-- name: UpsertFacility :one
INSERT INTO facilities (id, organization_id, name, state, time_zone, requirement_set_id) VALUES ($1, $2, $3, $4, $5, $6)
ON CONFLICT (id) DO UPDATE
SET name = excluded.name, state = excluded.state, time_zone = excluded.time_zone, requirement_set_id = excluded.requirement_set_id
WHERE facilities.organization_id = excluded.organization_id
RETURNING *;

-- name: DetachCancelledShifts :exec
-- The shifts stay, so that calendar feeds still report the cancellations. The foreign key protects all other shifts.
UPDATE shifts SET facility_id = NULL WHERE facility_id = @facility_id::uuid AND organization_id = @organization_id AND is_cancelled;

-- name: DeleteFacility :one
DELETE FROM facilities WHERE id = @id AND organization_id = @organization_id RETURNING *;

-- name: CreateOrganizationEvents :exec
-- The nil UUID stands for null in the arrays.
INSERT INTO audit_events (occurred_at, actor_id, action, organization_id, member_id, subject_id, target_id, summary, detail, credential_id)
SELECT @occurred_at, sqlc.narg(actor_id), e.action, e.organization_id, m.id, m.user_id, e.target_id, e.summary, e.detail,
       nullif(e.credential_id, '00000000-0000-0000-0000-000000000000')
FROM (SELECT unnest(@actions::text[]) AS action, unnest(@organization_ids::uuid[]) AS organization_id,
             unnest(@member_ids::uuid[]) AS member_id, unnest(@target_ids::uuid[]) AS target_id,
             unnest(@summaries::text[]) AS summary, unnest(@details::text[]) AS detail,
             unnest(@credential_ids::uuid[]) AS credential_id, generate_subscripts(@actions::text[], 1) AS position) e
-- The planner assumes 1,000 events. Without the second condition it reads every membership.
LEFT JOIN memberships m ON m.id = e.member_id AND m.id = ANY (@member_ids::uuid[])
ORDER BY e.position;
