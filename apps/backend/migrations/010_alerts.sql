-- An alert only points at its subject. What it says is read from the subject each time.
CREATE TABLE alerts (
  -- A hash of its cause and its recipient, so that a repeated cause finds it already there.
  id uuid PRIMARY KEY,
  recipient_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
  kind text NOT NULL,
  subject_id uuid NOT NULL,
  occasion text NOT NULL DEFAULT '',
  actor_id uuid REFERENCES members ON DELETE CASCADE,
  read boolean NOT NULL DEFAULT false,
  mailed boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL DEFAULT statement_timestamp()
);
CREATE INDEX alerts_recipient ON alerts (recipient_id, created_at, id);
CREATE INDEX alerts_unread ON alerts (recipient_id) WHERE NOT read;
CREATE INDEX alerts_actor ON alerts (actor_id) WHERE actor_id IS NOT NULL;

-- A toggle is on until it has a row that says otherwise.
CREATE TABLE alert_toggles (
  member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
  toggle text NOT NULL,
  is_on boolean NOT NULL,
  unsubscribed_at timestamptz(3),
  PRIMARY KEY (member_id, toggle)
);
