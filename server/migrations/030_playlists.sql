CREATE TABLE playlists (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  ordinal bigint GENERATED ALWAYS AS IDENTITY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  name text NOT NULL,
  -- How long each work stays. Null means once through.
  stay_minutes integer,
  updated_at timestamptz NOT NULL
);
CREATE INDEX ON playlists (owner_id, ordinal);

CREATE TABLE playlist_items (
  playlist_id uuid NOT NULL REFERENCES playlists ON DELETE CASCADE,
  position integer NOT NULL,
  artwork_id uuid NOT NULL REFERENCES artworks,
  PRIMARY KEY (playlist_id, position),
  UNIQUE (artwork_id, playlist_id)
);
