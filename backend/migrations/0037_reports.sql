-- A report keeps a copy of what was said until an editor resolves it, which deletes the row.
CREATE TABLE reports (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    message_id uuid NOT NULL REFERENCES messages,
    reporter_id uuid DEFAULT current_member_id() REFERENCES members ON DELETE SET NULL,
    reason text NOT NULL
        CHECK (reason IN ('harassment', 'inappropriate', 'spam', 'personal_data', 'other')),
    note text CHECK (char_length(note) <= 300),
    content jsonb NOT NULL,
    media_url text REFERENCES media (url),
    created_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
    UNIQUE (message_id, reporter_id)
);
CREATE INDEX reports_newest ON reports (created_at, id);
CREATE INDEX reports_by_reporter ON reports (reporter_id);
CREATE INDEX reports_by_media ON reports (media_url) WHERE media_url IS NOT NULL;

-- Nobody may read reporter_id or the note from the table, editors included: see open_reports.
ALTER TABLE reports ENABLE ROW LEVEL SECURITY;
GRANT SELECT (id, message_id), INSERT (message_id, reason, note), DELETE ON reports TO forum_member;
CREATE POLICY members_report ON reports FOR INSERT WITH CHECK (reporter_id = current_member_id());
CREATE POLICY editors_read ON reports FOR SELECT USING ((SELECT is_editor()));
CREATE POLICY editors_resolve ON reports FOR DELETE USING ((SELECT is_editor()));

CREATE FUNCTION copy_reported_message() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    message messages;
BEGIN
    -- The lock makes a double tap take turns, and keeps the file until this report holds it too.
    PERFORM FROM messages WHERE id = NEW.message_id FOR NO KEY UPDATE;
    PERFORM FROM reports WHERE message_id = NEW.message_id AND reporter_id = NEW.reporter_id;
    IF FOUND THEN
        RETURN NULL;
    END IF;

    message := find_standing_message(NEW.message_id);
    NEW.media_url := message.media_url;
    NEW.content := jsonb_build_object(
        'text', message.text, 'media', message.media, 'poll', message.poll
    );
    RETURN NEW;
END $$;

CREATE TRIGGER copy_reported_message BEFORE INSERT ON reports
    FOR EACH ROW EXECUTE FUNCTION copy_reported_message();
CREATE TRIGGER hold_media BEFORE INSERT OR DELETE OR UPDATE OF media_url ON reports
    FOR EACH ROW EXECUTE FUNCTION hold_media('media_url', 'editors');
REVOKE EXECUTE ON FUNCTION copy_reported_message FROM PUBLIC;

-- An editor whose own message is reported sees neither who did it nor their note.
CREATE VIEW open_reports WITH (security_barrier) AS
SELECT
    report.id, report.message_id, report.reason, report.content, report.created_at,
    CASE WHEN message.sender_id IS DISTINCT FROM current_member_id() THEN report.note END AS note,
    CASE WHEN message.sender_id IS DISTINCT FROM current_member_id() THEN (
        SELECT to_json(people) FROM people WHERE people.id = report.reporter_id
    ) END AS reporter
FROM reports AS report
JOIN messages AS message ON message.id = report.message_id
WHERE (SELECT is_editor());

GRANT SELECT ON open_reports TO forum_member;
