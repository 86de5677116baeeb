CREATE TABLE messages (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    seq bigint NOT NULL UNIQUE,
    rev bigint NOT NULL UNIQUE,
    sender_id uuid DEFAULT current_member_id() REFERENCES members ON DELETE SET NULL,
    client_id uuid NOT NULL,
    type text NOT NULL CHECK (type IN ('text', 'image', 'video', 'voice', 'file', 'poll')),
    text text CHECK (char_length(text) BETWEEN 1 AND 4000),
    media_url text REFERENCES media (url),
    -- Media never changes, so its description is kept here and a page needs no further look-up.
    media jsonb,
    -- The poll and the reactions hold totals only. Who chose what is in private rows.
    poll jsonb,
    reactions jsonb NOT NULL DEFAULT '[]',
    reply_to_id uuid,
    search_text text,
    created_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
    deleted_at timestamptz,
    UNIQUE (sender_id, client_id),
    CONSTRAINT content_fits_type CHECK (
        CASE
            WHEN deleted_at IS NOT NULL THEN num_nonnulls(text, media_url, media, poll, search_text) = 0
            WHEN type = 'text' THEN text IS NOT NULL AND num_nonnulls(media_url, poll) = 0
            WHEN type = 'poll' THEN poll IS NOT NULL AND num_nonnulls(media_url, text) = 0
            ELSE media_url IS NOT NULL AND poll IS NULL
        END
    )
);
CREATE INDEX messages_by_sender ON messages (sender_id, seq);
CREATE INDEX messages_by_type ON messages (type, seq) WHERE deleted_at IS NULL;
CREATE INDEX messages_by_sender_and_type ON messages (sender_id, type, seq) WHERE deleted_at IS NULL;
CREATE INDEX messages_by_media ON messages (media_url) WHERE media_url IS NOT NULL;

-- A member supplies the content, or asks for removal. The triggers below set everything else.
ALTER TABLE messages ENABLE ROW LEVEL SECURITY;
GRANT SELECT,
    INSERT (client_id, type, text, media_url, poll, reply_to_id, search_text),
    UPDATE (deleted_at)
ON messages TO forum_member;
CREATE POLICY members_read ON messages FOR SELECT USING ((SELECT current_member_id()) IS NOT NULL);
CREATE POLICY members_send ON messages FOR INSERT WITH CHECK (sender_id = current_member_id());
CREATE POLICY senders_and_editors_remove ON messages FOR UPDATE
    USING (deleted_at IS NULL AND (sender_id = current_member_id() OR is_editor()))
    WITH CHECK (true);

CREATE FUNCTION open_poll(message_id uuid, draft jsonb) RETURNS jsonb LANGUAGE sql
RETURN jsonb_build_object(
    'messageId', message_id,
    'question', draft -> 'question',
    'multiple', draft -> 'multiple',
    'closesAt', draft -> 'closesAt',
    'voterCount', 0,
    'options', (
        SELECT jsonb_agg(
            jsonb_build_object('id', gen_random_uuid(), 'label', label, 'votes', 0) ORDER BY place
        )
        FROM jsonb_array_elements_text(draft -> 'options') WITH ORDINALITY AS option (label, place)
    )
);

CREATE FUNCTION append_message() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    room room_state := log_room_change('message.created', NEW.id);
BEGIN
    NEW.seq := room.seq;
    NEW.rev := room.rev;
    IF NEW.reply_to_id IS NOT NULL THEN
        PERFORM FROM messages WHERE id = NEW.reply_to_id;
        IF NOT FOUND THEN
            PERFORM refuse_room_change('unknown_original');
        END IF;
    END IF;
    IF NEW.media_url IS NOT NULL THEN
        NEW.media := describe_media(NEW.media_url);
    END IF;
    IF NEW.poll IS NOT NULL THEN
        NEW.poll := open_poll(NEW.id, NEW.poll);
    END IF;
    RETURN NEW;
END $$;

CREATE FUNCTION erase_message() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    DELETE FROM poll_votes WHERE message_id = OLD.id;
    DELETE FROM message_reactions WHERE message_id = OLD.id;
    DELETE FROM search_entries WHERE seq = OLD.seq;
    NEW.text := NULL;
    NEW.media_url := NULL;
    NEW.media := NULL;
    NEW.poll := NULL;
    NEW.search_text := NULL;
    NEW.reply_to_id := NULL;
    NEW.reactions := '[]';
    NEW.deleted_at := clock_timestamp();
    NEW.rev := (log_room_change('message.deleted', OLD.id)).rev;
    RETURN NEW;
END $$;

CREATE TRIGGER lock_room BEFORE UPDATE OF deleted_at ON messages
    FOR EACH STATEMENT EXECUTE FUNCTION lock_room();
CREATE TRIGGER append_message BEFORE INSERT ON messages
    FOR EACH ROW EXECUTE FUNCTION append_message();
CREATE TRIGGER erase_message BEFORE UPDATE OF deleted_at ON messages
    FOR EACH ROW EXECUTE FUNCTION erase_message();

CREATE TRIGGER hold_media BEFORE INSERT ON messages
    FOR EACH ROW WHEN (NEW.media_url IS NOT NULL)
    EXECUTE FUNCTION hold_media('media_url', 'members', 'type');
-- Triggers run in the order of their names, so this one sees what erase_message cleared.
CREATE TRIGGER release_media BEFORE DELETE OR UPDATE OF deleted_at ON messages
    FOR EACH ROW EXECUTE FUNCTION hold_media('media_url', 'members', 'type');

REVOKE EXECUTE ON FUNCTION append_message, erase_message FROM PUBLIC;
