GRANT DELETE ON gatherings TO forum_member;

CREATE INDEX reminders_by_gathering ON reminders (gathering_id) WHERE gathering_id IS NOT NULL;

-- Both run with the owner's rights, since no editor may read or write another member's reminders.

-- A title that is not the gathering's is the member's own, and stays.
CREATE FUNCTION retitle_reminders() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    UPDATE reminders SET title = rtrim(left(NEW.title, 80))
    WHERE gathering_id = NEW.id AND title = rtrim(left(OLD.title, 80));
    RETURN NULL;
END $$;

CREATE TRIGGER retitle_reminders AFTER UPDATE OF title ON gatherings
    FOR EACH ROW EXECUTE FUNCTION retitle_reminders();

CREATE FUNCTION bury_reminders() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    UPDATE reminders
    SET deleted = true, title = NULL, note = NULL, fire_at = NULL, repeat = NULL, time_zone = NULL,
        gathering_id = NULL, lead_minutes = NULL
    WHERE gathering_id = OLD.id;
    RETURN OLD;
END $$;

CREATE TRIGGER bury_reminders BEFORE DELETE ON gatherings
    FOR EACH ROW EXECUTE FUNCTION bury_reminders();
