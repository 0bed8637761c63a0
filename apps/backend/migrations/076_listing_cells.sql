-- Every grid cell that holds a listing. A deep page of a search passes the nearer cells, where it
-- would otherwise pass each of their listings.
CREATE TABLE listing_cells (
  lat float8 NOT NULL,
  lng float8 NOT NULL,
  listing_count int NOT NULL,
  spot cube GENERATED ALWAYS AS (spot_at(lat, lng)) STORED,
  PRIMARY KEY (lat, lng)
);

-- A cell goes with its last listing, since it would still tell where someone lived.
CREATE FUNCTION count_listings_in_cells() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP <> 'DELETE' AND NEW.deleted_at IS NULL THEN
    INSERT INTO listing_cells AS cell VALUES (NEW.lat, NEW.lng, 1)
    ON CONFLICT (lat, lng) DO UPDATE SET listing_count = cell.listing_count + 1;
  END IF;
  IF TG_OP <> 'INSERT' AND OLD.deleted_at IS NULL THEN
    UPDATE listing_cells SET listing_count = listing_count - 1 WHERE (lat, lng) = (OLD.lat, OLD.lng);
    DELETE FROM listing_cells WHERE (lat, lng, listing_count) = (OLD.lat, OLD.lng, 0);
  END IF;
  RETURN NULL;
END $$;
CREATE TRIGGER count_listings_in_cells AFTER INSERT OR UPDATE OF lat, lng, deleted_at OR DELETE
ON listings FOR EACH ROW EXECUTE FUNCTION count_listings_in_cells();

INSERT INTO listing_cells
SELECT lat, lng, count(*) FROM listings WHERE deleted_at IS NULL GROUP BY lat, lng;
CREATE INDEX listing_cells_nearby ON listing_cells USING gist (spot);
