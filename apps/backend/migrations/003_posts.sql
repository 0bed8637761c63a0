-- A deleted post or comment keeps its row, emptied, so that a late repeat cannot bring it back.

CREATE TABLE posts (
  id uuid PRIMARY KEY,
  author_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
  text text NOT NULL,
  like_count int NOT NULL DEFAULT 0,
  comment_count int NOT NULL DEFAULT 0,
  hidden boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  edited_at timestamptz(3),
  deleted_at timestamptz(3)
) WITH (fillfactor = 90); -- Room to update a counter without touching the indexes.
-- Both hold what visibility asks about, so the following feed picks its page from them alone.
CREATE INDEX posts_newest ON posts (created_at, id) INCLUDE (author_id, hidden, deleted_at);
CREATE INDEX posts_author ON posts (author_id, created_at, id) INCLUDE (hidden, deleted_at);

CREATE TRIGGER sync_photo_uses AFTER UPDATE OF hidden, deleted_at OR DELETE ON posts
FOR EACH ROW EXECUTE FUNCTION sync_photo_uses();

CREATE TABLE likes (
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (member_id, post_id)
);
CREATE INDEX likes_post ON likes (post_id, created_at, member_id);

CREATE FUNCTION count_likes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE posts SET like_count = like_count + CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END
  WHERE id = coalesce(NEW.post_id, OLD.post_id) AND deleted_at IS NULL;
  RETURN NULL;
END $$;
CREATE TRIGGER count_likes AFTER INSERT OR DELETE ON likes
FOR EACH ROW EXECUTE FUNCTION count_likes();

CREATE TABLE comments (
  id uuid PRIMARY KEY,
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  author_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
  reply_to_id uuid REFERENCES comments ON DELETE SET NULL,
  text text NOT NULL,
  hidden boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  edited_at timestamptz(3),
  deleted_at timestamptz(3)
);
CREATE INDEX comments_post ON comments (post_id, created_at, id);
CREATE INDEX comments_author ON comments (author_id, post_id);
CREATE INDEX comments_reply_to ON comments (reply_to_id) WHERE reply_to_id IS NOT NULL;

CREATE FUNCTION count_comments() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  counts boolean := TG_OP <> 'DELETE' AND NOT NEW.hidden AND NEW.deleted_at IS NULL;
  counted boolean := TG_OP <> 'INSERT' AND NOT OLD.hidden AND OLD.deleted_at IS NULL;
BEGIN
  IF counts <> counted THEN
    UPDATE posts SET comment_count = comment_count + counts::int - counted::int
    WHERE id = coalesce(NEW.post_id, OLD.post_id) AND deleted_at IS NULL;
  END IF;
  RETURN NULL;
END $$;
CREATE TRIGGER count_comments AFTER INSERT OR UPDATE OF hidden, deleted_at OR DELETE ON comments
FOR EACH ROW EXECUTE FUNCTION count_comments();
