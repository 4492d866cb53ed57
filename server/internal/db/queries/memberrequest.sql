-- name: CreateFormVersion :exec
INSERT INTO form_versions (id, organization_id, template_id, definition) VALUES ($1, $2, $3, $4);

-- name: GetFormVersion :one
SELECT * FROM form_versions WHERE id = $1;

-- name: CreateMemberRequests :many
INSERT INTO member_requests (id, organization_id, member_id, follow_up_at, kind, title, note, category, form_version_id,
                             deduplication_key, due_on, created_at)
SELECT gen_random_uuid(), @organization_id, unnest(@member_ids::uuid[]), unnest(@follow_up_times::timestamptz[]), @kind, @title,
       @note, sqlc.narg(category), sqlc.narg(form_version_id), @deduplication_key, sqlc.narg(due_on), @now
ON CONFLICT DO NOTHING
RETURNING id, member_id;

-- name: GetOfferedCredential :one
SELECT archived, file_ids FROM credential_records WHERE id = $1 AND owner_id = $2 AND version_id = current_version_id;

-- name: GetSentCredential :one
SELECT id, title, review_state, reviewer_note FROM reviewable_credentials WHERE member_id = $1 AND id = $2;

-- name: GetMemberRequest :one
SELECT * FROM member_request_records WHERE id = $1;

-- name: LockMemberRequest :exec
SELECT FROM member_requests WHERE id = $1 FOR NO KEY UPDATE;

-- name: ListMemberRequestsByID :many
SELECT * FROM member_request_records WHERE id = ANY (@ids::uuid[]);

-- name: ListOrganizationRequests :many
SELECT * FROM member_request_records
WHERE organization_id = @organization_id AND state = ANY (@states::text[]) AND sequence_number < @before_sequence_number
ORDER BY sequence_number DESC LIMIT @row_limit::integer;

-- name: ListRequestsOfMember :many
SELECT * FROM member_request_records
WHERE organization_id = @organization_id AND member_id = @member_id AND state = ANY (@states::text[])
  AND sequence_number < @before_sequence_number
ORDER BY sequence_number DESC LIMIT @row_limit::integer;

-- name: ListRequestsOfUser :many
SELECT * FROM member_request_records
WHERE user_id = @user_id::uuid AND is_visible_to_member AND state = ANY (@states::text[]) AND sequence_number < @before_sequence_number
ORDER BY sequence_number DESC LIMIT @row_limit::integer;

-- name: CountMemberRequests :one
SELECT count(*) FILTER (WHERE state = 'cancelled')::integer AS cancelled_count,
       count(*) FILTER (WHERE state = 'completed')::integer AS completed_count,
       count(*) FILTER (WHERE state = 'open')::integer AS open_count,
       count(*) FILTER (WHERE state = 'open' AND kind <> 'upload')::integer AS open_form_count,
       count(*) FILTER (WHERE state = 'open' AND due_on < @today::date)::integer AS overdue_count
FROM member_request_records WHERE organization_id = @organization_id;

-- name: CloseMemberRequests :many
UPDATE member_requests SET state = @state, credential_id = sqlc.narg(credential_id), closed_at = @now::timestamptz, follow_up_at = NULL
WHERE id = ANY (@ids::uuid[]) AND state = 'open'
RETURNING *;

-- name: LockDueFollowUps :many
SELECT r.id, r.title, r.due_on, r.created_at, m.user_id::uuid AS user_id, m.time_zone, m.organization_name
FROM member_requests r JOIN member_records m ON m.id = r.member_id
WHERE r.follow_up_at <= @now::timestamptz AND m.status = 'active'
ORDER BY r.member_id LIMIT @row_limit::integer
FOR NO KEY UPDATE OF r SKIP LOCKED;

-- name: SetFollowUpTimes :exec
-- Go's zero time stands for null in the array.
UPDATE member_requests r SET follow_up_at = nullif(n.follow_up_at, '0001-01-01 00:00:00Z')
FROM (SELECT unnest(@ids::uuid[]) AS id, unnest(@follow_up_times::timestamptz[]) AS follow_up_at) n
WHERE r.id = n.id;

-- name: CreateFormSubmission :exec
INSERT INTO form_submissions (id, member_id, signing_record, sha256, signature_png, document_id) VALUES ($1, $2, $3, $4, $5, $6);

-- name: GetFormSubmission :one
SELECT sqlc.embed(s), sqlc.embed(d) FROM form_submissions s JOIN documents d ON d.id = s.document_id WHERE s.id = $1;
