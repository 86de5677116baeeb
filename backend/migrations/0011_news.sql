CREATE TABLE news (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    title text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 120),
    body text NOT NULL CHECK (char_length(body) BETWEEN 1 AND 5000),
    author_id uuid DEFAULT current_member_id() REFERENCES members ON DELETE SET NULL,
    published_at timestamptz(3) NOT NULL DEFAULT now(),
    updated_at timestamptz(3) NOT NULL DEFAULT now()
);

CREATE INDEX news_newest ON news (published_at, id);
CREATE INDEX news_by_author ON news (author_id);

ALTER TABLE news ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT (id, title, body), UPDATE (title, body, updated_at), DELETE
ON news TO forum_member;

CREATE POLICY read_all ON news FOR SELECT USING (true);
CREATE POLICY write_as_editor ON news USING ((SELECT is_editor()));

CREATE TABLE news_pictures (
    news_id uuid NOT NULL REFERENCES news ON DELETE CASCADE,
    media_url text NOT NULL REFERENCES media,
    position smallint NOT NULL CHECK (position BETWEEN 1 AND 10),
    PRIMARY KEY (news_id, media_url)
);

CREATE INDEX news_pictures_by_media ON news_pictures (media_url);

CREATE TRIGGER hold_media BEFORE INSERT OR DELETE OR UPDATE OF media_url ON news_pictures
    FOR EACH ROW EXECUTE FUNCTION hold_media('media_url', 'members', 'image');

ALTER TABLE news_pictures ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE (position), DELETE ON news_pictures TO forum_member;

CREATE POLICY read_all ON news_pictures FOR SELECT USING (true);
CREATE POLICY write_as_editor ON news_pictures USING ((SELECT is_editor()));
