-- When a member's email, password, role or suspension last changed. A restore keeps the later of
-- the backup's and the replaced forum's.
ALTER TABLE members ADD COLUMN access_changed_at timestamptz(3);

CREATE FUNCTION note_access_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.access_changed_at := now();
    RETURN NEW;
END $$;

CREATE TRIGGER note_access_change BEFORE UPDATE OF email, password_hash, role, suspended ON members
    FOR EACH ROW
    WHEN (
        (OLD.email, OLD.password_hash, OLD.role, OLD.suspended)
        IS DISTINCT FROM (NEW.email, NEW.password_hash, NEW.role, NEW.suspended)
    )
    EXECUTE FUNCTION note_access_change();
