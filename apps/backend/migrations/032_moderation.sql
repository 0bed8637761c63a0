-- One row for each item that was ever reported.
CREATE TABLE report_cases (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  target_type text NOT NULL,
  target_id uuid NOT NULL,
  author_id uuid REFERENCES members ON DELETE CASCADE,
  -- Set, in place of the author, if they deleted their account while it was open.
  author_left_at timestamptz(3),
  -- Set while it waits for a moderator.
  opened_at timestamptz(3),
  hidden_at timestamptz(3),
  urgent boolean NOT NULL DEFAULT false,
  UNIQUE (target_id, target_type)
);
CREATE INDEX report_cases_author ON report_cases (author_id);
CREATE INDEX report_cases_open ON report_cases (((NOT urgent)::int), opened_at, id)
WHERE opened_at IS NOT NULL;
CREATE INDEX report_cases_hidden ON report_cases (hidden_at, id) WHERE hidden_at IS NOT NULL;

CREATE TABLE reports (
  id uuid PRIMARY KEY,
  case_id uuid NOT NULL REFERENCES report_cases ON DELETE CASCADE,
  reporter_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
  reason text NOT NULL CHECK (reason IN ('spam', 'abuse', 'scam', 'other')),
  note text,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'actioned', 'dismissed')),
  -- The item's words when it was reported. Its photos are this row's photo_uses.
  snapshot text CHECK ((snapshot IS NOT NULL) = (status = 'open')),
  -- A hash of both, which outlives them and tells whether the item has changed since.
  fingerprint bytea NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX reports_case ON reports (case_id, status, created_at, id);
CREATE INDEX reports_reporter ON reports (reporter_id);

CREATE TRIGGER sync_photo_uses AFTER DELETE ON reports
FOR EACH ROW EXECUTE FUNCTION sync_photo_uses();

CREATE TABLE moderation_log (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  moderator_id uuid REFERENCES members ON DELETE SET NULL,
  action text NOT NULL,
  subject_id uuid NOT NULL,
  subject_name text,
  -- Whom it concerned.
  member_id uuid REFERENCES members ON DELETE CASCADE,
  reason text,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX moderation_log_newest ON moderation_log (created_at, id);
CREATE INDEX moderation_log_subject ON moderation_log (subject_id);
CREATE INDEX moderation_log_moderator ON moderation_log (moderator_id);
CREATE INDEX moderation_log_member ON moderation_log (member_id);

ALTER TABLE members
  ADD COLUMN status_since timestamptz(3) NOT NULL DEFAULT now(),
  ADD COLUMN status_reason text;
CREATE INDEX members_suspended ON members (status_since, id) WHERE status = 'suspended';
CREATE INDEX members_moderators ON members (id) WHERE role = 'moderator';
