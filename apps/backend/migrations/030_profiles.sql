ALTER TABLE members
  ADD COLUMN bio text,
  -- Masks the bio and the avatar.
  ADD COLUMN hidden boolean NOT NULL DEFAULT false,
  ADD COLUMN follower_count int NOT NULL DEFAULT 0,
  ADD COLUMN following_count int NOT NULL DEFAULT 0;

CREATE TRIGGER sync_photo_uses AFTER UPDATE OF hidden, deleted_at OR DELETE ON members
FOR EACH ROW EXECUTE FUNCTION sync_photo_uses();

CREATE INDEX follows_follower ON follows (follower_id, created_at, followee_id);

-- Whatever changes between two members waits its turn here. The fixed order rules out a deadlock.
CREATE FUNCTION lock_member_pair(one uuid, other uuid) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  PERFORM FROM members WHERE id IN (one, other) ORDER BY id FOR NO KEY UPDATE;
END $$;

CREATE FUNCTION skip_blocked_follow() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM lock_member_pair(NEW.follower_id, NEW.followee_id);
  -- Unlike the statement that fired it, this sees a block that committed during the wait.
  PERFORM WHERE NEW.followee_id = ANY (unseen_by(NEW.follower_id));
  RETURN CASE WHEN NOT FOUND THEN NEW END;
END $$;
CREATE TRIGGER skip_blocked_follow BEFORE INSERT ON follows
FOR EACH ROW EXECUTE FUNCTION skip_blocked_follow();

CREATE FUNCTION end_blocked_follows() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM lock_member_pair(NEW.blocker_id, NEW.blocked_id);
  DELETE FROM follows WHERE (follower_id, followee_id)
    IN ((NEW.blocker_id, NEW.blocked_id), (NEW.blocked_id, NEW.blocker_id));
  RETURN NEW;
END $$;
CREATE TRIGGER end_blocked_follows BEFORE INSERT ON blocks
FOR EACH ROW EXECUTE FUNCTION end_blocked_follows();

CREATE FUNCTION count_follows() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  step int := CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END;
BEGIN
  UPDATE members SET following_count = following_count + step
  WHERE id = coalesce(NEW.follower_id, OLD.follower_id);
  UPDATE members SET follower_count = follower_count + step
  WHERE id = coalesce(NEW.followee_id, OLD.followee_id);
  RETURN NULL;
END $$;
CREATE TRIGGER count_follows AFTER INSERT OR DELETE ON follows
FOR EACH ROW EXECUTE FUNCTION count_follows();
