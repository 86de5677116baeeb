-- A reminder is its member's, so it outlives a deleted gathering, marked as for a cancelled one.
ALTER TABLE reminders ADD COLUMN gathering_deleted boolean NOT NULL DEFAULT false;

GRANT INSERT (gathering_deleted), UPDATE (gathering_deleted) ON reminders TO forum_member;

DROP FUNCTION bury_reminders CASCADE;

-- With the owner's rights, since no editor may write another member's reminders.
CREATE FUNCTION unlink_reminders() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    UPDATE reminders
    SET gathering_deleted = true, gathering_id = NULL, lead_minutes = NULL,
        fire_at = coalesce(OLD.starts_at - make_interval(mins => lead_minutes), fire_at)
    WHERE gathering_id = OLD.id;
    RETURN OLD;
END $$;

CREATE TRIGGER unlink_reminders BEFORE DELETE ON gatherings
    FOR EACH ROW EXECUTE FUNCTION unlink_reminders();
REVOKE EXECUTE ON FUNCTION retitle_reminders, unlink_reminders FROM PUBLIC;
