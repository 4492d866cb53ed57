-- name: ListOnboardingPlans :many
SELECT * FROM onboarding_plan_records WHERE organization_id = $1 ORDER BY lower(name), id;

-- name: GetOnboardingPlan :one
SELECT * FROM onboarding_plan_records WHERE id = @id AND organization_id = @organization_id;

-- name: CountOnboardingPlans :one
SELECT count(*) FROM onboarding_plans WHERE organization_id = $1;

-- name: UpsertOnboardingPlan :one
INSERT INTO onboarding_plans (id, organization_id, name, requirement_set_id) VALUES ($1, $2, $3, $4)
ON CONFLICT (id) DO UPDATE SET name = excluded.name, requirement_set_id = excluded.requirement_set_id
WHERE onboarding_plans.organization_id = excluded.organization_id
RETURNING id;

-- name: DeleteOnboardingPlanForms :exec
DELETE FROM onboarding_plan_forms WHERE plan_id = $1;

-- name: CreateOnboardingPlanForms :exec
INSERT INTO onboarding_plan_forms (plan_id, template_id, position)
SELECT @plan_id, unnest(@template_ids::uuid[]), generate_subscripts(@template_ids::uuid[], 1);

-- name: DeleteOnboardingPlan :one
DELETE FROM onboarding_plans WHERE id = @id AND organization_id = @organization_id RETURNING name;

-- name: ListMemberIDsWithPlan :many
SELECT member_id FROM onboardings WHERE plan_id = @plan_id::uuid AND member_id = ANY (@member_ids::uuid[]);

-- name: CreateOnboardings :many
INSERT INTO onboardings (id, member_id, plan_id, plan_name, requirement_set_id, due_on, started_at)
SELECT gen_random_uuid(), m.id, p.id, p.name, p.requirement_set_id, sqlc.narg(due_on), @now
FROM memberships m
JOIN onboarding_plans p ON p.id = @plan_id
WHERE m.id = ANY (@member_ids::uuid[])
RETURNING id, member_id;

-- name: LinkOpenFormRequests :exec
INSERT INTO onboarding_requests (onboarding_id, request_id)
SELECT o.id, r.id
FROM onboardings o
JOIN member_requests r ON r.member_id = o.member_id AND r.state = 'open'
JOIN form_versions v ON v.id = r.form_version_id
WHERE o.id = ANY (@ids::uuid[]) AND v.template_id = ANY (@template_ids::uuid[]);

-- name: GetOnboarding :one
SELECT o.* FROM onboardings o JOIN memberships m ON m.id = o.member_id WHERE o.id = $1 AND m.status <> 'removed';

-- name: ListOrganizationOnboardings :many
SELECT o.* FROM onboardings o JOIN memberships m ON m.id = o.member_id
WHERE m.organization_id = @organization_id AND m.status <> 'removed' AND o.id > @after_id
  AND (sqlc.narg(member_id)::uuid IS NULL OR m.id = sqlc.narg(member_id))
ORDER BY o.id LIMIT @row_limit::integer;

-- name: ListOnboardingsOfUser :many
SELECT o.* FROM onboardings o JOIN memberships m ON m.id = o.member_id
WHERE m.user_id = @user_id::uuid AND m.status = 'active'
ORDER BY o.started_at, o.id;

-- name: LockUnfinishedOnboardings :many
SELECT o.* FROM onboardings o JOIN memberships m ON m.id = o.member_id
WHERE o.completed_at IS NULL AND m.status = 'active' AND o.id > @after_id
ORDER BY o.id LIMIT @row_limit::integer
FOR NO KEY UPDATE OF o SKIP LOCKED;

-- name: ListOnboardingMembers :many
SELECT * FROM member_records WHERE id = ANY (@member_ids::uuid[]);

-- name: ListOnboardingFormSteps :many
SELECT s.onboarding_id, s.request_id, s.state, s.title, v.template_id
FROM onboarding_form_steps s JOIN form_versions v ON v.id = s.form_version_id
WHERE s.onboarding_id = ANY (@ids::uuid[])
ORDER BY s.sequence_number;

-- name: ListOnboardingRequests :many
SELECT r.* FROM onboarding_form_steps s JOIN member_request_records r ON r.id = s.request_id
WHERE s.onboarding_id = $1 AND r.state <> 'cancelled'
ORDER BY s.sequence_number;

-- name: ListExclusiveOnboardingRequestIDs :many
SELECT s.request_id FROM onboarding_form_steps s WHERE s.onboarding_id = @id
EXCEPT
SELECT other.request_id FROM onboardings o JOIN onboarding_form_steps other ON other.onboarding_id = o.id
WHERE o.member_id = @member_id AND o.id <> @id;

-- name: LockOnboarding :exec
SELECT FROM onboardings WHERE id = $1 FOR NO KEY UPDATE;

-- name: DeleteOnboardingRequest :exec
DELETE FROM onboarding_requests WHERE onboarding_id = $1 AND request_id = $2;

-- name: ClearOnboardingRequirementSet :exec
UPDATE onboardings SET requirement_set_id = NULL WHERE id = $1;

-- name: SetOnboardingsCompleted :exec
UPDATE onboardings SET completed_at = @now::timestamptz WHERE id = ANY (@ids::uuid[]);

-- name: DeleteOnboarding :exec
DELETE FROM onboardings WHERE id = $1;

-- name: ListPlanNamesUsingRequirementSet :many
-- Includes the unfinished onboardings of a plan that has since been edited or deleted.
SELECT p.name FROM onboarding_plans p
WHERE p.organization_id = @organization_id AND p.requirement_set_id = @requirement_set_id::uuid
UNION
SELECT o.plan_name FROM onboardings o JOIN memberships m ON m.id = o.member_id
WHERE m.organization_id = @organization_id AND o.requirement_set_id = @requirement_set_id::uuid
  AND o.completed_at IS NULL AND m.status <> 'removed'
ORDER BY 1;
