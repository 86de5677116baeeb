CREATE TABLE media (
    url text PRIMARY KEY,
    kind text NOT NULL CHECK (kind IN ('image', 'video', 'voice', 'file')),
    uploader_id uuid REFERENCES members ON DELETE SET NULL,
    file_size integer NOT NULL,
    file_name text,
    width integer,
    height integer,
    preview_url text UNIQUE,
    placeholder text,
    animated boolean NOT NULL DEFAULT false,
    duration_sec integer,
    waveform smallint[],
    -- How many rows hold it for every member to see, and how many for editors only.
    member_holds integer NOT NULL DEFAULT 0 CHECK (member_holds >= 0),
    editor_holds integer NOT NULL DEFAULT 0 CHECK (editor_holds >= 0),
    -- The end of the grace period of a new upload, NULL while held, and '-infinity' once let go.
    expires_at timestamptz DEFAULT now() + interval '24 hours'
);

CREATE INDEX media_by_uploader ON media (uploader_id);
CREATE INDEX media_expiring ON media (expires_at) WHERE expires_at IS NOT NULL;

-- Only the server writes here, since only it has seen the bytes.
ALTER TABLE media ENABLE ROW LEVEL SECURITY;
GRANT SELECT ON media TO forum_member;

CREATE POLICY read_held_or_own ON media FOR SELECT USING (
    member_holds > 0
    OR (uploader_id = current_member_id() AND expires_at > now())
    OR (editor_holds > 0 AND (SELECT is_editor()))
);

-- The API's Media shape, or NULL if the caller may not read it.
CREATE FUNCTION describe_media(media_url text) RETURNS jsonb
LANGUAGE plpgsql STABLE STRICT AS $$
BEGIN
    RETURN (
        SELECT jsonb_build_object(
            'url', url, 'width', width, 'height', height, 'previewUrl', preview_url,
            'placeholder', placeholder, 'durationSec', duration_sec, 'waveform', waveform,
            'fileName', file_name, 'fileSize', file_size, 'animated', animated
        )
        FROM media WHERE url = media_url
    );
END $$;

-- The Media, locked, if the current member may attach it as this kind. Otherwise NULL.
CREATE FUNCTION attachable_media(media_url text, wanted_kind text) RETURNS jsonb
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    PERFORM FROM media
    WHERE url = media_url AND kind = wanted_kind AND uploader_id = current_member_id()
        AND (member_holds > 0 OR expires_at > now())
    FOR NO KEY UPDATE;
    RETURN CASE WHEN FOUND THEN describe_media(media_url) END;
END $$;

-- A row holds a file for as long as its URL is in a column that has this trigger:
--
--     CREATE TRIGGER hold_media BEFORE INSERT OR DELETE OR UPDATE OF the_column ON the_table
--         FOR EACH ROW EXECUTE FUNCTION hold_media('the_column', 'members', 'image');
--
-- The second argument says who may then read the file. With 'members', the third is its kind, or
-- the column that has its kind. With 'editors', the row keeps a file that another row holds now.
-- It also fires for a row that ON CONFLICT then skips, so do not use that on such a table.
CREATE FUNCTION hold_media() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    new_row jsonb := to_jsonb(NEW);
    new_url text := new_row ->> TG_ARGV[0];
    old_url text := to_jsonb(OLD) ->> TG_ARGV[0];
    for_members integer := (TG_ARGV[1] = 'members')::integer;
    for_editors integer := 1 - for_members;
BEGIN
    IF new_url IS NOT NULL AND new_url IS DISTINCT FROM old_url THEN
        IF for_members = 1 THEN
            PERFORM WHERE
                attachable_media(new_url, coalesce(new_row ->> TG_ARGV[2], TG_ARGV[2])) IS NOT NULL;
        ELSE
            PERFORM FROM media WHERE url = new_url AND expires_at IS NULL FOR NO KEY UPDATE;
        END IF;
        IF NOT FOUND THEN
            RAISE 'That media cannot be attached' USING ERRCODE = 'YF001';
        END IF;

        UPDATE media
        SET member_holds = member_holds + for_members, editor_holds = editor_holds + for_editors,
            expires_at = NULL
        WHERE url = new_url;
    END IF;

    IF old_url IS NOT NULL AND old_url IS DISTINCT FROM new_url THEN
        UPDATE media
        SET member_holds = member_holds - for_members, editor_holds = editor_holds - for_editors,
            expires_at = CASE WHEN member_holds + editor_holds = 1 THEN timestamptz '-infinity' END
        WHERE url = old_url;
    END IF;

    RETURN coalesce(NEW, OLD);
END $$;

-- Or a member could put the trigger on a temporary table, and let go of what others hold.
REVOKE EXECUTE ON FUNCTION hold_media FROM PUBLIC;

ALTER TABLE members ADD FOREIGN KEY (avatar_url) REFERENCES media;
CREATE INDEX members_by_avatar ON members (avatar_url) WHERE avatar_url IS NOT NULL;

CREATE TRIGGER hold_media BEFORE INSERT OR DELETE OR UPDATE OF avatar_url ON members
    FOR EACH ROW EXECUTE FUNCTION hold_media('avatar_url', 'members', 'image');

-- What each member has uploaded on their latest day of uploading. No grants: the server's alone.
CREATE TABLE upload_tallies (
    member_id uuid PRIMARY KEY REFERENCES members ON DELETE CASCADE,
    day date NOT NULL,
    bytes bigint NOT NULL
);
