-- ANALYZE works out an index's expression for every row that it samples. For the search keys that
-- holds up the embedded database for seconds, and the searches force their plans anyway.
ALTER INDEX search_entries_by_key ALTER COLUMN 1 SET STATISTICS 0;
ALTER INDEX news_by_key ALTER COLUMN 1 SET STATISTICS 0;
