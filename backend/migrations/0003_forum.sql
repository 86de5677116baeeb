CREATE TABLE forum (
    only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
    rules text CHECK (char_length(rules) <= 5000),
    contact text CHECK (char_length(contact) <= 200),
    registration_open boolean NOT NULL DEFAULT true,
    -- Set only while the forum has no editor.
    setup_code text
);

INSERT INTO forum DEFAULT VALUES;

ALTER TABLE forum ENABLE ROW LEVEL SECURITY;

GRANT SELECT (rules, contact, registration_open), UPDATE (rules, contact, registration_open)
ON forum TO forum_member;

CREATE POLICY read_all ON forum FOR SELECT USING (true);
CREATE POLICY edit_as_editor ON forum FOR UPDATE USING ((SELECT is_editor()));

-- The only way for an editor to change another member's row. NULL leaves a value as it is.
CREATE FUNCTION change_membership(member_id uuid, new_role text, new_suspended boolean)
RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    -- One at a time, or two editors could demote each other and leave none.
    PERFORM FROM forum FOR UPDATE;
    IF NOT is_editor() THEN
        RAISE insufficient_privilege;
    END IF;

    UPDATE members
    SET role = coalesce(new_role, role), suspended = coalesce(new_suspended, suspended)
    WHERE id = member_id;

    IF NOT EXISTS (SELECT FROM members WHERE role = 'editor' AND NOT suspended) THEN
        RAISE 'The forum must keep an editor' USING ERRCODE = 'YFED1';
    END IF;
END $$;
