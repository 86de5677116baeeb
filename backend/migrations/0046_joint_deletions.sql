-- One statement, as in a restore, may delete a blocker just before the member whom they blocked.
CREATE OR REPLACE FUNCTION keep_messages_blocked() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    INSERT INTO former_blocks
    SELECT member_id, ARRAY(SELECT seq FROM messages WHERE sender_id = OLD.id ORDER BY seq)
    FROM blocks JOIN members ON members.id = member_id WHERE blocked_id = OLD.id
    ON CONFLICT (member_id) DO UPDATE
    SET seqs = ARRAY(SELECT unnest(former_blocks.seqs || excluded.seqs) ORDER BY 1);
    RETURN OLD;
END $$;
