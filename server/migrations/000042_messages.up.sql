-- A conversation is the messages of one member_id. The copies of an announcement share one id.
CREATE TABLE messages (
    member_id       uuid NOT NULL REFERENCES memberships ON DELETE CASCADE,
    id              uuid NOT NULL,
    sequence_number bigint GENERATED ALWAYS AS IDENTITY NOT NULL,
    organization_id uuid NOT NULL,
    -- The conversation is purged with the member's account, which the membership outlives.
    member_user_id  uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    sender_id       uuid REFERENCES users ON DELETE SET NULL,
    is_from_member  boolean NOT NULL,
    is_announcement boolean NOT NULL,
    body            text NOT NULL,
    document_id     uuid REFERENCES documents ON DELETE SET NULL DEFERRABLE INITIALLY DEFERRED,
    -- Stays true after the sender deletes the document.
    has_attachment  boolean NOT NULL,
    sent_at         timestamptz NOT NULL,
    read_at         timestamptz,
    PRIMARY KEY (member_id, id),
    CHECK (body <> '' OR has_attachment)
);
CREATE INDEX ON messages (member_id, sequence_number);
CREATE INDEX ON messages (member_id, is_from_member) WHERE read_at IS NULL;
CREATE INDEX ON messages (organization_id) WHERE read_at IS NULL AND is_from_member;
CREATE INDEX ON messages (member_user_id);
CREATE INDEX ON messages (sender_id);
CREATE INDEX ON messages (document_id, member_id) WHERE document_id IS NOT NULL;
