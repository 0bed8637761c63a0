CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE TABLE clinics (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  address text NOT NULL,
  lat float8 NOT NULL,
  lng float8 NOT NULL,
  spot cube GENERATED ALWAYS AS (spot_at(lat, lng)) STORED,
  phone text,
  hours text,
  review_count int NOT NULL DEFAULT 0,
  star_total int NOT NULL DEFAULT 0,
  -- The average, nudged so that of two equal ones, that with more reviews is higher.
  standing float8 GENERATED ALWAYS AS (star_total / (review_count + 1e-6::float8)) STORED,
  -- Its name and place as a file gave them, so that importing again undoes no moderator's work.
  import_key text UNIQUE,
  deleted_at timestamptz(3)
);
CREATE INDEX clinics_spot ON clinics USING gist (spot, standing);

-- What tells one clinic from another: its name without the words that any clinic might have.
CREATE FUNCTION distinctive_name(name text) RETURNS text LANGUAGE sql STABLE
RETURN coalesce(
  nullif(trim(regexp_replace(
    search_text(name),
    '\m(the|and|ltd|vets?|veterinar\w+|animal\w*|pets?|clinica?|cent(re|er|ro)|hospital|surgery|'
      'surgeons|practice|group|el|la|los|las|del?|y)\M',
    '', 'g'
  )), ''),
  search_text(name)
);

CREATE TABLE reviews (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  clinic_id uuid NOT NULL REFERENCES clinics,
  -- Null for a former member.
  author_id uuid REFERENCES members ON DELETE SET NULL,
  stars int NOT NULL CHECK (stars BETWEEN 1 AND 5),
  text text,
  hidden boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  -- Writing again uses the same row, so deleting a hidden review is no way to show it again.
  deleted_at timestamptz(3),
  UNIQUE (author_id, clinic_id)
);
CREATE INDEX reviews_clinic ON reviews (clinic_id, created_at, id);

CREATE FUNCTION count_reviews() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  counts int := (TG_OP <> 'DELETE' AND NOT NEW.hidden AND NEW.deleted_at IS NULL)::int;
  counted int := (TG_OP <> 'INSERT' AND NOT OLD.hidden AND OLD.deleted_at IS NULL)::int;
BEGIN
  UPDATE clinics SET
    review_count = review_count + counts - counted,
    star_total = star_total + counts * coalesce(NEW.stars, 0) - counted * coalesce(OLD.stars, 0)
  WHERE id = coalesce(NEW.clinic_id, OLD.clinic_id);
  RETURN NULL;
END $$;
CREATE TRIGGER count_reviews
AFTER INSERT OR UPDATE OF stars, hidden, deleted_at OR DELETE ON reviews
FOR EACH ROW EXECUTE FUNCTION count_reviews();

CREATE TABLE clinic_requests (
  id uuid PRIMARY KEY,
  requester_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
  name text NOT NULL,
  address text NOT NULL,
  lat float8 NOT NULL,
  lng float8 NOT NULL,
  phone text,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'approved', 'rejected')),
  moderator_note text,
  clinic_id uuid REFERENCES clinics,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  deleted_at timestamptz(3)
);
CREATE INDEX clinic_requests_requester ON clinic_requests (requester_id, created_at, id);
CREATE INDEX clinic_requests_pending ON clinic_requests (created_at, id)
WHERE status = 'pending' AND deleted_at IS NULL;
