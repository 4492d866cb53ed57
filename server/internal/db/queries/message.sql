-- name: CreateMessages :many
-- is_first_unread is computed from the statement's snapshot, which does not hold the new rows.
WITH created AS (
    INSERT INTO messages (member_id, id, organization_id, member_user_id, sender_id, is_from_member, is_announcement, body,
                          document_id, has_attachment, sent_at)
    SELECT m.id, @id, m.organization_id, m.user_id, @sender_id::uuid, @is_from_member, @is_announcement, @body,
           sqlc.narg(document_id)::uuid, sqlc.narg(document_id)::uuid IS NOT NULL, @now
    FROM memberships m WHERE m.id = ANY (@member_ids::uuid[]) AND m.status = 'active'
    ORDER BY m.id
    ON CONFLICT DO NOTHING
    RETURNING member_id, member_user_id, is_from_member)
SELECT c.member_id, c.member_user_id,
       NOT EXISTS (SELECT FROM messages e WHERE e.member_id = c.member_id AND e.is_from_member = c.is_from_member AND e.read_at IS NULL)
           AS is_first_unread
FROM created c;

-- name: ListMessages :many
SELECT sqlc.embed(m), coalesce(nullif(u.name, ''), 'Former admin')::text AS sender_name
FROM messages m LEFT JOIN users u ON u.id = m.sender_id
WHERE m.member_id = @member_id AND m.sequence_number < @before_sequence_number
ORDER BY m.sequence_number DESC LIMIT @row_limit::integer;

-- name: ListLatestOrganizationMessages :many
SELECT messages.* FROM messages
JOIN (SELECT m.id, (SELECT max(e.sequence_number) FROM messages e WHERE e.member_id = m.id) AS last_sequence_number
      FROM memberships m WHERE m.organization_id = @organization_id AND m.status = 'active' AND m.user_id <> @admin_user_id::uuid
      ORDER BY last_sequence_number DESC) latest
  ON messages.member_id = latest.id AND messages.sequence_number = latest.last_sequence_number
WHERE messages.sequence_number < @before_sequence_number
ORDER BY latest.last_sequence_number DESC LIMIT @row_limit::integer;

-- name: ListLatestMessages :many
SELECT messages.* FROM memberships m
JOIN messages ON messages.member_id = m.id
 AND messages.sequence_number = (SELECT max(e.sequence_number) FROM messages e WHERE e.member_id = m.id)
WHERE m.id = ANY (@member_ids::uuid[])
ORDER BY messages.sequence_number DESC;

-- name: CountUnreadMessagesByMember :many
SELECT member_id, count(*)::integer AS unread_count FROM messages
WHERE member_id = ANY (@member_ids::uuid[]) AND is_from_member = @is_from_member AND read_at IS NULL
GROUP BY member_id;

-- name: CountUnreadMessagesOfUser :one
SELECT count(*)::integer FROM memberships m JOIN messages e ON e.member_id = m.id
WHERE m.user_id = @user_id::uuid AND m.status = 'active' AND e.read_at IS NULL AND NOT e.is_from_member;

-- name: CountUnreadMessagesOfOrganization :one
SELECT count(*)::integer FROM messages e JOIN memberships m ON m.id = e.member_id
WHERE e.organization_id = @organization_id AND e.read_at IS NULL AND e.is_from_member
  AND m.status = 'active' AND m.user_id <> @admin_user_id::uuid;

-- name: MarkMessagesRead :exec
UPDATE messages m SET read_at = @now::timestamptz
WHERE m.member_id = @member_id AND m.is_from_member = @is_from_member AND m.read_at IS NULL
  AND m.sequence_number <= @last_sequence_number;

-- name: GetMessageSequenceNumber :one
SELECT sequence_number FROM messages WHERE member_id = $1 AND id = $2;

-- name: GetMessageAttachment :one
SELECT d.* FROM documents d
WHERE d.id = @document_id AND EXISTS (SELECT FROM messages m WHERE m.document_id = d.id AND m.member_id = @member_id);
