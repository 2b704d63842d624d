-- Identifies the row that an imported item came from, so that a second import skips it.
-- An imported item's created_at is the time of the import, and it has no done_at if it arrived finished.
ALTER TABLE items ADD COLUMN import_key text;
