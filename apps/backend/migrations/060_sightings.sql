-- Word of a missing cat, or a claim to a found one. A removed one keeps its row, emptied.
CREATE TABLE sightings (
  id uuid PRIMARY KEY,
  listing_id uuid NOT NULL REFERENCES listings ON DELETE CASCADE,
  source text NOT NULL CHECK (source IN ('app', 'page')),
  -- From the page, the member whose address was confirmed, if any. They are never named.
  author_id uuid REFERENCES members ON DELETE CASCADE,
  -- A keyed hash of the sender's address: enough to block it, and not to write to it.
  sender_key bytea NOT NULL,
  lat float8,
  lng float8,
  place text,
  note text,
  phone text,
  email text,
  seen_at timestamptz(3) NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  deleted_at timestamptz(3)
);
CREATE INDEX sightings_listing ON sightings (listing_id, seen_at, id);
CREATE INDEX sightings_author ON sightings (author_id);

CREATE TRIGGER sync_photo_uses AFTER UPDATE OF deleted_at OR DELETE ON sightings
FOR EACH ROW EXECUTE FUNCTION sync_photo_uses();

CREATE FUNCTION delete_sightings() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM sightings WHERE listing_id = OLD.id;
  RETURN NULL;
END $$;
CREATE TRIGGER delete_sightings AFTER UPDATE OF deleted_at ON listings
FOR EACH ROW WHEN (NEW.deleted_at IS NOT NULL) EXECUTE FUNCTION delete_sightings();

-- Addresses that a member has shut out of the web form of all their listings.
CREATE TABLE blocked_senders (
  member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
  sender_key bytea NOT NULL,
  PRIMARY KEY (member_id, sender_key)
);
