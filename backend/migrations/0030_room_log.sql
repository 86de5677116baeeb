-- The room is an ordered log. Both counters live in one row, whose lock puts them in commit order;
-- an SQL sequence would leave gaps and be out of order.
CREATE TABLE room_state (
    only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
    seq bigint NOT NULL DEFAULT 0,
    rev bigint NOT NULL DEFAULT 0,
    epoch uuid NOT NULL DEFAULT gen_random_uuid()
);
INSERT INTO room_state DEFAULT VALUES;

-- What each rev was about. It holds no content and no actor, so nothing in it needs erasing.
CREATE TABLE room_log (
    rev bigint PRIMARY KEY,
    event text NOT NULL,
    subject_id uuid NOT NULL
);
CREATE INDEX room_log_people ON room_log (rev) WHERE event = 'person.updated';

ALTER TABLE room_state ENABLE ROW LEVEL SECURITY;
ALTER TABLE room_log ENABLE ROW LEVEL SECURITY;
GRANT SELECT ON room_state, room_log TO forum_member;
CREATE POLICY members_read ON room_state FOR SELECT USING ((SELECT current_member_id()) IS NOT NULL);
CREATE POLICY members_read ON room_log FOR SELECT USING ((SELECT current_member_id()) IS NOT NULL);

CREATE FUNCTION log_room_change(event_name text, subject uuid) RETURNS room_state
LANGUAGE plpgsql AS $$
DECLARE
    room room_state;
BEGIN
    UPDATE room_state SET rev = rev + 1, seq = seq + (event_name = 'message.created')::int
    RETURNING * INTO room;
    INSERT INTO room_log VALUES (room.rev, event_name, subject);
    RETURN room;
END $$;
REVOKE EXECUTE ON FUNCTION log_room_change FROM PUBLIC;

-- Whoever may spend a rev locks the room before any other row, or they would deadlock with the writer.
CREATE FUNCTION lock_room() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    PERFORM FROM room_state FOR UPDATE;
    RETURN NULL;
END $$;

-- The names are those of services/room/refusals.js.
CREATE FUNCTION refuse_room_change(refusal text) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION USING ERRCODE = 'YF030', MESSAGE = refusal;
END $$;

CREATE FUNCTION log_person_change() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    PERFORM log_room_change('person.updated', OLD.id);
    RETURN NULL;
END $$;

CREATE TRIGGER lock_room BEFORE DELETE OR UPDATE OF display_name, avatar_url ON members
    FOR EACH STATEMENT EXECUTE FUNCTION lock_room();
CREATE TRIGGER log_person_update AFTER UPDATE OF display_name, avatar_url ON members FOR EACH ROW
    WHEN ((OLD.display_name, OLD.avatar_url) IS DISTINCT FROM (NEW.display_name, NEW.avatar_url))
    EXECUTE FUNCTION log_person_change();
CREATE TRIGGER log_person_deletion AFTER DELETE ON members FOR EACH ROW
    EXECUTE FUNCTION log_person_change();

-- Or a member could hang them on a temporary table. The same goes for the triggers that follow.
REVOKE EXECUTE ON FUNCTION lock_room, log_person_change FROM PUBLIC;
