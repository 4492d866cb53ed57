-- The account that had invite_email until it changed its address. Unlike user_id, it shows the organization nothing.
ALTER TABLE memberships ADD COLUMN invitee_id uuid REFERENCES users ON DELETE SET NULL;
CREATE INDEX ON memberships (invitee_id) WHERE invitee_id IS NOT NULL;

UPDATE memberships m SET invitee_id = c.user_id
FROM email_changes c JOIN users u ON u.id = c.user_id
WHERE m.status = 'invited' AND m.invite_email = c.previous_email AND m.invited_at <= c.changed_at AND u.deleted_at IS NULL;

-- The address of a deleted account, until the confirmation has been sent to it.
CREATE TABLE deletion_notices (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    email   text NOT NULL
);
