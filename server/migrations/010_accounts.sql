CREATE TABLE artists (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  -- The name in lower case, so that "studio mul" finds Studio Mul instead of making a twin.
  name_key text NOT NULL UNIQUE
);

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  display_name text NOT NULL,
  locale text NOT NULL,
  -- Null until the invitation is accepted.
  password_hash text,
  can_view boolean NOT NULL,
  can_screens boolean NOT NULL,
  can_artist boolean NOT NULL,
  tiers text[] NOT NULL,
  -- Every tier that the account has ever held, against which late play reports are checked.
  held_tiers text[] NOT NULL,
  viewing_access_until timestamptz,
  artist_id uuid REFERENCES artists,
  screen_limit integer NOT NULL CHECK (screen_limit >= 0),
  created_at timestamptz NOT NULL,
  CHECK (artist_id IS NOT NULL OR NOT can_artist)
);
CREATE INDEX ON users (artist_id);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

-- The mailed links that set a password: invitations and resets.
CREATE TABLE password_links (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON password_links (user_id);
