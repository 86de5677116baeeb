CREATE TABLE saved_messages (
    member_id uuid NOT NULL DEFAULT current_member_id() REFERENCES members ON DELETE CASCADE,
    message_id uuid NOT NULL REFERENCES messages,
    -- In microseconds, so that saves which one batch carries keep their order.
    saved_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    PRIMARY KEY (member_id, message_id)
);
CREATE INDEX saved_messages_in_order ON saved_messages (member_id, saved_at, message_id);

CREATE TABLE read_marks (
    member_id uuid PRIMARY KEY REFERENCES members ON DELETE CASCADE,
    seq bigint NOT NULL
);
INSERT INTO read_marks SELECT id, 0 FROM members;

CREATE TABLE blocks (
    member_id uuid NOT NULL DEFAULT current_member_id() REFERENCES members ON DELETE CASCADE,
    blocked_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
    blocked_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
    PRIMARY KEY (member_id, blocked_id),
    CHECK (blocked_id <> member_id)
);
CREATE INDEX blocks_by_blocked ON blocks (blocked_id);

ALTER TABLE saved_messages ENABLE ROW LEVEL SECURITY;
ALTER TABLE read_marks ENABLE ROW LEVEL SECURITY;
ALTER TABLE blocks ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT (message_id), DELETE ON saved_messages TO forum_member;
GRANT SELECT, UPDATE (seq) ON read_marks TO forum_member;
GRANT SELECT, INSERT (blocked_id), DELETE ON blocks TO forum_member;
CREATE POLICY own_rows ON saved_messages USING (member_id = (SELECT current_member_id()));
CREATE POLICY own_rows ON read_marks USING (member_id = (SELECT current_member_id()));
CREATE POLICY own_rows ON blocks USING (member_id = (SELECT current_member_id()));

CREATE FUNCTION start_with_nothing_unread() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    INSERT INTO read_marks SELECT NEW.id, seq FROM room_state;
    RETURN NULL;
END $$;

CREATE TRIGGER start_with_nothing_unread AFTER INSERT ON members
    FOR EACH ROW EXECUTE FUNCTION start_with_nothing_unread();
REVOKE EXECUTE ON FUNCTION start_with_nothing_unread FROM PUBLIC;
