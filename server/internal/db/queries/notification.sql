-- name: CreateNotifications :exec
INSERT INTO notifications (id, user_id, organization_id, subject_id, kind, title, body, path, created_at)
SELECT id, user_id, nullif(organization_id, '00000000-0000-0000-0000-000000000000'),
       nullif(subject_id, '00000000-0000-0000-0000-000000000000'), kind, title, body, path, @now
FROM (SELECT unnest(@ids::uuid[]) AS id, unnest(@user_ids::uuid[]) AS user_id, unnest(@organization_ids::uuid[]) AS organization_id,
             unnest(@kinds::text[]) AS kind, unnest(@titles::text[]) AS title, unnest(@bodies::text[]) AS body,
             unnest(@paths::text[]) AS path, unnest(@subject_ids::uuid[]) AS subject_id) entries;

-- name: ListNotificationRecipients :many
SELECT u.id, coalesce(n.email_enabled, true)::boolean AS email_enabled, coalesce(n.push_enabled, true)::boolean AS push_enabled,
       EXISTS (SELECT FROM sessions s JOIN push_devices d ON d.session_id = s.id WHERE s.user_id = u.id) AS has_device,
       ARRAY(SELECT s.id FROM sessions s JOIN push_devices d ON d.session_id = s.id
             WHERE s.user_id = u.id AND d.token IS NOT NULL)::uuid[] AS push_session_ids
FROM users u
LEFT JOIN notification_settings n ON n.user_id = u.id
WHERE u.id = ANY (@user_ids::uuid[]) AND u.deleted_at IS NULL;

-- name: ListNotificationsForEmail :many
SELECT n.kind, n.title, n.body, n.path, u.email, coalesce(o.name, '')::text AS organization_name
FROM notifications n JOIN users u ON u.id = n.user_id LEFT JOIN organizations o ON o.id = n.organization_id
WHERE n.id = ANY (@ids::uuid[]) AND u.deleted_at IS NULL
ORDER BY n.sequence_number;

-- name: ListSimultaneousNotificationIDs :many
SELECT id FROM notifications WHERE user_id = $1 AND kind = $2 AND created_at = $3;

-- name: ListNotifications :many
SELECT * FROM notifications
WHERE user_id = @user_id AND organization_id IS NOT DISTINCT FROM sqlc.narg(organization_id)
  AND (read_at IS NULL OR NOT @unread_only::boolean) AND sequence_number < @before_sequence_number
ORDER BY sequence_number DESC LIMIT @row_limit::integer;

-- name: CountUnreadNotifications :one
SELECT count(*) FROM notifications
WHERE user_id = @user_id AND organization_id IS NOT DISTINCT FROM sqlc.narg(organization_id) AND read_at IS NULL;

-- name: MarkNotificationRead :one
UPDATE notifications SET read_at = coalesce(read_at, @now::timestamptz) WHERE id = @id AND user_id = @user_id RETURNING id;

-- name: MarkAllNotificationsRead :exec
UPDATE notifications SET read_at = @now::timestamptz
WHERE user_id = @user_id AND organization_id IS NOT DISTINCT FROM sqlc.narg(organization_id) AND read_at IS NULL;

-- name: UpsertNotificationSettings :exec
INSERT INTO notification_settings (user_id, email_enabled, push_enabled) VALUES ($1, $2, $3)
ON CONFLICT (user_id) DO UPDATE SET email_enabled = excluded.email_enabled, push_enabled = excluded.push_enabled;

-- name: GetPushDevice :one
SELECT * FROM push_devices WHERE session_id = $1;

-- name: UpsertPushDevice :exec
INSERT INTO push_devices (session_id, platform, token) VALUES ($1, $2, $3)
ON CONFLICT (session_id) DO UPDATE SET platform = excluded.platform, token = excluded.token;

-- name: DeletePushDevice :exec
DELETE FROM push_devices WHERE session_id = $1;

-- name: DeletePushDeviceByToken :exec
DELETE FROM push_devices WHERE token = $1;

-- name: GetPushDelivery :one
SELECT sqlc.embed(n), d.platform, d.token
FROM notifications n, push_devices d
WHERE n.id = @notification_id AND n.created_at > @created_after AND d.session_id = @session_id AND d.token IS NOT NULL;
