-- A row is made when a vendorOS player's admin record is first needed, and goes with the player.
CREATE TABLE admin_settings (
  player_id uuid PRIMARY KEY REFERENCES players ON DELETE CASCADE,
  auto_recovery boolean NOT NULL DEFAULT true,
  offline_exhibition boolean NOT NULL DEFAULT false,
  offline_playlist_id uuid REFERENCES playlists ON DELETE SET NULL,
  pin_salt text NOT NULL DEFAULT replace(gen_random_uuid()::text, '-', ''),
  pin_hash text,
  -- The supervisor's latest report: version, update and faults.
  report jsonb,
  reported_at timestamptz
);
CREATE INDEX ON admin_settings (offline_playlist_id);

CREATE TABLE releases (
  version text PRIMARY KEY,
  notes text NOT NULL,
  sha256 text NOT NULL,
  signature text NOT NULL,
  bundle bytea NOT NULL,
  published_at timestamptz NOT NULL,
  withdrawn boolean NOT NULL DEFAULT false
);
