-- Edits, pins, closing a poll, albums and mentions.
ALTER TABLE messages
    ADD edited_at timestamptz(3),
    ADD pinned_at timestamptz(3),
    ADD album_id uuid,
    ADD mention_ids uuid[] NOT NULL DEFAULT '{}';
CREATE INDEX messages_pinned ON messages (seq) WHERE pinned_at IS NOT NULL;
CREATE INDEX messages_by_album ON messages (album_id) WHERE album_id IS NOT NULL;
GRANT INSERT (album_id, mention_ids) ON messages TO forum_member;

-- Whom each message mentions or replies to, other than its own sender.
CREATE TABLE message_addressees (
    member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
    seq bigint NOT NULL,
    PRIMARY KEY (member_id, seq)
);
CREATE INDEX message_addressees_by_seq ON message_addressees (seq);

INSERT INTO message_addressees
SELECT original.sender_id, reply.seq
FROM messages AS reply JOIN messages AS original ON original.id = reply.reply_to_id
WHERE original.sender_id IS NOT NULL AND original.sender_id IS DISTINCT FROM reply.sender_id;

ALTER TABLE message_addressees ENABLE ROW LEVEL SECURITY;
GRANT SELECT ON message_addressees TO forum_member;
CREATE POLICY own_rows ON message_addressees USING (member_id = (SELECT current_member_id()));

-- A device may have queued a mention of somebody who has since left.
CREATE FUNCTION keep_members(ids uuid[]) RETURNS uuid[] LANGUAGE sql STABLE
RETURN ARRAY(
    SELECT id FROM unnest(ids) WITH ORDINALITY AS listed (id, place) JOIN members USING (id)
    ORDER BY place
);

CREATE FUNCTION address_message(message messages) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO message_addressees
    SELECT DISTINCT addressee, message.seq
    FROM unnest(
        message.mention_ids || (SELECT sender_id FROM messages WHERE id = message.reply_to_id)
    ) AS addressee
    WHERE addressee <> message.sender_id;
END $$;
REVOKE EXECUTE ON FUNCTION keep_members, address_message FROM PUBLIC;

CREATE OR REPLACE FUNCTION append_message() RETURNS trigger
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
    IF NEW.album_id IS NOT NULL THEN
        PERFORM FROM (SELECT sender_id FROM messages WHERE album_id = NEW.album_id LIMIT 1) AS album
        WHERE sender_id IS DISTINCT FROM NEW.sender_id;
        IF FOUND THEN
            PERFORM refuse_room_change('not_own_album');
        END IF;
    END IF;
    IF NEW.reply_to_id IS NOT NULL OR NEW.mention_ids <> '{}' THEN
        NEW.mention_ids := keep_members(NEW.mention_ids);
        PERFORM address_message(NEW);
    END IF;
    IF NEW.media_url IS NOT NULL THEN
        NEW.media := describe_media(NEW.media_url);
    END IF;
    IF NEW.poll IS NOT NULL THEN
        NEW.poll := open_poll(NEW.id, NEW.poll);
    END IF;
    RETURN NEW;
END $$;

CREATE OR REPLACE FUNCTION erase_message() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    DELETE FROM poll_votes WHERE message_id = OLD.id;
    DELETE FROM message_reactions WHERE message_id = OLD.id;
    DELETE FROM search_entries WHERE seq = OLD.seq;
    DELETE FROM message_addressees WHERE seq = OLD.seq;
    NEW.text := NULL;
    NEW.media_url := NULL;
    NEW.media := NULL;
    NEW.poll := NULL;
    NEW.search_text := NULL;
    NEW.reply_to_id := NULL;
    NEW.reactions := '[]';
    NEW.mention_ids := '{}';
    NEW.edited_at := NULL;
    NEW.pinned_at := NULL;
    NEW.deleted_at := clock_timestamp();
    NEW.rev := (log_room_change('message.deleted', OLD.id)).rev;
    RETURN NEW;
END $$;

