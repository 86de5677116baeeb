-- The device makes the id, so that a retry makes no second invitation.
GRANT INSERT (id) ON invitations TO forum_member;
