-- The last unseen change that a write replaced, so that a replay after a lost reply can return it again.
CREATE TABLE overwritten_records (
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    record_id uuid NOT NULL,
    -- The winning write's updatedAt as sent, and as stored after clamping.
    write_edited_at timestamptz NOT NULL,
    write_updated_at timestamptz NOT NULL,
    content jsonb NOT NULL,
    PRIMARY KEY (owner_id, record_id)
);
