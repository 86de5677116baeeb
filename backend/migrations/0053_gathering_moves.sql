ALTER TABLE gatherings ADD COLUMN moved_at timestamptz(3);

GRANT UPDATE (moved_at) ON gatherings TO forum_member;
