CREATE TABLE photos (
  id uuid PRIMARY KEY,
  -- Deleting a member leaves their photos to go with their last use, like any other.
  owner_id uuid REFERENCES members ON DELETE SET NULL,
  visibility text NOT NULL CHECK (visibility IN ('public', 'private')),
  width int NOT NULL,
  height int NOT NULL,
  blurhash text NOT NULL,
  attached boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX photos_owner ON photos (owner_id);
CREATE INDEX photos_unattached ON photos (created_at) WHERE NOT attached;

ALTER TABLE members ADD COLUMN avatar_id uuid REFERENCES photos ON DELETE SET NULL;
CREATE INDEX members_avatar ON members (avatar_id) WHERE avatar_id IS NOT NULL;

-- One row for each place where a photo shows. Who may fetch a photo follows from these alone.
CREATE TABLE photo_uses (
  subject_id uuid NOT NULL,
  subject_table text NOT NULL,
  photo_id uuid NOT NULL REFERENCES photos,
  -- Copied from the photo, where they never change, so that a list reads this table alone.
  width int NOT NULL,
  height int NOT NULL,
  blurhash text NOT NULL,
  position int NOT NULL,
  alt text,
  -- Who may see it here, besides its owner: everyone when null.
  readers uuid[],
  hidden boolean NOT NULL DEFAULT false,
  PRIMARY KEY (photo_id, subject_id, subject_table)
);
CREATE INDEX photo_uses_subject ON photo_uses (subject_id, subject_table, position);

-- For every table that has photos: they hide when their row does, and leave when it is deleted.
-- The row is read as JSON so that a table may lack `hidden` or `deleted_at`.
CREATE FUNCTION sync_photo_uses() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  subject jsonb := to_jsonb(NEW);
BEGIN
  IF TG_OP = 'DELETE' OR subject ->> 'deleted_at' IS NOT NULL THEN
    DELETE FROM photo_uses WHERE subject_id = OLD.id AND subject_table = TG_TABLE_NAME;
  ELSIF subject ? 'hidden' THEN
    UPDATE photo_uses SET hidden = (subject -> 'hidden')::boolean
    WHERE subject_id = OLD.id AND subject_table = TG_TABLE_NAME;
  END IF;
  RETURN NULL;
END $$;

CREATE FUNCTION delete_unused_photo() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- Waits for anyone attaching or detaching the same photo, so that the check sees their work.
  PERFORM FROM photos WHERE id = OLD.photo_id FOR UPDATE;
  DELETE FROM photos
  WHERE id = OLD.photo_id AND NOT EXISTS (SELECT FROM photo_uses WHERE photo_id = OLD.photo_id);
  RETURN NULL;
END $$;
CREATE TRIGGER delete_unused_photo AFTER DELETE ON photo_uses
FOR EACH ROW EXECUTE FUNCTION delete_unused_photo();

CREATE FUNCTION queue_photo_file_removal() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM graphile_worker.add_job('removePhotoFiles', json_build_object('id', OLD.id));
  RETURN NULL;
END $$;
CREATE TRIGGER queue_photo_file_removal AFTER DELETE ON photos
FOR EACH ROW EXECUTE FUNCTION queue_photo_file_removal();
