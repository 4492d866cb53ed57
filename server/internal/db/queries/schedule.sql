-- name: CreateShifts :copyfrom
INSERT INTO shifts (id, organization_id, member_id, facility_id, series_id, kind, label, starts_at, ends_at, time_zone,
                    starts_on, ends_on, override_reason, is_cancelled, updated_at)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15);

-- name: UpdateShift :exec
UPDATE shifts
SET member_id = $3, facility_id = $4, series_id = $5, kind = $6, label = $7, starts_at = $8, ends_at = $9, time_zone = $10,
    starts_on = $11, ends_on = $12, override_reason = $13, is_cancelled = $14, updated_at = $15
WHERE id = $1 AND organization_id = $2;

-- name: LockShift :one
-- Whatever adds a punch or a request to a shift, or depends on it having none, holds this lock.
SELECT * FROM shifts WHERE id = $1 FOR NO KEY UPDATE;

-- name: LockSeriesShifts :many
SELECT * FROM shifts WHERE series_id = @series_id::uuid AND organization_id = @organization_id AND NOT is_cancelled
ORDER BY starts_at FOR NO KEY UPDATE;

-- name: ListWorkedShifts :many
-- A shift is worked when it has a punch or a pending request for one.
SELECT w.shift_id, bool_or(w.approved)::boolean AS has_approved_punch
FROM (SELECT p.shift_id, p.approved FROM time_punches p WHERE p.shift_id = ANY (@ids::uuid[])
      UNION ALL
      SELECT r.shift_id, false FROM correction_requests r WHERE r.shift_id = ANY (@ids::uuid[]) AND r.state = 'pending') w
GROUP BY w.shift_id;

-- name: CancelShifts :exec
UPDATE shifts SET is_cancelled = true, updated_at = @now WHERE id = ANY (@ids::uuid[]);

-- name: GetShift :one
SELECT * FROM shift_records WHERE id = $1;

-- name: ListShifts :many
-- Paging by member keeps the number of members whose credentials a page needs low. The lateral subquery's ORDER BY keeps
-- it from becoming a join, so that the scan stops at the member who fills the page.
SELECT * FROM shift_records
WHERE shift_records.id IN (
    SELECT s.id FROM memberships m
    CROSS JOIN LATERAL (
        SELECT shifts.id, shifts.starts_at FROM shifts
        WHERE shifts.member_id = m.id AND shifts.starts_on BETWEEN @from_date::date AND @to_date::date AND NOT shifts.is_cancelled
          AND (sqlc.narg(facility_id)::uuid IS NULL OR shifts.facility_id = sqlc.narg(facility_id))
          AND (m.id, shifts.starts_at) > (@after_member_id::uuid, @after_starts_at::timestamptz)
        ORDER BY shifts.starts_at) s
    WHERE m.organization_id = @organization_id AND m.id >= @after_member_id::uuid AND coalesce(m.id = sqlc.narg(member_id), true)
    ORDER BY m.id, s.starts_at LIMIT @row_limit::integer)
ORDER BY shift_records.member_id, shift_records.starts_at;

-- name: ListAttendance :many
-- A shift in progress at a facility in another time zone can be on another date than the organization.
SELECT * FROM shift_records
WHERE shift_records.id IN (
    SELECT s.id FROM shifts s
    WHERE s.organization_id = @organization_id AND s.starts_on BETWEEN @earliest_start::date AND @latest_start::date AND NOT s.is_cancelled
      AND ((s.starts_on <= @today::date AND s.ends_on >= @today::date) OR (s.starts_at <= @now::timestamptz AND s.ends_at > @now::timestamptz))
    UNION
    SELECT p.shift_id FROM time_punches p WHERE p.organization_id = @organization_id AND NOT p.approved AND p.out_at IS NULL)
  AND shift_records.id > @after_id::uuid
ORDER BY shift_records.id LIMIT @row_limit::integer;

