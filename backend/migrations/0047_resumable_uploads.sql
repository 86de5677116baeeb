-- A resumable upload, whose bytes are in the uploads folder. No grants: the server's alone.
CREATE TABLE uploads (
    id uuid PRIMARY KEY,
    member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
    size integer NOT NULL,
    metadata jsonb NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    -- The kind that it was last converted as, and what came of that. It does not hold its Media.
    kind text,
    media_url text,
    refusal jsonb
);
CREATE INDEX uploads_by_member ON uploads (member_id);
ALTER TABLE uploads ENABLE ROW LEVEL SECURITY;
