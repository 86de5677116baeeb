-- Taking a choice back empties its row. Rows are deleted only with their message or their member,
-- and a former member's choice stays in the totals.
CREATE TABLE poll_votes (
    message_id uuid NOT NULL REFERENCES messages,
    member_id uuid NOT NULL DEFAULT current_member_id() REFERENCES members ON DELETE CASCADE,
    option_ids text[] NOT NULL,
    voted_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
    PRIMARY KEY (message_id, member_id)
);
CREATE INDEX poll_votes_by_member ON poll_votes (member_id);

CREATE TABLE message_reactions (
    message_id uuid NOT NULL REFERENCES messages,
    member_id uuid NOT NULL DEFAULT current_member_id() REFERENCES members ON DELETE CASCADE,
    emoji text CHECK (char_length(emoji) <= 8),
    PRIMARY KEY (message_id, member_id)
);
CREATE INDEX message_reactions_by_member ON message_reactions (member_id);

ALTER TABLE poll_votes ENABLE ROW LEVEL SECURITY;
ALTER TABLE message_reactions ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT (message_id, option_ids), UPDATE (option_ids, voted_at)
ON poll_votes TO forum_member;
GRANT SELECT, INSERT (message_id, emoji), UPDATE (emoji) ON message_reactions TO forum_member;
CREATE POLICY own_rows ON poll_votes USING (member_id = (SELECT current_member_id()));
CREATE POLICY own_rows ON message_reactions USING (member_id = (SELECT current_member_id()));

CREATE FUNCTION find_standing_message(message_id uuid) RETURNS messages LANGUAGE plpgsql AS $$
DECLARE
    message messages;
BEGIN
    SELECT * INTO message FROM messages WHERE id = message_id FOR NO KEY UPDATE;
    IF NOT FOUND THEN
        PERFORM refuse_room_change('unknown_message');
    ELSIF message.deleted_at IS NOT NULL THEN
        PERFORM refuse_room_change('message_removed');
    END IF;
    RETURN message;
END $$;

CREATE FUNCTION count_vote() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    tally jsonb := (find_standing_message(NEW.message_id)).poll;
    before text[] := coalesce(OLD.option_ids, '{}');
    chosen int := cardinality(NEW.option_ids);
BEGIN
    IF tally IS NULL THEN
        PERFORM refuse_room_change('not_a_poll');
    ELSIF before @> NEW.option_ids AND before <@ NEW.option_ids THEN
        RETURN NULL;
    ELSIF (tally ->> 'closesAt')::timestamptz <= clock_timestamp() THEN
        PERFORM refuse_room_change('poll_closed');
    ELSIF chosen > 1 AND NOT (tally -> 'multiple')::boolean THEN
        PERFORM refuse_room_change('single_choice');
    ELSIF chosen <> (
        SELECT count(*) FROM jsonb_array_elements(tally -> 'options') AS option
        WHERE option ->> 'id' = ANY (NEW.option_ids)
    ) THEN
        PERFORM refuse_room_change('unknown_option');
    END IF;

    UPDATE messages SET
        rev = (SELECT rev FROM log_room_change('poll.updated', NEW.message_id)),
        poll = tally || jsonb_build_object(
            'voterCount',
            (tally -> 'voterCount')::int + (chosen > 0)::int - (cardinality(before) > 0)::int,
            'options',
            (
                SELECT jsonb_agg(option || jsonb_build_object(
                    'votes',
                    (option -> 'votes')::int
                        + (option ->> 'id' = ANY (NEW.option_ids))::int
                        - (option ->> 'id' = ANY (before))::int
                ) ORDER BY place)
                FROM jsonb_array_elements(tally -> 'options') WITH ORDINALITY AS listed (option, place)
            )
        )
    WHERE id = NEW.message_id;
    RETURN NULL;
END $$;

CREATE FUNCTION count_reaction() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    tally jsonb := (find_standing_message(NEW.message_id)).reactions;
BEGIN
    IF NEW.emoji IS NOT DISTINCT FROM OLD.emoji THEN
        RETURN NULL;
    END IF;

    -- Each emoji keeps its place, so that it does not move under a finger.
    UPDATE messages SET
        rev = (SELECT rev FROM log_room_change('message.updated', NEW.message_id)),
        reactions = (
            SELECT coalesce(
                jsonb_agg(jsonb_build_object('emoji', emoji, 'count', total) ORDER BY place), '[]'
            )
            FROM (
                SELECT emoji, sum(amount) AS total, min(place) AS place
                FROM (
                    SELECT reaction ->> 'emoji', (reaction -> 'count')::int, place
                    FROM jsonb_array_elements(tally) WITH ORDINALITY AS listed (reaction, place)
                    UNION ALL VALUES (NEW.emoji, 1, NULL::bigint), (OLD.emoji, -1, NULL)
                ) AS parts (emoji, amount, place)
                WHERE emoji IS NOT NULL
                GROUP BY emoji
            ) AS totals
            WHERE total > 0
        )
    WHERE id = NEW.message_id;
    RETURN NULL;
END $$;

CREATE TRIGGER count_vote AFTER INSERT OR UPDATE ON poll_votes
    FOR EACH ROW EXECUTE FUNCTION count_vote();
CREATE TRIGGER count_reaction AFTER INSERT OR UPDATE ON message_reactions
    FOR EACH ROW EXECUTE FUNCTION count_reaction();

REVOKE EXECUTE ON FUNCTION count_vote, count_reaction FROM PUBLIC;
