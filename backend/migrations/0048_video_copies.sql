-- Both are NULL for a video that has not been looked at, as are those in older backups.
ALTER TABLE media ADD COLUMN plays_everywhere boolean, ADD COLUMN copy_failures smallint;
CREATE INDEX media_to_copy ON media (url) WHERE kind = 'video' AND plays_everywhere IS NULL;

-- Whatever holds the original holds the copy instead, and the original is let go.
CREATE FUNCTION replace_video(original_url text, copy_url text) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
    described jsonb := describe_media(copy_url);
    moved integer;
BEGIN
    PERFORM FROM room_state FOR UPDATE;

    UPDATE messages
    SET media_url = copy_url, media = described, rev = (log_room_change('message.updated', id)).rev
    WHERE media_url = original_url;
    GET DIAGNOSTICS moved = ROW_COUNT;

    -- A message's triggers do not move its hold. A report's do, but only to media that is held.
    UPDATE media SET member_holds = moved, expires_at = NULL, plays_everywhere = true
    WHERE url = copy_url;
    UPDATE reports SET media_url = copy_url, content = jsonb_set(content, '{media}', described)
    WHERE media_url = original_url;
    UPDATE uploads SET media_url = copy_url WHERE media_url = original_url;

    UPDATE media SET member_holds = 0, expires_at = '-infinity'
    WHERE url = original_url OR (url = copy_url AND member_holds + editor_holds = 0);
END $$;
REVOKE EXECUTE ON FUNCTION replace_video FROM PUBLIC;
