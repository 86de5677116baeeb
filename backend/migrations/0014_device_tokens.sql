-- A token ends with its sign-in, so a shared phone never gets the notices of its last member.
-- No grants: only the server reads and writes them.
CREATE TABLE device_tokens (
    token text PRIMARY KEY,
    member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
    sign_in_id uuid NOT NULL REFERENCES sign_ins ON DELETE CASCADE,
    platform text NOT NULL CHECK (platform IN ('ios', 'android', 'web')),
    updated_at timestamptz(3) NOT NULL DEFAULT now()
);

CREATE INDEX device_tokens_by_member ON device_tokens (member_id);
CREATE INDEX device_tokens_by_sign_in ON device_tokens (sign_in_id);
