CREATE TABLE members (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email text NOT NULL UNIQUE CHECK (char_length(email) <= 254),
    phone text CHECK (phone ~ '^\+?[0-9]{6,15}$'),
    password_hash text NOT NULL,
    display_name text NOT NULL CHECK (char_length(display_name) BETWEEN 2 AND 40),
    -- The display name as search compares it.
    folded_name text NOT NULL,
    avatar_url text,
    bio text CHECK (char_length(bio) <= 160),
    role text NOT NULL DEFAULT 'member' CHECK (role IN ('member', 'editor')),
    language text NOT NULL DEFAULT 'system' CHECK (language IN ('system', 'ar', 'en')),
    suspended boolean NOT NULL DEFAULT false,
    created_at timestamptz(3) NOT NULL DEFAULT now()
);

CREATE INDEX members_newest ON members (created_at, id);
CREATE INDEX members_editors ON members (id) WHERE role = 'editor';

CREATE FUNCTION is_editor() RETURNS boolean
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    RETURN EXISTS (
        SELECT FROM members WHERE id = current_member_id() AND role = 'editor' AND NOT suspended
    );
END $$;

-- A row holds contact data, so only its member and the editors see it. Nobody sees the hash.
ALTER TABLE members ENABLE ROW LEVEL SECURITY;

GRANT SELECT (
    id, email, phone, display_name, folded_name, avatar_url, bio, role, language, suspended,
    created_at
), UPDATE (phone, display_name, folded_name, avatar_url, bio, language), DELETE
ON members TO forum_member;

CREATE POLICY read_own_or_as_editor ON members FOR SELECT
    USING (id = current_member_id() OR (SELECT is_editor()));
CREATE POLICY edit_own ON members FOR UPDATE USING (id = current_member_id());
CREATE POLICY delete_own ON members FOR DELETE USING (id = current_member_id());

-- All that members see of each other.
CREATE VIEW people AS SELECT id, display_name, avatar_url FROM members;
GRANT SELECT ON people TO forum_member;

-- The tables below have no grants: only the server reads them.

CREATE TABLE sign_ins (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
    -- The number of the newest refresh token.
    generation integer NOT NULL DEFAULT 0,
    last_used_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX sign_ins_by_member ON sign_ins (member_id);

CREATE TABLE mail_links (
    token_hash text PRIMARY KEY,
    member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
    purpose text NOT NULL CHECK (purpose IN ('reset-password', 'confirm-email')),
    new_email text,
    expires_at timestamptz NOT NULL
);

CREATE INDEX mail_links_by_member ON mail_links (member_id);