-- name: ListOwnShifts :many
SELECT * FROM shift_records
WHERE user_id = @user_id::uuid AND (member_status = 'active' OR has_punch) AND starts_on BETWEEN @from_date::date AND @to_date::date
  AND (starts_at, id) > (@after_starts_at::timestamptz, @after_id::uuid)
ORDER BY starts_at, id LIMIT @row_limit::integer;

-- name: ListShiftsToCopy :many
SELECT * FROM shifts
WHERE organization_id = @organization_id AND starts_on BETWEEN @from_date::date AND @to_date::date AND NOT is_cancelled
  AND (sqlc.narg(facility_id)::uuid IS NULL OR facility_id = sqlc.narg(facility_id))
ORDER BY starts_at, id;

-- name: ListOverlappingShifts :many
SELECT * FROM shifts
WHERE member_id = ANY (@member_ids::uuid[]) AND ends_at > @range_start AND starts_at < @range_end AND NOT is_cancelled;

-- name: ListScheduledMembers :many
SELECT * FROM member_records WHERE id = ANY (@ids::uuid[]);

-- name: ListMembersWithFutureShifts :many
SELECT * FROM member_records m
WHERE m.organization_id = @organization_id AND m.id > @after_id::uuid
  AND EXISTS (SELECT FROM shifts s WHERE s.member_id = m.id AND s.ends_at > @now AND NOT s.is_cancelled)
ORDER BY m.id LIMIT @row_limit::integer;

-- name: ListLastScheduledDates :many
SELECT member_id, facility_id, max(ends_on)::date AS last_date FROM shifts
WHERE member_id = ANY (@member_ids::uuid[]) AND ends_at > @now AND NOT is_cancelled
GROUP BY member_id, facility_id;

-- name: ListFutureShifts :many
-- The subqueries keep a short list on the cached plan; see genericPlanArrayLength.
SELECT * FROM shift_records
WHERE member_id = ANY (CASE WHEN cardinality(@member_ids::uuid[]) > 10 THEN @member_ids::uuid[] ELSE (SELECT @member_ids::uuid[]) END)
  AND ends_at > (SELECT @now::timestamptz) AND NOT is_cancelled
ORDER BY starts_at, id;

-- name: GetFacilityAssignment :one
SELECT * FROM facility_assignments WHERE id = $1;

-- name: UpsertFacilityAssignment :one
INSERT INTO facility_assignments (id, organization_id, member_id, facility_id, label, starts_on, ends_on, override_reason)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
ON CONFLICT (id) DO UPDATE
SET label = excluded.label, starts_on = excluded.starts_on, ends_on = excluded.ends_on, override_reason = excluded.override_reason
WHERE facility_assignments.organization_id = excluded.organization_id
RETURNING id;

-- name: DeleteFacilityAssignment :one
DELETE FROM facility_assignments WHERE id = @id AND organization_id = @organization_id RETURNING *;

-- name: ListFacilityAssignments :many
SELECT * FROM assignment_records
WHERE organization_id = @organization_id AND (ends_on < @today::date) = @has_ended::boolean
  AND (sqlc.narg(member_id)::uuid IS NULL OR member_id = sqlc.narg(member_id))
  AND (member_id, id) > (@after_member_id::uuid, @after_id::uuid)
ORDER BY member_id, id LIMIT @row_limit::integer;

-- name: ListOwnFacilityAssignments :many
SELECT * FROM assignment_records WHERE user_id = @user_id::uuid AND member_status = 'active' AND ends_on >= @today::date ORDER BY starts_on, id;

-- name: GetCalendarFeed :one
SELECT * FROM calendar_feeds WHERE owner_id = $1;

-- name: GetCalendarFeedByToken :one
SELECT * FROM calendar_feeds WHERE token_hash = $1;

-- name: UpsertCalendarFeed :exec
INSERT INTO calendar_feeds (owner_id, token_hash, created_at) VALUES ($1, $2, $3)
ON CONFLICT (owner_id) DO UPDATE SET token_hash = excluded.token_hash, created_at = excluded.created_at;

-- name: DeleteCalendarFeed :exec
DELETE FROM calendar_feeds WHERE owner_id = $1;
