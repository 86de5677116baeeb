-- What was published up to this time counts as read. The default starts a new member with nothing
-- unread, and everyone at the upgrade.
ALTER TABLE read_marks ADD news_up_to timestamptz(3) NOT NULL DEFAULT now();
GRANT UPDATE (news_up_to) ON read_marks TO forum_member;

-- The later items that a member has opened.
CREATE TABLE news_reads (
    member_id uuid NOT NULL DEFAULT current_member_id() REFERENCES members ON DELETE CASCADE,
    news_id uuid NOT NULL REFERENCES news ON DELETE CASCADE,
    PRIMARY KEY (member_id, news_id)
);
CREATE INDEX news_reads_by_news ON news_reads (news_id);

-- As in the chat, taking a reaction back empties its row, and a former member's stays in the totals.
CREATE TABLE news_reactions (
    news_id uuid NOT NULL REFERENCES news ON DELETE CASCADE,
    member_id uuid NOT NULL DEFAULT current_member_id() REFERENCES members ON DELETE CASCADE,
    emoji text CHECK (char_length(emoji) <= 8),
    PRIMARY KEY (news_id, member_id)
);
CREATE INDEX news_reactions_by_member ON news_reactions (member_id);

-- Apart from `news`, so that a reaction is no edit and outdates no device's list.
CREATE TABLE news_reaction_totals (
    news_id uuid PRIMARY KEY REFERENCES news ON DELETE CASCADE,
    reactions jsonb NOT NULL,
    -- Grows with each change, so that a device keeps the newest totals in whatever order they come.
    reacted_at timestamptz(3) NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX news_reaction_totals_newest ON news_reaction_totals (reacted_at);

ALTER TABLE news_reads ENABLE ROW LEVEL SECURITY;
ALTER TABLE news_reactions ENABLE ROW LEVEL SECURITY;
ALTER TABLE news_reaction_totals ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT (news_id) ON news_reads TO forum_member;
GRANT SELECT, INSERT (news_id, emoji), UPDATE (emoji) ON news_reactions TO forum_member;
GRANT SELECT ON news_reaction_totals TO forum_member;

CREATE POLICY own_rows ON news_reads USING (member_id = (SELECT current_member_id()))
WITH CHECK (
    member_id = (SELECT current_member_id())
    AND (SELECT is_published(news) FROM news WHERE id = news_id)
);
CREATE POLICY own_rows ON news_reactions USING (member_id = (SELECT current_member_id()))
WITH CHECK (
    member_id = (SELECT current_member_id())
    AND (SELECT is_published(news) FROM news WHERE id = news_id)
);
CREATE POLICY read_with_item ON news_reaction_totals FOR SELECT
USING ((SELECT true FROM news WHERE id = news_id));

-- Each emoji keeps its place, so that it does not move under a finger.
CREATE FUNCTION shift_reactions(tally jsonb, added text, removed text) RETURNS jsonb
LANGUAGE plpgsql IMMUTABLE AS $$
BEGIN
    RETURN (
        SELECT coalesce(
            jsonb_agg(jsonb_build_object('emoji', emoji, 'count', total) ORDER BY place), '[]'
        )
        FROM (
            SELECT emoji, sum(amount) AS total, min(place) AS place
            FROM (
                SELECT reaction ->> 'emoji', (reaction -> 'count')::int, place
                FROM jsonb_array_elements(tally) WITH ORDINALITY AS listed (reaction, place)
                UNION ALL VALUES (added, 1, NULL::bigint), (removed, -1, NULL)
            ) AS parts (emoji, amount, place)
            WHERE emoji IS NOT NULL
            GROUP BY emoji
        ) AS totals
        WHERE total > 0
    );
END $$;

CREATE OR REPLACE FUNCTION count_reaction() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    tally jsonb := (find_standing_message(NEW.message_id)).reactions;
BEGIN
    IF NEW.emoji IS DISTINCT FROM OLD.emoji THEN
        UPDATE messages SET
            rev = (SELECT rev FROM log_room_change('message.updated', NEW.message_id)),
            reactions = shift_reactions(tally, NEW.emoji, OLD.emoji)
        WHERE id = NEW.message_id;
    END IF;
    RETURN NULL;
END $$;

CREATE FUNCTION count_news_reaction() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    IF NEW.emoji IS DISTINCT FROM OLD.emoji THEN
        INSERT INTO news_reaction_totals AS totals (news_id, reactions)
        VALUES (NEW.news_id, shift_reactions('[]', NEW.emoji, NULL))
        ON CONFLICT (news_id) DO UPDATE SET
            reactions = shift_reactions(totals.reactions, NEW.emoji, OLD.emoji),
            reacted_at = greatest(clock_timestamp(), totals.reacted_at + interval '1 millisecond');
    END IF;
    RETURN NULL;
END $$;

CREATE TRIGGER count_news_reaction AFTER INSERT OR UPDATE ON news_reactions
    FOR EACH ROW EXECUTE FUNCTION count_news_reaction();
REVOKE EXECUTE ON FUNCTION count_news_reaction FROM PUBLIC;
