DELETE FROM notifications n
WHERE n.organization_id IS NOT NULL AND NOT EXISTS (SELECT FROM organizations o WHERE o.id = n.organization_id);

ALTER TABLE notifications
    ADD FOREIGN KEY (organization_id) REFERENCES organizations ON DELETE CASCADE,
    -- The user, other than the recipient, whose name is in the title or body.
    ADD COLUMN subject_id uuid REFERENCES users ON DELETE CASCADE;

CREATE INDEX ON notifications (organization_id) WHERE organization_id IS NOT NULL;
CREATE INDEX ON notifications (subject_id) WHERE subject_id IS NOT NULL;
