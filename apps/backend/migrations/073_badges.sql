-- Null until a moderator has looked at the adoption.
ALTER TABLE listings ADD COLUMN adoption_confirmed boolean;
CREATE INDEX listings_to_confirm ON listings (ended_at, id)
WHERE status = 'adopted' AND adoption_confirmed IS NULL AND deleted_at IS NULL;

CREATE TABLE badges (
  code text PRIMARY KEY,
  deed text NOT NULL,
  goal int NOT NULL,
  position int NOT NULL
);
INSERT INTO badges VALUES
  ('firstPost', 'post', 1, 1),
  ('communityVoice', 'comment', 50, 2),
  ('rescuer', 'adoption', 1, 3),
  ('volunteer', 'attendance', 1, 4),
  ('dedicatedVolunteer', 'attendance', 5, 5),
  ('contender', 'entry', 1, 6);

CREATE TABLE member_badges (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
  code text NOT NULL REFERENCES badges,
  earned_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (member_id, code)
);

-- One row for each thing that counts towards a badge.
CREATE VIEW deeds (deed, member_id) AS
SELECT 'post', author_id FROM posts WHERE deleted_at IS NULL
UNION ALL SELECT 'comment', author_id FROM comments WHERE deleted_at IS NULL
UNION ALL SELECT 'adoption', author_id FROM listings WHERE adoption_confirmed
UNION ALL SELECT 'attendance', member_id FROM event_joins WHERE attended
UNION ALL SELECT 'entry', owner_id FROM entries WHERE deleted_at IS NULL;

-- Stops counting at the goal.
CREATE FUNCTION progress_towards(badge badges, member uuid) RETURNS int LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN (SELECT count(*) FROM (
    SELECT FROM deeds WHERE deed = badge.deed AND member_id = member LIMIT badge.goal
  ) counted);
END $$;

-- Its arguments are a deed, and the column that says whose it is.
CREATE FUNCTION award_badges() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  member uuid := to_jsonb(NEW) ->> TG_ARGV[1];
  badge badges;
  award_id uuid;
BEGIN
  FOR badge IN
    SELECT * FROM badges b WHERE deed = TG_ARGV[0]
      AND NOT EXISTS (SELECT FROM member_badges WHERE member_id = member AND code = b.code)
  LOOP
    -- Of two deeds done at once, the second waits, and so counts the first.
    PERFORM pg_advisory_xact_lock(hashtext(badge.deed), hashtext(member::text));
    CONTINUE WHEN progress_towards(badge, member) < badge.goal;
    INSERT INTO member_badges (member_id, code) VALUES (member, badge.code)
    ON CONFLICT DO NOTHING RETURNING id INTO award_id;
    IF FOUND THEN
      PERFORM graphile_worker.add_job('announceBadge', json_build_object('id', award_id));
    END IF;
  END LOOP;
  RETURN NULL;
END $$;

CREATE TRIGGER award_badges AFTER INSERT ON posts
FOR EACH ROW EXECUTE FUNCTION award_badges('post', 'author_id');
CREATE TRIGGER award_badges AFTER INSERT ON comments
FOR EACH ROW EXECUTE FUNCTION award_badges('comment', 'author_id');
CREATE TRIGGER award_badges AFTER UPDATE OF adoption_confirmed ON listings
FOR EACH ROW EXECUTE FUNCTION award_badges('adoption', 'author_id');
CREATE TRIGGER award_badges AFTER UPDATE OF attended ON event_joins
FOR EACH ROW EXECUTE FUNCTION award_badges('attendance', 'member_id');
CREATE TRIGGER award_badges AFTER INSERT ON entries
FOR EACH ROW EXECUTE FUNCTION award_badges('entry', 'owner_id');
