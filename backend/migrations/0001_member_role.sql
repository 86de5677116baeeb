-- In any other encoding, Arabic would be refused or its length counted in bytes.
DO $$
BEGIN
    IF getdatabaseencoding() <> 'UTF8' THEN
        RAISE 'the database''s encoding is %, and must be UTF8', getdatabaseencoding();
    END IF;
END $$;

-- Every member's request runs under this role, with `forum.member_id` saying whose it is.
-- Roles belong to the whole cluster, so another forum may have made it, or be making it now.
DO $$
BEGIN
    IF NOT EXISTS (SELECT FROM pg_roles WHERE rolname = 'forum_member') THEN
        CREATE ROLE forum_member NOLOGIN;
    END IF;
EXCEPTION WHEN duplicate_object OR unique_violation THEN
    -- Reading the catalogue again makes this connection forget that there was no such role.
    PERFORM FROM pg_roles;
END $$;

-- An owner that is not a superuser has to be given the role before it can switch to it.
DO $$
BEGIN
    SET LOCAL ROLE forum_member;
    RESET ROLE;
EXCEPTION WHEN insufficient_privilege THEN
    BEGIN
        GRANT forum_member TO CURRENT_USER;
    EXCEPTION WHEN unique_violation THEN
        NULL;
    END;
END $$;

GRANT USAGE ON SCHEMA public TO forum_member;

CREATE FUNCTION current_member_id() RETURNS uuid
LANGUAGE sql STABLE
RETURN nullif(current_setting('forum.member_id', true), '')::uuid;
