CREATE FUNCTION match_traits(kind text, coat text) RETURNS tsvector LANGUAGE sql IMMUTABLE
RETURN array_to_tsvector(ARRAY[kind, coalesce(coat, 'unknown')]);

-- Most cats nearby are ruled out by day or coat. This does so without reading their rows.
CREATE INDEX listings_to_match ON listings USING gist (spot, match_traits(kind, coat), last_seen_on)
WHERE status = 'open' AND last_seen_on IS NOT NULL AND deleted_at IS NULL;
