-- A member has at most three open reports of one message. Any more that exist already stay.
CREATE OR REPLACE FUNCTION copy_reported_message() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    message messages;
    earlier record;
BEGIN
    -- The lock makes reports take turns, and keeps the file until this report holds it too.
    SELECT * INTO message FROM messages WHERE id = NEW.message_id FOR NO KEY UPDATE;
    IF NOT FOUND THEN
        PERFORM refuse_room_change('unknown_message');
    END IF;

    -- A report of words that were edited since the last one is no repeat.
    SELECT count(*), bool_or(
        reason = NEW.reason AND note IS NOT DISTINCT FROM NEW.note
        AND (message.text IS NULL OR message.text = content ->> 'text')
    ) AS has_same
    INTO earlier FROM reports WHERE message_id = NEW.message_id AND reporter_id = NEW.reporter_id;
    IF earlier.has_same THEN
        RETURN NULL;
    -- MOST_OPEN_REPORTS in common/limits.js
    ELSIF earlier.count >= 3 THEN
        PERFORM refuse_room_change('too_many_reports');
    END IF;

    NEW.media_url := message.media_url;
    NEW.content := jsonb_build_object(
        'text', message.text, 'media', message.media, 'poll', message.poll
    );
    RETURN NEW;
END $$;
