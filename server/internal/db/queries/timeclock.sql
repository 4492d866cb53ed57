-- name: CreatePunch :execrows
-- Inserts nothing when the user has an open punch or the times overlap another punch of the member.
INSERT INTO time_punches (id, shift_id, organization_id, member_id, user_id, in_at, out_at, correction_reason, updated_at)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
ON CONFLICT DO NOTHING;

-- name: ClosePunch :one
UPDATE time_punches SET out_at = greatest(in_at, @out_at::timestamptz), updated_at = @now
WHERE user_id = @user_id::uuid AND out_at IS NULL RETURNING id;

-- name: CorrectPunch :exec
UPDATE time_punches
SET original_in_at = CASE WHEN correction_reason IS NULL THEN in_at ELSE original_in_at END,
    original_out_at = CASE WHEN correction_reason IS NULL THEN out_at ELSE original_out_at END,
    in_at = @in_at, out_at = @out_at::timestamptz, correction_reason = @reason::text, approved = false, updated_at = @now
WHERE id = @id;

-- name: ApprovePunches :exec
UPDATE time_punches SET approved = true WHERE id = ANY (@ids::uuid[]);

-- name: GetPunch :one
SELECT * FROM punch_records WHERE id = $1;

-- name: GetOpenPunch :one
SELECT * FROM punch_records WHERE user_id = @user_id::uuid AND out_at IS NULL;

-- name: ListClockableShifts :many
SELECT * FROM shift_records
WHERE user_id = @user_id::uuid AND member_status = 'active' AND has_timeclock AND NOT is_cancelled
  AND ends_at > @now AND starts_at <= @latest_start
ORDER BY starts_at, id;

-- name: ListShiftPunches :many
SELECT * FROM punch_records WHERE shift_id = $1 ORDER BY in_at, out_at;

-- name: ListOwnPunches :many
SELECT * FROM punch_records
WHERE user_id = @user_id::uuid AND (in_at, id) < (@before_in_at::timestamptz, @before_id::uuid)
  AND starts_on >= coalesce(sqlc.narg(from_date)::date, starts_on) AND starts_on <= coalesce(sqlc.narg(to_date)::date, starts_on)
ORDER BY in_at DESC, id DESC LIMIT @row_limit::integer;

-- name: ListPeriodPunches :many
SELECT * FROM punch_records
WHERE organization_id = @organization_id AND starts_on BETWEEN @from_date::date AND @to_date::date
  AND member_id IN (SELECT unnest(@member_ids::uuid[]))
ORDER BY in_at, id;

-- name: ListTimesheetMembers :many
SELECT * FROM member_records m
WHERE m.organization_id = @organization_id AND (lower(m.name), m.id) > (lower(@after_name::text), @after_id::uuid)
  AND m.id IN (
    SELECT s.member_id FROM shifts s JOIN time_punches p ON p.shift_id = s.id
    WHERE s.organization_id = @organization_id AND s.starts_on BETWEEN @from_date::date AND @to_date::date
    UNION
    SELECT r.member_id FROM correction_request_records r
    WHERE r.organization_id = @organization_id AND r.state = 'pending' AND r.starts_on BETWEEN @from_date::date AND @to_date::date)
ORDER BY lower(m.name), m.id LIMIT @row_limit::integer;

-- name: ListTimesheetBacklog :many
-- Returns each waiting member's earliest date, in ascending order.
SELECT min(s.starts_on)::date AS earliest_date FROM shifts s
WHERE s.id IN (
    SELECT p.shift_id FROM time_punches p
    WHERE p.organization_id = @organization_id AND NOT p.approved AND (p.out_at IS NOT NULL OR p.in_at < @overlong_before)
    UNION
    SELECT r.shift_id FROM correction_requests r WHERE r.organization_id = @organization_id AND r.state = 'pending')
GROUP BY s.member_id ORDER BY earliest_date;

-- name: HasPunches :one
SELECT EXISTS (SELECT FROM time_punches WHERE organization_id = $1);

-- name: HasOverlappingPunch :one
-- Ignores a punch with a pending request, whose acceptance can remove the overlap.
SELECT EXISTS (
    SELECT FROM time_punches p
    WHERE p.member_id = @member_id AND p.id IS DISTINCT FROM sqlc.narg(punch_id)::uuid
      AND tstzrange(p.in_at, p.out_at) && tstzrange(@in_at::timestamptz, @out_at::timestamptz)
      AND NOT EXISTS (SELECT FROM correction_requests r WHERE r.punch_id = p.id AND r.state = 'pending'));

-- name: DeletePendingCorrectionRequest :exec
DELETE FROM correction_requests WHERE shift_id = @shift_id AND punch_id IS NOT DISTINCT FROM sqlc.narg(punch_id)::uuid AND state = 'pending';

-- name: CreateCorrectionRequest :exec
INSERT INTO correction_requests (id, shift_id, organization_id, member_id, punch_id, in_at, out_at, reason, state, requested_at)
VALUES (gen_random_uuid(), $1, $2, $3, $4, $5, $6, $7, 'pending', $8);

-- name: DecideCorrectionRequest :execrows
UPDATE correction_requests SET state = @state, decision_note = @decision_note WHERE id = @id AND state = 'pending';

-- name: GetCorrectionRequest :one
SELECT * FROM correction_request_records WHERE id = @id AND organization_id = @organization_id;

-- name: ListShiftCorrectionRequests :many
SELECT * FROM correction_request_records WHERE shift_id = $1 ORDER BY requested_at DESC, id;

-- name: ListPendingCorrectionRequests :many
SELECT * FROM correction_request_records
WHERE organization_id = @organization_id AND state = 'pending' AND starts_on BETWEEN @from_date::date AND @to_date::date
ORDER BY in_at, id;

-- name: ListPayrollAdmins :many
-- The other admins of each organization in which the user has punches.
SELECT DISTINCT p.organization_id, p.member_id, a.user_id::uuid AS admin_id
FROM time_punches p JOIN memberships a ON a.organization_id = p.organization_id AND a.role = 'admin' AND a.status = 'active'
WHERE p.user_id = @user_id::uuid AND a.user_id <> @user_id::uuid;
