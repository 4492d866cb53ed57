-- name: CreateNotifications :exec
INSERT INTO notifications (id, user_id, organization_id, kind, title, body, path, created_at)
SELECT id, user_id, nullif(organization_id, '00000000-0000-0000-0000-000000000000'), kind, title, body, path, @now
FROM (SELECT unnest(@ids::uuid[]) AS id, unnest(@user_ids::uuid[]) AS user_id, unnest(@organization_ids::uuid[]) AS organization_id,
             unnest(@kinds::text[]) AS kind, unnest(@titles::text[]) AS title, unnest(@bodies::text[]) AS body,
             unnest(@paths::text[]) AS path) entries;

-- name: ListNotificationRecipients :many
SELECT u.id, coalesce(n.email_enabled, true)::boolean AS email_enabled, coalesce(n.push_enabled, true)::boolean AS push_enabled,
       EXISTS (SELECT FROM sessions s JOIN push_devices d ON d.session_id = s.id WHERE s.user_id = u.id) AS has_device,
       ARRAY(SELECT s.id FROM sessions s JOIN push_devices d ON d.session_id = s.id
             WHERE s.user_id = u.id AND d.token IS NOT NULL)::uuid[] AS push_session_ids
FROM users u
LEFT JOIN notification_settings n ON n.user_id = u.id
WHERE u.id = ANY (@user_ids::uuid[]);

-- name: ListNotificationsForEmail :many
SELECT n.kind, n.title, n.body, u.email
FROM notifications n JOIN users u ON u.id = n.user_id
WHERE n.id = ANY (@ids::uuid[])
ORDER BY n.sequence_number;
