ALTER TABLE artworks
  -- Tiers in which it was live before, whose holders may still report plays of it.
  ADD past_tiers text[] NOT NULL DEFAULT '{}',
  ADD withdrawn_by_artist boolean NOT NULL DEFAULT false,
  -- True once the work has left the approved or live status, until the operator next reviews it.
  ADD approval_expired boolean NOT NULL DEFAULT false,
  ADD resubmitted_at timestamptz;

-- A file from the studio and its text, until it has been converted into a work.
CREATE TABLE uploads (
  -- Also the name of the stored file, and later the work's media key.
  id uuid PRIMARY KEY,
  artist_id uuid NOT NULL REFERENCES artists,
  -- The work whose video this replaces, if any.
  artwork_id uuid UNIQUE REFERENCES artworks,
  title text NOT NULL,
  description text NOT NULL,
  source_lang text NOT NULL,
  file_name text NOT NULL,
  -- Which try of which job is converting it, and when that last showed a sign of life.
  job_id uuid,
  attempt integer,
  heartbeat_at timestamptz,
  progress real NOT NULL DEFAULT 0,
  -- Null while the file waits or converts.
  failure text,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON uploads (artist_id);

CREATE TABLE payout_profiles (
  artist_id uuid PRIMARY KEY REFERENCES artists,
  -- Bank details go with the account that entered them.
  saved_by uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  sealed bytea NOT NULL,
  updated_at timestamptz NOT NULL
);
CREATE INDEX ON payout_profiles (saved_by);
