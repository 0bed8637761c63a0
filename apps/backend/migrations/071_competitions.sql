CREATE TYPE competition_status AS ENUM ('draft', 'entries', 'voting', 'closed');

CREATE TABLE competitions (
  id uuid PRIMARY KEY,
  title text NOT NULL,
  theme text NOT NULL,
  published boolean NOT NULL,
  entry_opens_at timestamptz(3) NOT NULL,
  voting_opens_at timestamptz(3) NOT NULL,
  voting_ends_at timestamptz(3) NOT NULL,
  -- The last stage that its entrants know of.
  announced competition_status NOT NULL DEFAULT 'entries',
  entry_count int NOT NULL DEFAULT 0,
  deleted_at timestamptz(3),
  CHECK (voting_opens_at BETWEEN entry_opens_at AND voting_ends_at)
);
CREATE INDEX competitions_ending ON competitions (voting_ends_at, id);

-- The status is never stored, so it changes on the stroke of the clock, with no job to wait for.
CREATE FUNCTION status_of(c competitions) RETURNS competition_status LANGUAGE sql STABLE
RETURN CASE
  WHEN NOT c.published OR now() < c.entry_opens_at THEN 'draft'::competition_status
  WHEN now() < c.voting_opens_at THEN 'entries'
  WHEN now() < c.voting_ends_at THEN 'voting'
  ELSE 'closed'
END;

CREATE TABLE entries (
  id uuid PRIMARY KEY,
  competition_id uuid NOT NULL REFERENCES competitions,
  owner_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
  cat_id uuid REFERENCES cats ON DELETE SET NULL,
  -- Copied, so that a result stands when the cat is renamed or deleted.
  cat_name text NOT NULL,
  vote_count int NOT NULL DEFAULT 0,
  removal_reason text,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  deleted_at timestamptz(3)
);
CREATE UNIQUE INDEX entries_cat ON entries (cat_id, competition_id);
CREATE INDEX entries_owner ON entries (owner_id, competition_id);
CREATE INDEX entries_newest ON entries (competition_id, created_at, id);
CREATE INDEX entries_leading ON entries (competition_id, (-vote_count), created_at, id);

CREATE TRIGGER sync_photo_uses AFTER UPDATE OF deleted_at OR DELETE ON entries
FOR EACH ROW EXECUTE FUNCTION sync_photo_uses();

CREATE FUNCTION count_entries() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  counts boolean := TG_OP <> 'DELETE' AND NEW.deleted_at IS NULL;
  counted boolean := TG_OP <> 'INSERT' AND OLD.deleted_at IS NULL;
BEGIN
  UPDATE competitions SET entry_count = entry_count + counts::int - counted::int
  WHERE id = coalesce(NEW.competition_id, OLD.competition_id) AND counts <> counted;
  RETURN NULL;
END $$;
CREATE TRIGGER count_entries AFTER INSERT OR UPDATE OF deleted_at OR DELETE ON entries
FOR EACH ROW EXECUTE FUNCTION count_entries();

CREATE TABLE votes (
  competition_id uuid NOT NULL REFERENCES competitions,
  member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
  entry_id uuid NOT NULL REFERENCES entries ON DELETE CASCADE,
  PRIMARY KEY (member_id, competition_id)
);
CREATE INDEX votes_entry ON votes (entry_id);

CREATE FUNCTION count_votes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- Locked in one order, or two members swapping their votes would wait for each other.
  PERFORM FROM entries WHERE id IN (OLD.entry_id, NEW.entry_id) ORDER BY id FOR NO KEY UPDATE;
  UPDATE entries SET vote_count = vote_count - 1 WHERE id = OLD.entry_id;
  UPDATE entries SET vote_count = vote_count + 1 WHERE id = NEW.entry_id;
  RETURN NULL;
END $$;
CREATE TRIGGER count_votes AFTER INSERT OR UPDATE OR DELETE ON votes
FOR EACH ROW EXECUTE FUNCTION count_votes();
