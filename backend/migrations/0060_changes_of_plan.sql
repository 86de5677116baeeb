-- The editor who last moved or cancelled it, whose own devices need not be told.
ALTER TABLE gatherings ADD COLUMN plan_changed_by uuid REFERENCES members ON DELETE SET NULL;

GRANT UPDATE (plan_changed_by) ON gatherings TO forum_member;

-- A move's mail now waits, so that a correction takes its place.
CREATE OR REPLACE FUNCTION queue_gathering_mail() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    DELETE FROM mail_queue WHERE gathering_id = NEW.id;
    INSERT INTO mail_queue (member_id, gathering_id, gathering, time_zone, due_at)
    SELECT DISTINCT ON (member_id) member_id, NEW.id,
        jsonb_build_object(
            'title', NEW.title, 'startsAt', NEW.starts_at, 'endsAt', NEW.ends_at,
            'placeName', NEW.place_name, 'cancelled', NEW.cancelled
        ),
        time_zone,
        CASE WHEN NEW.cancelled THEN now() ELSE now() + interval '3 minutes' END
    FROM reminders
    WHERE gathering_id = NEW.id AND NEW.ends_at > now()
    ORDER BY member_id, created_at DESC;
    RETURN NULL;
END $$;
