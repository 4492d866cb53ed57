-- Tells every instance, at commit, that the users should refetch a topic. A payload holds under 8,000 bytes.
CREATE FUNCTION publish_live_event(topic text, user_ids uuid[]) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
    batch_size CONSTANT integer := 150;
BEGIN
    FOR first_index IN 1..cardinality(user_ids) BY batch_size LOOP
        PERFORM pg_notify('live_events',
            json_build_object('topic', topic, 'userIds', user_ids[first_index:first_index + batch_size - 1])::text);
    END LOOP;
END
$$;

-- The next two are statement trigger functions. Their argument is the topic, and they read the transition table
-- changed_rows, which needs a user_id for the first and a member_id for the second.
CREATE FUNCTION publish_to_users() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM publish_live_event(TG_ARGV[0], ARRAY(SELECT DISTINCT user_id FROM changed_rows));
    RETURN NULL;
END
$$;

CREATE FUNCTION publish_to_members_and_admins() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM publish_live_event(TG_ARGV[0], list_members_and_admins(ARRAY(SELECT DISTINCT member_id FROM changed_rows)));
    RETURN NULL;
END
$$;

CREATE FUNCTION publish_membership_changes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM publish_live_event('members', list_members_and_admins(ARRAY(SELECT id FROM changed_rows)));
    RETURN NULL;
END
$$;

-- Returns the user ids of the members and of their organizations' admins.
CREATE FUNCTION list_members_and_admins(member_ids uuid[]) RETURNS uuid[] LANGUAGE sql STABLE AS $$
    SELECT ARRAY(
        SELECT user_id FROM memberships WHERE id = ANY (member_ids) AND user_id IS NOT NULL
        UNION
        SELECT user_id FROM memberships
        WHERE role = 'admin' AND status = 'active'
          AND organization_id IN (SELECT organization_id FROM memberships WHERE id = ANY (member_ids)))
$$;
CREATE INDEX ON memberships (organization_id) INCLUDE (user_id) WHERE role = 'admin' AND status = 'active';

CREATE TRIGGER publish_deletes AFTER DELETE ON sessions
    REFERENCING OLD TABLE AS changed_rows EXECUTE FUNCTION publish_to_users('sessions');
CREATE TRIGGER publish_inserts AFTER INSERT ON notifications
    REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION publish_to_users('notifications');

CREATE TRIGGER publish_inserts AFTER INSERT ON messages
    REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION publish_to_members_and_admins('messages');
CREATE TRIGGER publish_updates AFTER UPDATE ON messages
    REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION publish_to_members_and_admins('messages');

CREATE TRIGGER publish_updates AFTER UPDATE ON memberships
    REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION publish_membership_changes();
CREATE TRIGGER publish_inserts AFTER INSERT ON member_requests
    REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION publish_to_members_and_admins('members');
CREATE TRIGGER publish_updates AFTER UPDATE ON member_requests
    REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION publish_to_members_and_admins('members');
CREATE TRIGGER publish_inserts AFTER INSERT ON credential_grants
    REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION publish_to_members_and_admins('members');
CREATE TRIGGER publish_inserts AFTER INSERT ON credential_reviews
    REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION publish_to_members_and_admins('members');
CREATE TRIGGER publish_updates AFTER UPDATE ON credential_reviews
    REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION publish_to_members_and_admins('members');
CREATE TRIGGER publish_deletes AFTER DELETE ON credential_reviews
    REFERENCING OLD TABLE AS changed_rows EXECUTE FUNCTION publish_to_members_and_admins('members');

-- An attachment or a signed form becomes viewable after it is listed, when its renditions are ready.
CREATE FUNCTION publish_processed_document() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM publish_live_event('messages', list_members_and_admins(ARRAY(SELECT member_id FROM messages WHERE document_id = NEW.id)));
    PERFORM publish_live_event('members', list_members_and_admins(ARRAY(SELECT member_id FROM form_submissions WHERE document_id = NEW.id)));
    RETURN NULL;
END
$$;
CREATE TRIGGER publish_processed_document AFTER UPDATE OF processing_state ON documents
    FOR EACH ROW EXECUTE FUNCTION publish_processed_document();
