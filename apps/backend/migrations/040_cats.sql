-- A deleted cat keeps its row, emptied: it tells the owner's other phones of the deletion, and
-- stops a late repeat from bringing it back.

-- The last revision given to any of a member's cats or entries. Every write holds this row's lock
-- until it commits, so revisions become visible in order.
CREATE TABLE cat_revisions (
  owner_id uuid PRIMARY KEY REFERENCES members ON DELETE CASCADE,
  revision bigint NOT NULL
);

CREATE TABLE cats (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
  revision bigint NOT NULL,
  name text NOT NULL,
  birth_date date,
  estimated_months int,
  estimated_on date,
  breed text,
  sex text NOT NULL DEFAULT 'unknown' CHECK (sex IN ('f', 'm', 'unknown')),
  is_public boolean NOT NULL DEFAULT true,
  -- What `sync_photo_uses` reads: a private cat's photo is served to its owner alone.
  hidden boolean GENERATED ALWAYS AS (NOT is_public) STORED,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  deleted_at timestamptz(3),
  CHECK ((estimated_months IS NULL) = (estimated_on IS NULL))
);
CREATE INDEX cats_owner ON cats (owner_id, revision);

CREATE TRIGGER sync_photo_uses AFTER UPDATE OF is_public, deleted_at OR DELETE ON cats
FOR EACH ROW EXECUTE FUNCTION sync_photo_uses();

-- The edits already made to a cat or its health, so that a repeat cannot undo a later one.
CREATE TABLE cat_edits (
  cat_id uuid NOT NULL REFERENCES cats ON DELETE CASCADE,
  id uuid NOT NULL,
  PRIMARY KEY (cat_id, id)
);
