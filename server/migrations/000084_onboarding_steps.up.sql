-- An onboarding names its requirement set, so that it still has this step after the member's checklist is removed.
ALTER TABLE onboardings ADD COLUMN requirement_set_id uuid;
UPDATE onboardings o SET requirement_set_id = c.requirement_set_id FROM checklists c WHERE c.id = o.checklist_id;
ALTER TABLE onboardings DROP COLUMN checklist_id,
    ADD FOREIGN KEY (requirement_set_id) REFERENCES requirement_sets ON DELETE SET NULL DEFERRABLE INITIALLY DEFERRED;
CREATE INDEX ON onboardings (requirement_set_id);

-- The request that stands for each form of an onboarding. A cancelled one gives way to the next one for the same form.
CREATE VIEW onboarding_form_steps AS
SELECT l.onboarding_id, r.id AS request_id, r.state, r.title, r.form_version_id, linked.sequence_number
FROM onboarding_requests l
JOIN member_requests linked ON linked.id = l.request_id
JOIN member_requests r ON r.id = (
    SELECT candidate.id FROM member_requests candidate
    WHERE candidate.member_id = linked.member_id AND candidate.deduplication_key = linked.deduplication_key
      AND candidate.sequence_number >= linked.sequence_number
    ORDER BY candidate.state = 'cancelled', candidate.sequence_number LIMIT 1);

CREATE TRIGGER publish_updates AFTER UPDATE ON onboardings
    REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION publish_to_members_and_admins('members');
CREATE TRIGGER publish_deletes AFTER DELETE ON onboardings
    REFERENCING OLD TABLE AS changed_rows EXECUTE FUNCTION publish_to_members_and_admins('members');

CREATE FUNCTION publish_waived_forms() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM publish_live_event('members', list_members_and_admins(ARRAY(
        SELECT member_id FROM onboardings WHERE id = ANY (ARRAY(SELECT onboarding_id FROM changed_rows)))));
    RETURN NULL;
END
$$;
CREATE TRIGGER publish_deletes AFTER DELETE ON onboarding_requests
    REFERENCING OLD TABLE AS changed_rows EXECUTE FUNCTION publish_waived_forms();
