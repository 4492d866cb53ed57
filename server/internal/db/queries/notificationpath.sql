-- name: MarkNotificationsReadByPath :exec
UPDATE notifications SET read_at = @now::timestamptz WHERE user_id = @user_id AND path = @path AND read_at IS NULL;
