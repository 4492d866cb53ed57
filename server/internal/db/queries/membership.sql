-- name: GetMember :one
SELECT * FROM member_records WHERE id = $1;

-- name: LockMembership :exec
SELECT FROM memberships WHERE id = $1 FOR NO KEY UPDATE;

-- name: LockActiveMembership :one
SELECT * FROM memberships WHERE id = $1 AND status = 'active' FOR NO KEY UPDATE;

-- name: GetActiveMember :one
SELECT * FROM member_records WHERE organization_id = @organization_id AND user_id = @user_id::uuid AND status = 'active';

-- name: ListMembersByID :many
SELECT * FROM member_records WHERE organization_id = @organization_id AND id = ANY (@ids::uuid[]) ORDER BY lower(name), id;

-- name: ListMembersByEmail :many
SELECT * FROM member_records WHERE organization_id = @organization_id AND email = ANY (@emails::text[]) AND status <> 'removed';

-- name: ListClinicalMembers :many
SELECT * FROM member_records WHERE organization_id = $1 AND status = 'active' AND is_clinical ORDER BY lower(name), id;

-- name: ListAdminUserIDs :many
SELECT user_id::uuid FROM memberships WHERE organization_id = $1 AND status = 'active' AND role = 'admin';

-- name: ListMembers :many
SELECT * FROM member_records
WHERE organization_id = @organization_id AND status = @status AND role = coalesce(sqlc.narg(role), role)
  AND strpos(lower(name || ' ' || email), lower(@search::text)) > 0
  AND (lower(name), id) > (lower(@after_name::text), @after_id::uuid)
ORDER BY lower(name), id LIMIT @row_limit::integer;

-- name: ListUserMemberships :many
-- Active memberships, and the invitations to the user's current or previous address.
SELECT sqlc.embed(m), sqlc.embed(o),
       ARRAY(SELECT g.credential_id FROM credential_grants g WHERE g.member_id = m.id)::uuid[] AS credential_ids
FROM memberships m JOIN organizations o ON o.id = m.organization_id
WHERE (m.status <> 'removed' AND m.user_id = @user_id::uuid)
   OR (m.status = 'invited' AND m.user_id IS NULL AND m.invitee_id = @user_id::uuid)
   OR (m.status = 'invited' AND m.user_id IS NULL AND m.invite_email = (SELECT u.email FROM users u WHERE u.id = @user_id::uuid))
ORDER BY lower(o.name), m.id;

-- name: SetInviteeByEmail :exec
UPDATE memberships m SET invitee_id = u.id FROM users u WHERE u.id = @user_id AND m.status = 'invited' AND m.invite_email = u.email;

-- name: CreateOwnerMembership :exec
INSERT INTO memberships (id, organization_id, user_id, invite_email, role, status, is_owner, is_clinical, invited_at, joined_at)
SELECT gen_random_uuid(), @organization_id, u.id, u.email, 'admin', 'active', true, false, @now::timestamptz, @now::timestamptz
FROM users u WHERE u.id = @user_id;

-- name: ReinviteFormerMembers :many
-- Reuses a former member's row, so that the organization's records about them stay together.
UPDATE memberships
SET status = 'invited', role = @role, is_clinical = @role::text = 'member', invited_at = @now
WHERE memberships.id IN (
    SELECT DISTINCT ON (u.id) m.id FROM memberships m JOIN users u ON u.id = m.user_id AND u.email = m.invite_email
    WHERE m.organization_id = @organization_id AND m.status = 'removed' AND m.invite_email = ANY (@emails::text[]))
RETURNING id;

-- name: CreateInvitations :many
INSERT INTO memberships (id, organization_id, invite_email, role, status, is_clinical, invited_at)
SELECT gen_random_uuid(), @organization_id, unnest(@emails::text[]), @role::text, 'invited', @role::text = 'member', @now
ON CONFLICT DO NOTHING
RETURNING id;

-- name: SetInvitationTime :exec
UPDATE memberships SET invited_at = $2 WHERE id = $1;

