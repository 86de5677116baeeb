ALTER TABLE forum ADD COLUMN name text CHECK (char_length(name) BETWEEN 1 AND 60);

GRANT SELECT (name), UPDATE (name) ON forum TO forum_member;

-- The code is kept as it is, since editors show it again. A revoked row stays, so that whoever
-- still holds its link can be told why it fails.
CREATE TABLE invitations (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    code text NOT NULL UNIQUE,
    expires_at timestamptz(3),
    max_uses integer CHECK (max_uses > 0),
    uses integer NOT NULL DEFAULT 0 CHECK (uses <= max_uses),
    revoked boolean NOT NULL DEFAULT false,
    created_at timestamptz(3) NOT NULL DEFAULT now()
);

ALTER TABLE invitations ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT (code, expires_at, max_uses), UPDATE (revoked) ON invitations TO forum_member;

CREATE POLICY read_as_editor ON invitations FOR SELECT USING ((SELECT is_editor()));
CREATE POLICY invite_as_editor ON invitations FOR INSERT WITH CHECK ((SELECT is_editor()));
CREATE POLICY revoke_as_editor ON invitations FOR UPDATE
    USING ((SELECT is_editor())) WITH CHECK (revoked);
