CREATE EXTENSION IF NOT EXISTS cube;

-- A place as x, y and z in kilometres from the centre of the Earth. In three dimensions the poles
-- and the date line are places like any other. A table that is searched by distance has
--   spot cube GENERATED ALWAYS AS (spot_at(lat, lng)) STORED
-- and a GiST index on that column.
CREATE FUNCTION spot_at(lat float8, lng float8) RETURNS cube
-- A restore empties the search path, and would then not find `cube`.
LANGUAGE plpgsql IMMUTABLE STRICT SET search_path FROM CURRENT AS $$
DECLARE
  x float8 := 6371 * cosd(lat) * cosd(lng);
  y float8 := 6371 * cosd(lat) * sind(lng);
  z float8 := 6371 * sind(lat);
BEGIN
  -- A rotation, so distances stay the same. Without it a row of the grid shares one z, and the
  -- index, which groups by volume, takes a flat box around the whole world for a small one.
  RETURN cube(ARRAY[(2 * x - y + 2 * z) / 3, (2 * x + 2 * y - z) / 3, (2 * y + 2 * z - x) / 3]);
END $$;

-- The straight line between two spots that are `km` apart along the ground.
CREATE FUNCTION chord(km float8) RETURNS float8 LANGUAGE sql IMMUTABLE
RETURN 2 * 6371 * sin(km / (2 * 6371));

-- The planner takes every box to hold few rows, and so would fetch and sort a whole city. The cost
-- steers it to the walk along the index, the one plan that is charged for the box only once.
-- A SQL function would be inlined and lose its cost.
CREATE FUNCTION box_around(centre cube, km float8) RETURNS cube
LANGUAGE plpgsql IMMUTABLE STRICT COST 2000 AS $$
BEGIN
  RETURN cube_enlarge(centre, chord(km), 3);
END $$;
