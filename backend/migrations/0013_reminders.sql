-- A deleted reminder leaves its id behind, and nothing else, so that a device that was offline
-- cannot bring it back.
CREATE TABLE reminders (
    id uuid PRIMARY KEY,
    member_id uuid NOT NULL DEFAULT current_member_id() REFERENCES members ON DELETE CASCADE,
    deleted boolean NOT NULL DEFAULT false,
    title text CHECK (char_length(title) BETWEEN 1 AND 80),
    note text CHECK (char_length(note) <= 300),
    fire_at timestamptz(3),
    repeat text CHECK (repeat IN ('none', 'weekly')),
    time_zone text,
    gathering_id uuid REFERENCES gatherings,
    lead_minutes integer CHECK (lead_minutes >= 0),
    created_at timestamptz(3) NOT NULL DEFAULT now(),
    CHECK (lead_minutes IS NULL OR gathering_id IS NOT NULL),
    CHECK (
        CASE WHEN deleted THEN num_nonnulls(title, note, fire_at, repeat, time_zone, gathering_id) = 0
        ELSE num_nulls(title, fire_at, repeat, time_zone) = 0 END
    )
);

CREATE INDEX reminders_newest ON reminders (member_id, deleted, created_at, id);

ALTER TABLE reminders ENABLE ROW LEVEL SECURITY;
GRANT SELECT,
    INSERT (id, deleted, title, note, fire_at, repeat, time_zone, gathering_id, lead_minutes),
    UPDATE (deleted, title, note, fire_at, repeat, time_zone, gathering_id, lead_minutes)
ON reminders TO forum_member;

CREATE POLICY own_only ON reminders USING (member_id = current_member_id());
