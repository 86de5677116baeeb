-- TIFF, camera raw and WebM were stored with their location, so each file is looked at again.
UPDATE media SET location_removed = NULL WHERE kind = 'file';
