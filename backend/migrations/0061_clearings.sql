-- Removals of all of a member's messages that have begun and not ended, so that they outlive a restart.
-- It has no grants: the removing itself is done with the rights of whoever asked.
CREATE TABLE clearings (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    sender_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
    editor_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
    -- What the member writes after the editor asked stays.
    before_seq bigint NOT NULL
);