-- name: AcceptInvitation :exec
UPDATE memberships SET status = 'active', user_id = @user_id::uuid, joined_at = @now::timestamptz WHERE id = @id;

-- name: SetMemberRole :exec
UPDATE memberships SET role = @role, is_owner = @is_owner, is_clinical = is_clinical OR @role::text = 'member' WHERE id = @id;

-- name: UpdateSharing :exec
UPDATE memberships
SET share_consent = @share_consent, shares_resume = @shares_resume, shares_case_totals = @shares_case_totals,
    shares_milestones = @shares_milestones, allows_packets = @allows_packets, is_clinical = is_clinical OR @share_consent
WHERE id = @id;

-- name: EndMembership :exec
WITH deleted_grants AS (DELETE FROM credential_grants g WHERE g.member_id = @id),
deleted_waivers AS (DELETE FROM requirement_waivers w WHERE w.member_id = @id),
deleted_packet_items AS (
    DELETE FROM packet_credentials p USING organization_packets o WHERE o.packet_id = p.packet_id AND o.member_id = @id),
-- A later invitation reuses the membership and must not reopen unfinished work.
deleted_requests AS (DELETE FROM member_requests WHERE member_requests.member_id = @id AND member_requests.state = 'open'),
deleted_onboardings AS (DELETE FROM onboardings WHERE onboardings.member_id = @id AND onboardings.completed_at IS NULL)
UPDATE memberships
SET status = 'removed', share_consent = false, shares_resume = false, shares_case_totals = false,
    shares_milestones = false, allows_packets = false,
    -- The address that the organization last saw, which payroll and a later invitation use.
    invite_email = (SELECT r.email FROM member_records r WHERE r.id = @id)
WHERE memberships.id = @id;

-- name: DeleteMembership :exec
DELETE FROM memberships WHERE id = $1;

-- name: ClearInviteEmails :exec
UPDATE memberships SET invite_email = '', status = 'removed' WHERE user_id = @user_id::uuid;

-- name: CreateCredentialGrants :many
WITH created AS (
    INSERT INTO credential_grants (member_id, credential_id) SELECT @member_id, unnest(@credential_ids::uuid[])
    ON CONFLICT DO NOTHING RETURNING credential_id)
SELECT c.id, v.title, v.state
FROM created JOIN credentials c ON c.id = created.credential_id JOIN credential_versions v ON v.id = c.current_version_id;

-- name: DeleteCredentialGrants :many
WITH deleted AS (
    DELETE FROM credential_grants g WHERE g.member_id = @member_id AND g.credential_id = ANY (@credential_ids::uuid[])
    RETURNING g.credential_id),
deleted_packet_items AS (
    DELETE FROM packet_credentials p USING organization_packets o
    WHERE o.packet_id = p.packet_id AND o.member_id = @member_id AND p.credential_id = ANY (@credential_ids::uuid[]))
SELECT c.id, v.title, v.state
FROM deleted JOIN credentials c ON c.id = deleted.credential_id JOIN credential_versions v ON v.id = c.current_version_id;

-- name: RevokeUnpermittedLinks :exec
-- Revocation keeps a link unavailable when consent is later turned on again.
UPDATE share_links SET revoked_at = @now::timestamptz
WHERE revoked_at IS NULL
  AND packet_id IN (SELECT o.packet_id FROM organization_packets o WHERE o.member_id = @member_id AND NOT o.is_permitted);

-- name: ListActiveMembersOfUser :many
SELECT * FROM member_records WHERE user_id = @user_id::uuid AND status = 'active' ORDER BY lower(organization_name), id;

-- name: ListRegisteredInvitees :many
SELECT m.id, u.id AS user_id, o.name AS organization_name
FROM memberships m JOIN organizations o ON o.id = m.organization_id
JOIN users u ON u.id = coalesce(m.user_id, (SELECT holder.id FROM users holder WHERE holder.email = m.invite_email), m.invitee_id)
WHERE m.id = ANY (@ids::uuid[]);
