-- NULL for a file that was stored as it came. The server blanks its location before it next serves it.
ALTER TABLE media ADD COLUMN location_removed boolean;
