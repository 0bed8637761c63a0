-- Each table repeats the cat's owner, so that a sync is one walk along an index.

-- No check ties the two days together: two phones may each move one, and neither may be refused.
CREATE TABLE vaccinations (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
  cat_id uuid NOT NULL REFERENCES cats ON DELETE CASCADE,
  revision bigint NOT NULL,
  vaccine text NOT NULL,
  given_on date NOT NULL,
  next_due_on date,
  notes text,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX vaccinations_owner ON vaccinations (owner_id, revision);
CREATE INDEX vaccinations_cat ON vaccinations (cat_id);

CREATE TABLE weights (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
  cat_id uuid NOT NULL REFERENCES cats ON DELETE CASCADE,
  revision bigint NOT NULL,
  measured_on date NOT NULL,
  grams int NOT NULL CHECK (grams BETWEEN 100 AND 15000),
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX weights_owner ON weights (owner_id, revision);
CREATE INDEX weights_cat ON weights (cat_id);

CREATE TABLE daily_logs (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
  cat_id uuid NOT NULL REFERENCES cats ON DELETE CASCADE,
  revision bigint NOT NULL,
  day date NOT NULL,
  appetite text NOT NULL CHECK (appetite IN ('low', 'normal', 'high')),
  mood text NOT NULL CHECK (mood IN ('low', 'normal', 'high')),
  note text,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (cat_id, day)
);
CREATE INDEX daily_logs_owner ON daily_logs (owner_id, revision);

-- The id that a phone gave to a log which then joined another of the same day. `log_id` outlives
-- that log, so that the phone's late edits find it deleted.
CREATE TABLE merged_logs (
  id uuid NOT NULL,
  cat_id uuid NOT NULL REFERENCES cats ON DELETE CASCADE,
  log_id uuid NOT NULL,
  PRIMARY KEY (cat_id, id)
);

-- All that remains of a deleted entry. It does for entries what an emptied row does for a cat.
CREATE TABLE deleted_health_entries (
  id uuid NOT NULL,
  owner_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
  cat_id uuid NOT NULL REFERENCES cats ON DELETE CASCADE,
  revision bigint NOT NULL,
  PRIMARY KEY (cat_id, id)
);
CREATE INDEX deleted_health_entries_owner ON deleted_health_entries (owner_id, revision);