CREATE OR REPLACE VIEW message_details WITH (security_invoker) AS
SELECT
    message.id, message.seq, message.rev, message.type, message.sender_id, message.client_id,
    message.deleted_at,
    json_build_object(
        'id', message.id,
        'clientId', message.client_id,
        'seq', message.seq,
        'rev', message.rev,
        'type', message.type,
        'sender', (SELECT to_json(people) FROM people WHERE people.id = message.sender_id),
        'text', message.text,
        'media', message.media,
        'poll', message.poll,
        'reactions', message.reactions,
        'albumId', message.album_id,
        'mentionIds', message.mention_ids,
        'createdAt', message.created_at,
        'editedAt', message.edited_at,
        'pinnedAt', message.pinned_at,
        'deletedAt', message.deleted_at,
        'original', CASE WHEN message.reply_to_id IS NOT NULL THEN (
            SELECT json_build_object(
                'id', original.id,
                'seq', original.seq,
                'type', original.type,
                'sender', (SELECT to_json(people) FROM people WHERE people.id = original.sender_id),
                'text', original.text,
                'media', original.media,
                'poll', original.poll,
                'deletedAt', original.deleted_at
            )
            FROM messages AS original WHERE original.id = message.reply_to_id
        ) END
    ) AS body,
    json_build_object(
        'saved', (
            SELECT true FROM saved_messages
            WHERE message_id = message.id AND member_id = current_member_id()
        ),
        'emoji', CASE WHEN message.reactions <> '[]' THEN (
            SELECT emoji FROM message_reactions
            WHERE message_id = message.id AND member_id = current_member_id()
        ) END,
        'optionIds', CASE WHEN message.poll IS NOT NULL THEN (
            SELECT option_ids FROM poll_votes
            WHERE message_id = message.id AND member_id = current_member_id()
        ) END
    ) AS own
FROM messages AS message;

-- Those who have written in the room, for suggesting whom to mention.
CREATE VIEW room_writers AS
SELECT people.*, members.folded_name, latest.seq AS last_seq
FROM people
JOIN members USING (id)
JOIN LATERAL (
    SELECT seq FROM messages WHERE sender_id = people.id ORDER BY seq DESC LIMIT 1
) AS latest ON true
WHERE (SELECT current_member_id()) IS NOT NULL;
GRANT SELECT ON room_writers TO forum_member;

CREATE OR REPLACE FUNCTION apply_send(change jsonb) RETURNS json LANGUAGE plpgsql AS $$
DECLARE
    client uuid := change ->> 'clientId';
    mentioned uuid[] := '{}';
    created uuid;
BEGIN
    PERFORM FROM messages WHERE sender_id = current_member_id() AND client_id = client;
    IF FOUND THEN
        RETURN (
            SELECT json_build_object('body', body, 'own', own) FROM message_details
            WHERE sender_id = current_member_id() AND client_id = client
        );
    END IF;
    IF change -> 'mentionIds' <> '[]' THEN
        mentioned := ARRAY(SELECT jsonb_array_elements_text(change -> 'mentionIds'));
    END IF;

    INSERT INTO messages (
        client_id, type, text, media_url, poll, reply_to_id, search_text, album_id, mention_ids
    )
    VALUES (
        client, change ->> 'type', change ->> 'text', change ->> 'mediaUrl', change -> 'poll',
        (change ->> 'replyToId')::uuid, change ->> 'searchText', (change ->> 'albumId')::uuid,
        mentioned
    )
    RETURNING id INTO created;
    RETURN json_build_object('createdId', created);
END $$;

-- Members have no grant on the columns that the next three change. With one, the update policy that
-- lets editors remove any message would let them rewrite it too. So each runs as its owner, and has
-- its own access check. A change that changes nothing spends no rev, so it can be repeated.

CREATE FUNCTION apply_edit(target uuid, change jsonb) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    message messages;
    new_text text := change ->> 'text';
    mentioned uuid[];
