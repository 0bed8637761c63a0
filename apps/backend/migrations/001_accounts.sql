-- Instants keep milliseconds, as JSON does, so that a cursor made from a reply is exact.

CREATE TABLE members (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL,
  display_name text NOT NULL,
  city text,
  language text NOT NULL DEFAULT 'en' CHECK (language IN ('en', 'es')),
  role text NOT NULL DEFAULT 'member' CHECK (role IN ('member', 'moderator')),
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'suspended')),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  deleted_at timestamptz(3)
);
CREATE UNIQUE INDEX members_email ON members (email) WHERE deleted_at IS NULL;
CREATE INDEX members_deleted ON members (id) WHERE deleted_at IS NOT NULL;

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash bytea NOT NULL UNIQUE,
  member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX sessions_member ON sessions (member_id);

CREATE TABLE mailed_codes (
  email text NOT NULL,
  purpose text NOT NULL,
  code_hash bytea NOT NULL,
  language text NOT NULL,
  wrong_tries int NOT NULL DEFAULT 0,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (email, purpose)
);

CREATE TABLE passkeys (
  id uuid PRIMARY KEY,
  member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
  credential_id text NOT NULL UNIQUE,
  public_key bytea NOT NULL,
  counter bigint NOT NULL,
  name text NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  last_used_at timestamptz(3)
);
CREATE INDEX passkeys_member ON passkeys (member_id, created_at, id);

CREATE TABLE passkey_challenges (
  challenge bytea PRIMARY KEY,
  -- Set when adding a passkey, and null when signing in.
  member_id uuid REFERENCES members ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);

-- The layout that rate-limiter-flexible reads and writes.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE follows (
  follower_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
  followee_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (follower_id, followee_id),
  CHECK (follower_id <> followee_id)
);
CREATE INDEX follows_followee ON follows (followee_id, created_at, follower_id);

CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (blocker_id, blocked_id),
  CHECK (blocker_id <> blocked_id)
);
CREATE INDEX blocks_blocker ON blocks (blocker_id, created_at, blocked_id);
CREATE INDEX blocks_blocked ON blocks (blocked_id, blocker_id);

-- The members whom a viewer does not see: blocked either way, or deleted and awaiting the purge.
-- PL/pgSQL keeps the plan between calls; a SQL function would plan it for every statement.
CREATE FUNCTION unseen_by(viewer uuid) RETURNS uuid[] LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN ARRAY(
    SELECT blocked_id FROM blocks WHERE blocker_id = viewer
    UNION ALL SELECT blocker_id FROM blocks WHERE blocked_id = viewer
    UNION ALL SELECT id FROM members WHERE deleted_at IS NOT NULL
  );
END $$;
