-- Every grid cell that has held a listing. A deep page of a search passes the nearer cells, where it
-- would otherwise pass each of their listings.
CREATE TABLE listing_cells (
  lat float8 NOT NULL,
  lng float8 NOT NULL,
  spot cube GENERATED ALWAYS AS (spot_at(lat, lng)) STORED,
  PRIMARY KEY (lat, lng)
);

CREATE FUNCTION add_listing_cell() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO listing_cells VALUES (NEW.lat, NEW.lng) ON CONFLICT DO NOTHING;
  RETURN NULL;
END $$;
CREATE TRIGGER add_listing_cell AFTER INSERT OR UPDATE OF lat, lng ON listings
FOR EACH ROW WHEN (NEW.deleted_at IS NULL) EXECUTE FUNCTION add_listing_cell();

INSERT INTO listing_cells SELECT DISTINCT lat, lng FROM listings WHERE deleted_at IS NULL;
CREATE INDEX listing_cells_nearby ON listing_cells USING gist (spot);