BEGIN
    PERFORM FROM room_state FOR UPDATE;
    message := find_standing_message(target);
    mentioned := keep_members(CASE jsonb_typeof(change -> 'mentionIds')
        WHEN 'array' THEN ARRAY(SELECT jsonb_array_elements_text(change -> 'mentionIds'))::uuid[]
        ELSE message.mention_ids
    END);

    IF (message.sender_id = current_member_id()) IS NOT TRUE THEN
        PERFORM refuse_room_change('not_own_words');
    ELSIF message.type = 'poll' THEN
        PERFORM refuse_room_change('not_editable');
    ELSIF message.type = 'text' AND new_text IS NULL THEN
        PERFORM refuse_room_change('text_required');
    ELSIF message.text IS NOT DISTINCT FROM new_text AND mentioned = keep_members(message.mention_ids) THEN
        RETURN;
    -- EDIT_HOURS in common/limits.js
    ELSIF message.created_at < clock_timestamp() - interval '48 hours' THEN
        PERFORM refuse_room_change('edit_expired');
    END IF;

    UPDATE messages SET
        text = new_text, search_text = change ->> 'searchText', mention_ids = mentioned,
        edited_at = clock_timestamp(), rev = (SELECT rev FROM log_room_change('message.updated', target))
    WHERE id = target
    RETURNING * INTO message;

    DELETE FROM message_addressees WHERE seq = message.seq;
    PERFORM address_message(message);
    DELETE FROM search_entries WHERE seq = message.seq;
    INSERT INTO search_entries
    SELECT message.seq, message.type, search_group(message.sender_id), message.search_text
    FROM room_state WHERE indexed_seq >= message.seq AND message.search_text IS NOT NULL;
END $$;

CREATE FUNCTION apply_pin(target uuid, pinned boolean) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    IF NOT is_editor() THEN
        PERFORM refuse_room_change('not_an_editor');
    END IF;
    PERFORM FROM room_state FOR UPDATE;
    PERFORM FROM messages WHERE id = target AND (pinned_at IS NOT NULL) = pinned;
    IF FOUND THEN
        RETURN;
    END IF;

    PERFORM find_standing_message(target);
    -- MOST_PINS in common/limits.js
    IF pinned AND (SELECT count(*) FROM messages WHERE pinned_at IS NOT NULL) >= 5 THEN
        PERFORM refuse_room_change('too_many_pins');
    END IF;
    UPDATE messages SET
        pinned_at = CASE WHEN pinned THEN clock_timestamp() END,
        rev = (SELECT rev FROM log_room_change('message.updated', target))
    WHERE id = target;
END $$;

CREATE FUNCTION apply_poll_closing(target uuid) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    message messages;
BEGIN
    PERFORM FROM room_state FOR UPDATE;
    message := find_standing_message(target);
    IF (message.sender_id = current_member_id() OR is_editor()) IS NOT TRUE THEN
        PERFORM refuse_room_change('not_own_poll');
    ELSIF message.poll IS NULL THEN
        PERFORM refuse_room_change('not_a_poll');
    ELSIF (message.poll ->> 'closesAt')::timestamptz <= clock_timestamp() THEN
        RETURN;
    END IF;

    UPDATE messages SET
        poll = poll || jsonb_build_object(
            'closesAt', to_char(clock_timestamp() AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
        ),
        rev = (SELECT rev FROM log_room_change('poll.updated', target))
    WHERE id = target;
END $$;

-- Any change to a message that exists. Gives the whole message as it then stands.
CREATE OR REPLACE FUNCTION apply_revision(target uuid, change jsonb) RETURNS json
LANGUAGE plpgsql AS $$
DECLARE
    save_changed boolean;
BEGIN
    CASE change ->> 'action'
        WHEN 'remove' THEN PERFORM apply_removal(target);
        WHEN 'edit' THEN PERFORM apply_edit(target, change);
        WHEN 'pin' THEN PERFORM apply_pin(target, (change -> 'pinned')::boolean);
        WHEN 'closePoll' THEN PERFORM apply_poll_closing(target);
        WHEN 'vote' THEN PERFORM apply_vote(target, change -> 'optionIds');
        WHEN 'react' THEN PERFORM apply_reaction(target, change ->> 'emoji');
        WHEN 'save' THEN save_changed := apply_save(target, (change -> 'saved')::boolean);
    END CASE;
    RETURN coalesce((
        SELECT json_build_object('body', body, 'own', own, 'saveChanged', save_changed)
        FROM message_details WHERE id = target
    ), '{}');
END $$;

-- A report of words that were edited since the last one is no repeat.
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
        AND reason = NEW.reason AND note IS NOT DISTINCT FROM NEW.note
        AND (message.text IS NULL OR message.text = content ->> 'text');
    IF FOUND THEN
        RETURN NULL;
    END IF;

    NEW.media_url := message.media_url;
    NEW.content := jsonb_build_object(
        'text', message.text, 'media', message.media, 'poll', message.poll
    );
    RETURN NEW;
END $$;
