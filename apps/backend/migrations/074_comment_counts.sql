-- Counts a post's comments by unseen members without reading the comments themselves.
CREATE INDEX comments_counted ON comments (post_id, author_id)
WHERE NOT hidden AND deleted_at IS NULL;
