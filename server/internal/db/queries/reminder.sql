-- name: ListReminderCandidateIDs :many
-- A superset of the users with a reminder that is due by due_by: it compares UTC dates, with a day of tolerance.
SELECT DISTINCT c.owner_id
FROM credentials c
JOIN credential_versions v ON v.id = c.current_version_id
LEFT JOIN reminder_settings s ON s.owner_id = c.owner_id
LEFT JOIN (SELECT r.credential_id, r.expires_on, min(r.days_before) AS days_before FROM reminders r
           WHERE r.expires_on >= @earliest_expiry::date GROUP BY 1, 2) sent ON sent.credential_id = c.id AND sent.expires_on = v.expires_on
WHERE NOT c.archived AND v.expires_on >= @earliest_expiry::date
  AND int4range(v.expires_on - @due_by::date, NULL)
      * int4range(NULL, coalesce(sent.days_before - 1, v.expires_on - (c.updated_at AT TIME ZONE 'UTC')::date + 1), '(]')
      @> ANY (@standard_days_before::integer[] || s.extra_days_before)
ORDER BY c.owner_id;

-- name: ListReminderSchedules :many
SELECT c.id AS credential_id, c.owner_id, c.updated_at, v.title, v.state, v.expires_on::date AS expires_on, u.time_zone,
       coalesce(s.extra_days_before, '{}')::integer[] AS extra_days_before, s.updated_at AS settings_updated_at,
       ARRAY(SELECT r.days_before FROM reminders r WHERE r.credential_id = c.id AND r.expires_on = v.expires_on)::integer[] AS sent_days_before
FROM users u
JOIN credentials c ON c.owner_id = u.id
JOIN credential_versions v ON v.id = c.current_version_id
LEFT JOIN reminder_settings s ON s.owner_id = u.id
WHERE u.id = ANY (@owner_ids::uuid[]) AND u.deleted_at IS NULL AND NOT c.archived AND v.expires_on >= @earliest_expiry::date
ORDER BY c.owner_id, v.expires_on, c.id;

-- name: CreateReminders :many
-- Returns only the rows that no other worker has inserted.
INSERT INTO reminders (credential_id, expires_on, days_before, sent_at)
SELECT unnest(@credential_ids::uuid[]), unnest(@expiry_dates::date[]), unnest(@days_before::integer[]), @now
ON CONFLICT DO NOTHING
RETURNING credential_id;

-- name: GetExtraReminderDays :one
SELECT coalesce((SELECT extra_days_before FROM reminder_settings WHERE owner_id = $1), '{}')::integer[];

-- name: UpsertReminderSettings :exec
INSERT INTO reminder_settings (owner_id, extra_days_before, updated_at) VALUES ($1, $2, $3)
ON CONFLICT (owner_id) DO UPDATE SET extra_days_before = excluded.extra_days_before, updated_at = excluded.updated_at;
