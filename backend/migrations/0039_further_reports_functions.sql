-- A member may report a message again with another reason or note. Only an exact repeat is skipped.
-- A report that arrives after its message was removed is filed all the same, with an empty copy.
ALTER TABLE reports DROP CONSTRAINT reports_message_id_reporter_id_key;
CREATE INDEX reports_by_message ON reports (message_id, reporter_id);

CREATE OR REPLACE FUNCTION copy_reported_message() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    message messages;
BEGIN
    -- The lock makes a double tap take turns, and keeps the file until this report holds it too.
    SELECT * INTO message FROM messages WHERE id = NEW.message_id FOR NO KEY UPDATE;
    IF NOT FOUND THEN
        PERFORM refuse_room_change('unknown_message');
    END IF;
    PERFORM FROM reports
    WHERE message_id = NEW.message_id AND reporter_id = NEW.reporter_id
        AND reason = NEW.reason AND note IS NOT DISTINCT FROM NEW.note;
    IF FOUND THEN
        RETURN NULL;
    END IF;

    NEW.media_url := message.media_url;
    NEW.content := jsonb_build_object(
        'text', message.text, 'media', message.media, 'poll', message.poll
    );
    RETURN NEW;
END $$;
