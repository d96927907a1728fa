CREATE TABLE artworks (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- The catalogue lists the highest first.
  ordinal bigint GENERATED ALWAYS AS IDENTITY,
  artist_id uuid NOT NULL REFERENCES artists,
  title text NOT NULL,
  description text NOT NULL DEFAULT '',
  source_lang text NOT NULL DEFAULT 'en',
  type text NOT NULL CHECK (type IN ('video', 'realtime')),
  -- A video's folder under MEDIA_DIR, or a real-time piece's id.
  media_key text NOT NULL,
  inputs text[] NOT NULL DEFAULT '{}',
  access_tier text NOT NULL DEFAULT 'standard',
  review_status text NOT NULL DEFAULT 'pending'
    CHECK (review_status IN ('pending', 'approved', 'rejected', 'live', 'withdrawn')),
  review_reason text,
  first_live_at timestamptz,
  duration_ms integer,
  width integer,
  height integer,
  has_audio boolean NOT NULL DEFAULT false,
  placeholder text,
  -- {wall, phone, preview}, each {name, bytes, sha256, blockHash}. Null for a real-time piece.
  files jsonb,
  -- Title and artist without case or accents.
  search_text text NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON artworks (artist_id, ordinal);
CREATE INDEX artworks_live ON artworks (ordinal) WHERE review_status = 'live';
CREATE INDEX artworks_live_by_type ON artworks (type, ordinal) WHERE review_status = 'live';

-- Every ending of every word, cut to six characters. A prefix search over endings finds any part
-- of a word, of any length and in any script, whatever the database's locale.
CREATE FUNCTION word_endings(words text) RETURNS tsvector
  LANGUAGE sql IMMUTABLE PARALLEL SAFE COST 1000
  RETURN array_to_tsvector(ARRAY(
    SELECT substr(word, start, 6)
    FROM string_to_table(words, ' ') AS word, generate_series(1, length(word)) AS start
  ));

CREATE INDEX artworks_search ON artworks USING gin (word_endings(search_text))
  WITH (fastupdate = off);
