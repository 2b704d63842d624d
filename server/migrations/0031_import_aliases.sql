-- Jira rows name their parent by a numeric id, which a later import resolves through this column.
ALTER TABLE items ADD COLUMN import_alias text;
