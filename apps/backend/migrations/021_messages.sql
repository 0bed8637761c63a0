-- Two members have one conversation, and its id is known before either of them writes.
CREATE FUNCTION conversation_between(one uuid, other uuid) RETURNS uuid LANGUAGE sql IMMUTABLE
AS $$ SELECT md5(least(one, other)::text || greatest(one, other)::text)::uuid $$;

CREATE TABLE conversations (
  id uuid PRIMARY KEY GENERATED ALWAYS AS (conversation_between(starter_id, invitee_id)) STORED,
  starter_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
  invitee_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
  last_seq int NOT NULL DEFAULT 0,
  last_message_at timestamptz(3) NOT NULL DEFAULT now(),
  revision int NOT NULL DEFAULT 0,
  CHECK (starter_id <> invitee_id)
);
CREATE INDEX conversations_starter ON conversations (starter_id, last_message_at, id);
CREATE INDEX conversations_invitee ON conversations (invitee_id, last_message_at, id);

-- What each of the two keeps for themselves. A send does not touch it.
CREATE TABLE conversation_members (
  conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
  member_id uuid NOT NULL,
  other_id uuid NOT NULL,
  read_seq int NOT NULL DEFAULT 0,
  cleared_seq int NOT NULL DEFAULT 0,
  -- The message that the last mail was about.
  mailed_seq int NOT NULL DEFAULT 0,
  muted boolean NOT NULL DEFAULT false,
  PRIMARY KEY (conversation_id, member_id)
) WITH (fillfactor = 90);

-- A row stays as long as its conversation, so the numbers have no gaps and a repeat adds nothing.
CREATE TABLE messages (
  id uuid PRIMARY KEY,
  conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
  seq int NOT NULL,
  sender_id uuid NOT NULL,
  recipient_id uuid NOT NULL,
  -- Null once it is erased, some days after its deletion.
  text text,
  hidden boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  read_at timestamptz(3),
  deleted_at timestamptz(3),
  -- Null once the sweep for unread messages has dealt with it.
  mail_due_at timestamptz(3),
  UNIQUE (conversation_id, seq)
);
CREATE INDEX messages_unread ON messages (recipient_id, conversation_id, seq) WHERE read_at IS NULL;
CREATE INDEX messages_to_mail ON messages (mail_due_at)
WHERE read_at IS NULL AND mail_due_at IS NOT NULL;
CREATE INDEX messages_to_erase ON messages (deleted_at)
WHERE deleted_at IS NOT NULL AND text IS NOT NULL;

-- On `text`, not `deleted_at`: a deleted message's photo stays for reports until it is erased.
CREATE TRIGGER sync_photo_uses AFTER UPDATE OF hidden, text OR DELETE ON messages
FOR EACH ROW EXECUTE FUNCTION sync_photo_uses();

CREATE FUNCTION revise_conversation() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE conversations SET revision = revision + 1 WHERE id = NEW.conversation_id;
  RETURN NULL;
END $$;
CREATE TRIGGER revise_conversation AFTER UPDATE OF hidden, deleted_at ON messages FOR EACH ROW
WHEN ((OLD.hidden, OLD.deleted_at) IS DISTINCT FROM (NEW.hidden, NEW.deleted_at))
EXECUTE FUNCTION revise_conversation();
