-- "Upcoming" and "past" follow from the clock, so only a cancellation is stored.
CREATE TABLE gatherings (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    title text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 120),
    topic text NOT NULL CHECK (char_length(topic) BETWEEN 1 AND 300),
    starts_at timestamptz(3) NOT NULL,
    ends_at timestamptz(3) NOT NULL CHECK (ends_at > starts_at),
    place_name text NOT NULL CHECK (char_length(place_name) BETWEEN 1 AND 120),
    lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
    cover_url text REFERENCES media,
    cancelled boolean NOT NULL DEFAULT false
);

CREATE INDEX gatherings_by_start ON gatherings (starts_at, id);
CREATE INDEX gatherings_by_end ON gatherings (cancelled, ends_at);
CREATE INDEX gatherings_by_cover ON gatherings (cover_url) WHERE cover_url IS NOT NULL;

CREATE TRIGGER hold_media BEFORE INSERT OR DELETE OR UPDATE OF cover_url ON gatherings
    FOR EACH ROW EXECUTE FUNCTION hold_media('cover_url', 'members', 'image');

ALTER TABLE gatherings ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT,
    UPDATE (title, topic, starts_at, ends_at, place_name, lat, lng, cover_url, cancelled)
ON gatherings TO forum_member;

CREATE POLICY read_all ON gatherings FOR SELECT USING (true);
CREATE POLICY write_as_editor ON gatherings USING ((SELECT is_editor()));

CREATE TABLE coverage_photos (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    gathering_id uuid NOT NULL REFERENCES gatherings ON DELETE CASCADE,
    media_url text NOT NULL REFERENCES media,
    uploaded_at timestamptz(3) NOT NULL DEFAULT now(),
    UNIQUE (media_url, gathering_id)
);

CREATE INDEX coverage_photos_newest ON coverage_photos (gathering_id, uploaded_at, id);

CREATE TRIGGER hold_media BEFORE INSERT OR DELETE OR UPDATE OF media_url ON coverage_photos
    FOR EACH ROW EXECUTE FUNCTION hold_media('media_url', 'members', 'image');

ALTER TABLE coverage_photos ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT (gathering_id, media_url), DELETE ON coverage_photos TO forum_member;

CREATE POLICY read_all ON coverage_photos FOR SELECT USING (true);
CREATE POLICY write_as_editor ON coverage_photos USING ((SELECT is_editor()));
