-- name: ListRosterMembers :many
SELECT * FROM member_records
WHERE organization_id = @organization_id AND status = 'active' AND is_clinical
  AND profession = coalesce(sqlc.narg(profession), profession)
  AND (lower(name), id) > (lower(@after_name::text), @after_id::uuid)
ORDER BY lower(name), id;

-- name: CountOrganizationSetup :one
SELECT (SELECT count(*) FROM memberships m WHERE m.organization_id = $1 AND m.status = 'invited')::integer AS invited_count,
       (SELECT count(*) FROM facilities f WHERE f.organization_id = $1)::integer AS facility_count,
       (SELECT count(*) FROM requirement_sets s WHERE s.organization_id = $1)::integer AS requirement_set_count;

-- name: ListMemberCredentials :many
SELECT * FROM reviewable_credentials WHERE member_id = $1 ORDER BY expires_on, lower(title), id;

-- name: ListPendingReviews :many
SELECT * FROM reviewable_credentials
WHERE organization_id = @organization_id AND review_state = 'submitted' AND member_id <> @excluded_member_id
  AND (member_id, id) > (@after_member_id::uuid, @after_id::uuid)
ORDER BY member_id, id LIMIT @row_limit::integer;

-- name: CountPendingReviews :one
SELECT count(*)::integer FROM reviewable_credentials
WHERE organization_id = @organization_id AND review_state = 'submitted' AND member_id <> @excluded_member_id;

-- name: LockCredentialVersions :exec
SELECT FROM credential_versions WHERE credential_id = $1 FOR SHARE;

-- name: GetReviewableCredential :one
SELECT * FROM reviewable_credentials WHERE member_id = $1 AND id = $2;

-- name: UpsertCredentialReview :exec
WITH decided_selections AS (
    UPDATE requirement_selections s SET is_approved = @decision::text = 'approved'
    WHERE s.member_id = @member_id AND s.credential_id = @credential_id)
INSERT INTO credential_reviews (member_id, version_id, content_hash, decision, note, reviewed_at)
VALUES (@member_id, @version_id, compute_content_hash(@version_id), @decision::text, @note, @now)
ON CONFLICT (member_id, version_id) DO UPDATE
SET content_hash = excluded.content_hash, decision = excluded.decision, note = excluded.note, reviewed_at = excluded.reviewed_at;

-- name: CreatePacketOrigin :exec
INSERT INTO packet_origins (packet_id, member_id, is_organization_made, requirement_set_id, facility_id) VALUES ($1, $2, $3, $4, $5);

-- name: GetPacketOrigin :one
SELECT * FROM packet_origins WHERE packet_id = $1;

-- name: GetOrganizationPacket :one
SELECT * FROM organization_packets WHERE packet_id = $1;

-- name: ListOrganizationPackets :many
SELECT sqlc.embed(p), m.id AS member_id, m.name AS member_name
FROM organization_packets o JOIN packet_records p ON p.id = o.packet_id JOIN member_records m ON m.id = o.member_id
WHERE o.organization_id = @organization_id AND o.is_permitted AND (p.created_at, p.id) < (@before_time::timestamptz, @before_id::uuid)
ORDER BY p.created_at DESC, p.id DESC LIMIT @row_limit::integer;
