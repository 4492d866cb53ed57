-- name: ListExpirations :many
SELECT s.id, s.member_id, s.category, s.title, s.state, s.expires_on::date AS expires_on,
       m.name AS member_name, m.email, m.time_zone, false AS is_imported
FROM shared_credentials s JOIN member_records m ON m.id = s.member_id
WHERE s.organization_id = @organization_id AND NOT s.archived AND s.expires_on <= @last_date::date
  AND (s.expires_on, s.id) > (@after_date::date, @after_id::uuid)
UNION ALL
SELECT i.id, i.member_id, i.category, i.title, i.state, i.expires_on, i.person_name, i.invite_email, o.time_zone, true
FROM invitation_credentials i JOIN organizations o ON o.id = i.organization_id
WHERE i.organization_id = @organization_id AND i.expires_on <= @last_date::date
  AND (i.expires_on, i.id) > (@after_date::date, @after_id::uuid)
ORDER BY expires_on, id LIMIT @row_limit::integer;

-- name: ListActivity :many
-- Only the member themselves sees the detail of an event whose credential is not shared.
SELECT e.id, e.occurred_at, e.action, e.summary, e.member_id,
       (CASE WHEN e.credential_id IS NULL OR @is_own_history::boolean
                  OR EXISTS (SELECT FROM shared_credentials s WHERE s.member_id = e.member_id AND s.id = e.credential_id)
             THEN e.detail ELSE '' END)::text AS detail,
       -- Declining an invitation does not tell the organization who holds the address.
       (CASE WHEN e.action = 'invitation.declined' THEN 'Invited person' ELSE coalesce(nullif(u.name, ''), 'Former user') END)::text AS actor_name,
       coalesce(m.name, '')::text AS member_name
FROM audit_events e
-- LIMIT keeps each name a lookup. As a plain join, a long report is planned as a scan of every user.
LEFT JOIN LATERAL (SELECT users.name FROM users WHERE users.id = e.actor_id LIMIT 1) u ON true
LEFT JOIN LATERAL (SELECT member_records.name FROM member_records WHERE member_records.id = e.member_id LIMIT 1) m ON true
WHERE e.organization_id = @organization_id::uuid AND (sqlc.narg(member_id)::uuid IS NULL OR e.member_id = sqlc.narg(member_id))
  AND e.id < @before_id AND e.occurred_at >= @earliest_time
  AND (NOT @is_disclosure_only::boolean OR e.action LIKE ANY (ARRAY['%.viewed', '%.downloaded', 'share_link.created']))
ORDER BY e.id DESC LIMIT @row_limit::integer;

-- name: HasRecentEvent :one
SELECT EXISTS (SELECT FROM audit_events
               WHERE member_id = @member_id::uuid AND actor_id = @actor_id::uuid AND action = @action AND target_id = @target_id
                 AND occurred_at > @earliest_time);

-- name: ListDigestStates :many
SELECT sqlc.embed(o), d.week_start FROM organizations o LEFT JOIN organization_digests d ON d.organization_id = o.id;

-- name: AdvanceDigestWeek :execrows
INSERT INTO organization_digests (organization_id, week_start) SELECT o.id, @week_start FROM organizations o WHERE o.id = @organization_id
ON CONFLICT (organization_id) DO UPDATE SET week_start = excluded.week_start WHERE organization_digests.week_start < excluded.week_start;

-- name: GetDigestRecipient :one
SELECT sqlc.embed(o), m.email
FROM member_records m JOIN organizations o ON o.id = m.organization_id LEFT JOIN notification_settings s ON s.user_id = m.user_id
WHERE m.organization_id = @organization_id AND m.user_id = @user_id::uuid AND m.status = 'active' AND m.role = 'admin'
  AND coalesce(s.email_enabled, true);
