-- Names from before common/fields.js dropped direction overrides, in a restored backup too.
CREATE FUNCTION without_overrides(name text) RETURNS text LANGUAGE sql IMMUTABLE
RETURN translate(name, U&'\202A\202B\202C\202D\202E\2066\2067\2068\2069', '');

CREATE OR REPLACE VIEW people AS
SELECT id, without_overrides(display_name) AS display_name, avatar_url, role = 'editor' AS is_editor
FROM members;

DROP TRIGGER lock_room ON members;
DROP TRIGGER log_person_update ON members;
CREATE TRIGGER lock_room BEFORE DELETE OR UPDATE OF display_name, avatar_url, role ON members
    FOR EACH STATEMENT EXECUTE FUNCTION lock_room();
CREATE TRIGGER log_person_update AFTER UPDATE OF display_name, avatar_url, role ON members
    FOR EACH ROW WHEN (
        (OLD.display_name, OLD.avatar_url, OLD.role)
        IS DISTINCT FROM (NEW.display_name, NEW.avatar_url, NEW.role)
    )
    EXECUTE FUNCTION log_person_change();

-- Devices hold these people as they were.
SELECT log_room_change('person.updated', id) FROM members
WHERE role = 'editor' OR display_name <> without_overrides(display_name);

-- The messages of those whom a member had blocked when they deleted their account. One sorted list,
-- so that it does not tell those senders apart.
CREATE TABLE former_blocks (
    member_id uuid PRIMARY KEY REFERENCES members ON DELETE CASCADE,
    seqs bigint[] NOT NULL
);

ALTER TABLE former_blocks ENABLE ROW LEVEL SECURITY;
GRANT SELECT ON former_blocks TO forum_member;
CREATE POLICY own_rows ON former_blocks USING (member_id = (SELECT current_member_id()));

CREATE FUNCTION keep_messages_blocked() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    INSERT INTO former_blocks
    SELECT member_id, ARRAY(SELECT seq FROM messages WHERE sender_id = OLD.id ORDER BY seq)
    FROM blocks WHERE blocked_id = OLD.id
    ON CONFLICT (member_id) DO UPDATE
    SET seqs = ARRAY(SELECT unnest(former_blocks.seqs || excluded.seqs) ORDER BY 1);
    RETURN OLD;
END $$;

CREATE TRIGGER keep_messages_blocked BEFORE DELETE ON members FOR EACH ROW
    EXECUTE FUNCTION keep_messages_blocked();
REVOKE EXECUTE ON FUNCTION keep_messages_blocked FROM PUBLIC;
