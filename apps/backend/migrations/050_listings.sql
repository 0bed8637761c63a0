CREATE EXTENSION IF NOT EXISTS btree_gist;

CREATE TABLE listings (
  id uuid PRIMARY KEY,
  author_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('adoption', 'missing', 'stray')),
  status text NOT NULL DEFAULT 'open',
  cat_id uuid REFERENCES cats ON DELETE SET NULL,
  relisted_from_id uuid REFERENCES listings ON DELETE SET NULL,
  -- The middle of a grid cell. The exact point is never stored.
  lat float8 NOT NULL,
  lng float8 NOT NULL,
  spot cube GENERATED ALWAYS AS (spot_at(lat, lng)) STORED,
  area_label text NOT NULL,
  description text NOT NULL,
  contact_mode text NOT NULL DEFAULT 'message' CHECK (contact_mode IN ('message', 'phone')),
  phone text,
  last_seen_on date,
  name text,
  breed text,
  coat text,
  sex text NOT NULL DEFAULT 'unknown',
  -- Worked out from the age that was given, so that a kitten grows up while it is listed.
  born_on date,
  neutered boolean,
  vaccinated boolean,
  chipped boolean,
  good_with text[] NOT NULL DEFAULT '{}',
  -- What the filters compare, without case or accents.
  words text NOT NULL DEFAULT '',
  breed_terms text[] NOT NULL DEFAULT '{}',
  traits tsvector GENERATED ALWAYS AS (
    array_to_tsvector(array_remove(ARRAY[kind, status, coat, sex], NULL) || good_with || breed_terms)
  ) STORED,
  corrections int NOT NULL DEFAULT 0,
  hidden boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  created_epoch float8 GENERATED ALWAYS AS (date_part('epoch', created_at - to_timestamp(0))) STORED,
  ended_at timestamptz(3),
  deleted_at timestamptz(3),
  CHECK (status IN ('open', 'closed', CASE kind WHEN 'adoption' THEN 'adopted' ELSE 'found' END)),
  CHECK ((status = 'open') = (ended_at IS NULL)),
  CHECK ((contact_mode = 'phone') = (phone IS NOT NULL))
);
-- One walk of this index applies the area and the filters, in either order, without reading a row
-- that it then throws away.
CREATE INDEX listings_nearby ON listings USING gist (spot, traits, created_epoch)
WHERE deleted_at IS NULL;
CREATE INDEX listings_author ON listings (author_id);
CREATE INDEX listings_cat ON listings (cat_id) WHERE cat_id IS NOT NULL;
CREATE INDEX listings_relisted ON listings (relisted_from_id) WHERE relisted_from_id IS NOT NULL;

CREATE TRIGGER sync_photo_uses AFTER UPDATE OF hidden, deleted_at OR DELETE ON listings
FOR EACH ROW EXECUTE FUNCTION sync_photo_uses();

CREATE TABLE saved_listings (
  listing_id uuid NOT NULL REFERENCES listings ON DELETE CASCADE,
  member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (member_id, listing_id)
);
CREATE INDEX saved_listings_listing ON saved_listings (listing_id);
CREATE INDEX saved_listings_member ON saved_listings (member_id, created_at, listing_id);

ALTER TABLE posts ADD COLUMN listing_id uuid REFERENCES listings ON DELETE SET NULL;
CREATE INDEX posts_listing ON posts (listing_id) WHERE listing_id IS NOT NULL;
