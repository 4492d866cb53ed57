-- name: CountRecordsLostByClosure :one
SELECT (SELECT count(*) FROM memberships m WHERE m.organization_id = @organization_id AND m.status = 'active' AND NOT m.is_owner)::integer AS member_count,
       (SELECT count(*) FROM shifts s WHERE s.organization_id = @organization_id AND s.starts_at > @now AND NOT s.is_cancelled)::integer AS upcoming_shift_count,
       count(*) FILTER (WHERE f.kind = 'signed_form')::integer AS signed_form_count,
       count(*) FILTER (WHERE f.kind = 'organization_file')::integer AS file_count
FROM member_files f JOIN memberships subject ON subject.id = f.member_id
WHERE subject.organization_id = @organization_id;

-- name: GetUnapprovedHours :one
-- Returns no row when the payroll export would omit nothing.
SELECT count(*) FILTER (WHERE u.kind = 'open')::integer AS open_punch_count,
       count(*) FILTER (WHERE u.kind = 'closed')::integer AS closed_punch_count,
       count(*) FILTER (WHERE u.kind = 'request')::integer AS correction_request_count,
       min(s.starts_on)::date AS earliest_date
FROM (SELECT p.shift_id, CASE WHEN p.out_at IS NULL THEN 'open' ELSE 'closed' END AS kind
      FROM time_punches p WHERE p.organization_id = @organization_id AND NOT p.approved
      UNION ALL
      SELECT r.shift_id, 'request' FROM correction_requests r WHERE r.organization_id = @organization_id AND r.state = 'pending') u
JOIN shifts s ON s.id = u.shift_id
HAVING count(*) > 0;

-- name: ListPayrollYears :many
SELECT extract(year FROM s.starts_on)::integer AS year, count(*)::integer AS punch_count
FROM shifts s JOIN time_punches p ON p.shift_id = s.id
WHERE s.organization_id = $1 AND p.approved
GROUP BY 1 ORDER BY 1 DESC;

-- name: ListClosureRecipients :many
-- The active members, and the former members with punches. A deleted account has an empty invite_email.
SELECT m.user_id::uuid AS user_id, count(p.id)::integer AS punch_count,
       count(p.id) FILTER (WHERE NOT p.approved)::integer AS unapproved_punch_count
FROM memberships m LEFT JOIN time_punches p ON p.member_id = m.id
WHERE m.organization_id = $1 AND NOT m.is_owner AND m.user_id IS NOT NULL AND m.invite_email <> ''
GROUP BY m.id HAVING m.status = 'active' OR count(p.id) > 0;

-- name: DeleteOrganizationPackets :exec
DELETE FROM packets WHERE id IN (SELECT packet_id FROM organization_packets WHERE organization_id = $1);

-- name: TransferSignedFormsToSigners :exec
UPDATE documents d SET owner_id = m.user_id, organization_id = NULL, updated_at = @now
FROM member_files f JOIN memberships m ON m.id = f.member_id
WHERE f.document_id = d.id AND f.kind = 'signed_form' AND m.organization_id = @organization_id AND m.user_id IS NOT NULL;

-- name: DeleteOrganization :exec
DELETE FROM organizations WHERE id = $1;
