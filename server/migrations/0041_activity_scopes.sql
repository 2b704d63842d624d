-- For the feed of a sprint or release. Without fastupdate there is no pending list, which every
-- read would scan and an occasional write would have to merge.
CREATE INDEX ON activities USING gin (scope_ids) WITH (fastupdate = off);
