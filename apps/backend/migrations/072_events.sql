CREATE TABLE events (
  id uuid PRIMARY KEY,
  title text NOT NULL,
  description text NOT NULL,
  place text NOT NULL,
  lat float8 NOT NULL,
  lng float8 NOT NULL,
  spot cube GENERATED ALWAYS AS (spot_at(lat, lng)) STORED,
  starts_at timestamptz(3) NOT NULL,
  ends_at timestamptz(3) NOT NULL,
  time_zone text NOT NULL,
  capacity int NOT NULL,
  joined_count int NOT NULL DEFAULT 0,
  cancellation_reason text,
  CHECK (starts_at < ends_at),
  CHECK (joined_count <= capacity)
);
CREATE INDEX events_starting ON events (starts_at, id);
CREATE INDEX events_spot ON events USING gist (spot, ends_at);

CREATE FUNCTION status_of(e events) RETURNS text LANGUAGE sql STABLE
RETURN CASE
  WHEN e.cancellation_reason IS NOT NULL THEN 'cancelled'
  WHEN now() < e.starts_at THEN 'upcoming'
  WHEN now() < e.ends_at THEN 'started'
  ELSE 'past'
END;

CREATE TABLE event_joins (
  event_id uuid NOT NULL REFERENCES events,
  member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
  joined_at timestamptz(3) NOT NULL DEFAULT now(),
  attended boolean NOT NULL DEFAULT false,
  PRIMARY KEY (member_id, event_id)
);
CREATE INDEX event_joins_event ON event_joins (event_id, joined_at, member_id);

CREATE FUNCTION count_event_joins() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE events SET joined_count = joined_count + CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END
  WHERE id = coalesce(NEW.event_id, OLD.event_id);
  RETURN NULL;
END $$;
CREATE TRIGGER count_event_joins AFTER INSERT OR DELETE ON event_joins
FOR EACH ROW EXECUTE FUNCTION count_event_joins();
