-- Some place names were left in, so each file is looked at again.
UPDATE media SET location_removed = NULL WHERE kind = 'file';
