-- The server processes that are running. One that stops beating has lost its sockets.
CREATE TABLE nodes (
  id uuid PRIMARY KEY,
  beat_at timestamptz NOT NULL
);

-- A display as it registered itself. It outlives the players that pairing makes of it.
CREATE TABLE devices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash bytea NOT NULL UNIQUE,
  model text NOT NULL,
  os_type text NOT NULL CHECK (os_type IN ('vendorOS', 'generic')),
  os_version text NOT NULL,
  capabilities text[] NOT NULL,
  tz text,
  -- The process that holds its socket, or null while it is offline.
  node_id uuid,
  -- Its latest socket. Nothing that an earlier one reports is stored.
  connection_id uuid,
  status text NOT NULL DEFAULT 'offline',
  now_playing uuid,
  -- When the access in the last state that it was sent runs out.
  offline_until timestamptz,
  last_seen timestamptz NOT NULL
) WITH (fillfactor = 70);

CREATE TABLE screen_groups (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  ordinal bigint GENERATED ALWAYS AS IDENTITY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  name text NOT NULL
);
CREATE INDEX ON screen_groups (owner_id, ordinal);

CREATE TABLE players (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  ordinal bigint GENERATED ALWAYS AS IDENTITY,
  device_id uuid NOT NULL UNIQUE REFERENCES devices,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  group_id uuid REFERENCES screen_groups ON DELETE SET NULL,
  name text NOT NULL,
  -- The name without case or accents.
  search_text text NOT NULL DEFAULT '',
  fit text NOT NULL DEFAULT 'contain',
  rotation integer NOT NULL DEFAULT 0,
  sound boolean NOT NULL DEFAULT false,
  label boolean NOT NULL DEFAULT true,
  city_id text,
  -- The parts of the screen's state that commands move.
  playback jsonb NOT NULL DEFAULT '{"content": null, "hold": null, "scheduleAnchors": []}',
  store_playlist_ids uuid[] NOT NULL DEFAULT '{}',
  -- What the wall last said that it holds.
  storage jsonb,
  created_at timestamptz NOT NULL
) WITH (fillfactor = 70);
CREATE INDEX ON players (owner_id, ordinal);
CREATE INDEX ON players (group_id, ordinal) WHERE group_id IS NOT NULL;

CREATE TABLE pairing_codes (
  code text PRIMARY KEY,
  device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
  used boolean NOT NULL DEFAULT false,
  -- The player that using it made, until that player is retired.
  player_id uuid REFERENCES players ON DELETE SET NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON pairing_codes (device_id, expires_at);
CREATE INDEX ON pairing_codes (player_id) WHERE player_id IS NOT NULL;

CREATE TABLE schedules (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  ordinal bigint GENERATED ALWAYS AS IDENTITY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  player_id uuid REFERENCES players ON DELETE CASCADE,
  group_id uuid REFERENCES screen_groups ON DELETE CASCADE,
  playlist_id uuid NOT NULL REFERENCES playlists,
  weekdays integer[] NOT NULL,
  -- "HH:mm" on a wall clock in the zone.
  start_time text NOT NULL,
  end_time text NOT NULL,
  tz text NOT NULL,
  CHECK (num_nonnulls(player_id, group_id) = 1)
);
CREATE INDEX ON schedules (owner_id, ordinal);
CREATE INDEX ON schedules (player_id);
CREATE INDEX ON schedules (group_id);
CREATE INDEX ON schedules (playlist_id);

CREATE TABLE commands (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  ordinal bigint GENERATED ALWAYS AS IDENTITY,
  -- Shared by the commands of one request.
  batch_id uuid NOT NULL,
  audience text NOT NULL,
  player_id uuid NOT NULL REFERENCES players ON DELETE CASCADE,
  -- Where the screen was when the command was given.
  group_id uuid,
  device_id uuid NOT NULL,
  node_id uuid,
  kind text NOT NULL,
  payload jsonb NOT NULL,
  state text NOT NULL CHECK (state IN ('queued', 'sent', 'acked', 'failed', 'expired')),
  error text,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON commands (player_id);
CREATE INDEX ON commands (batch_id);
CREATE INDEX commands_pending ON commands (node_id) WHERE state IN ('queued', 'sent');
