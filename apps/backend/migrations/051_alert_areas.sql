CREATE TABLE alert_areas (
  member_id uuid PRIMARY KEY REFERENCES members ON DELETE CASCADE,
  -- The middle of a grid cell, as for a listing.
  lat float8 NOT NULL,
  lng float8 NOT NULL,
  spot cube GENERATED ALWAYS AS (spot_at(lat, lng)) STORED,
  radius_km int NOT NULL
);
CREATE INDEX alert_areas_nearby ON alert_areas USING gist (spot);
