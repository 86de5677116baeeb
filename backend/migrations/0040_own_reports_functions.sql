-- Resolving erases the evidence, so the accused does it only where there is nobody else who can.
CREATE FUNCTION needs_other_editor(reported_id uuid) RETURNS boolean
LANGUAGE sql STABLE
RETURN EXISTS (SELECT FROM messages WHERE id = reported_id AND sender_id = current_member_id())
    AND EXISTS (
        SELECT FROM members WHERE role = 'editor' AND NOT suspended AND id <> current_member_id()
    );

ALTER POLICY editors_resolve ON reports
    USING ((SELECT is_editor()) AND NOT needs_other_editor(message_id));
