-- Mail that has yet to go. It is written only as it is sent, so no row holds a link that works.
-- It has no grants: it would tell an editor who has a reminder.
CREATE TABLE mail_queue (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
    -- Whatever withdraws a link withdraws its mail.
    token_hash text UNIQUE REFERENCES mail_links ON DELETE CASCADE ON UPDATE CASCADE,
    gathering_id uuid REFERENCES gatherings ON DELETE SET NULL,
    -- A copy, since an editor may delete a gathering as soon as it is cancelled.
    gathering jsonb,
    time_zone text,
    tries integer NOT NULL DEFAULT 0,
    queued_at timestamptz NOT NULL DEFAULT now(),
    due_at timestamptz NOT NULL DEFAULT now(),
    -- Until then one server is sending it.
    claimed_until timestamptz NOT NULL DEFAULT '-infinity',
    UNIQUE (member_id, gathering_id),
    CHECK (num_nonnulls(token_hash, gathering) = 1)
);

-- With the owner's rights, since no editor may read a member's reminders. A newer change takes the
-- place of one that still waits.
CREATE FUNCTION queue_gathering_mail() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    DELETE FROM mail_queue WHERE gathering_id = NEW.id;
    INSERT INTO mail_queue (member_id, gathering_id, gathering, time_zone)
    SELECT DISTINCT ON (member_id) member_id, NEW.id,
        jsonb_build_object(
            'title', NEW.title, 'startsAt', NEW.starts_at, 'endsAt', NEW.ends_at,
            'placeName', NEW.place_name, 'cancelled', NEW.cancelled
        ),
        time_zone
    FROM reminders
    WHERE gathering_id = NEW.id AND NEW.ends_at > now()
    ORDER BY member_id, created_at DESC;
    RETURN NULL;
END $$;

REVOKE EXECUTE ON FUNCTION queue_gathering_mail FROM PUBLIC;

CREATE TRIGGER queue_gathering_mail AFTER UPDATE OF moved_at, cancelled ON gatherings
    FOR EACH ROW
    WHEN (NEW.moved_at IS DISTINCT FROM OLD.moved_at OR NEW.cancelled AND NOT OLD.cancelled)
    EXECUTE FUNCTION queue_gathering_mail();
