CREATE EXTENSION IF NOT EXISTS unaccent;

-- Text as it is compared: "Lucía O’Neill-Díaz" becomes "lucia oneill diaz".
CREATE FUNCTION search_text(written text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN btrim(regexp_replace(
  lower(replace(unaccent('unaccent', written), '''', '')), '[[:punct:][:space:]]+', ' ', 'g'));

-- One row for each word of each name, so that a search walks only the names that it could match.
CREATE TABLE name_words (
  word text COLLATE "C" NOT NULL,
  member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
  whole_name text COLLATE "C" NOT NULL,
  PRIMARY KEY (word, member_id) INCLUDE (whole_name)
);
CREATE INDEX name_words_member ON name_words (member_id);

CREATE FUNCTION index_name() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM name_words WHERE member_id = NEW.id;
  INSERT INTO name_words SELECT DISTINCT word, NEW.id, whole_name
  FROM search_text(NEW.display_name) whole_name, string_to_table(whole_name, ' ') word;
  RETURN NULL;
END $$;
CREATE TRIGGER index_name AFTER INSERT ON members FOR EACH ROW EXECUTE FUNCTION index_name();
CREATE TRIGGER index_new_name AFTER UPDATE OF display_name ON members
FOR EACH ROW WHEN (NEW.display_name <> OLD.display_name) EXECUTE FUNCTION index_name();

-- English stems, which also drop Spanish plurals. No stop words: a cat can be called Will.
CREATE TEXT SEARCH DICTIONARY word_stems (TEMPLATE = snowball, LANGUAGE = english);
CREATE TEXT SEARCH CONFIGURATION word_stems (COPY = english);
ALTER TEXT SEARCH CONFIGURATION word_stems ALTER MAPPING REPLACE english_stem WITH word_stems;

-- The cost keeps the planner from ever working this out for each post in place of using the index.
CREATE FUNCTION search_words(written text) RETURNS tsvector LANGUAGE sql IMMUTABLE STRICT COST 10000
RETURN to_tsvector('word_stems', search_text(written));

-- Numbers the stretches of 1, 6, 36, 216 and 1,296 hours that hold an instant. No two lengths share
-- a number, and the stretch before has the number before.
CREATE FUNCTION time_spans(instant timestamptz) RETURNS int[] LANGUAGE plpgsql IMMUTABLE AS $$
DECLARE
  hours int := floor(date_part('epoch', instant) / 3600);
BEGIN
  RETURN ARRAY[hours, hours / 6, hours / 36, hours / 216, hours / 1296];
END $$;

-- With a pending list, every search would first read the latest posts one by one.
CREATE INDEX posts_search ON posts USING gin (search_words(text), time_spans(created_at))
WITH (fastupdate = off);
