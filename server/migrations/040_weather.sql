-- One row per rounded position. Nothing ties a position to an account.
CREATE TABLE weather (
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  temp_c double precision,
  wind_ms double precision,
  condition text,
  observed_at timestamptz,
  -- The source is not asked about this position again before then.
  ask_after timestamptz NOT NULL,
  fetching boolean NOT NULL,
  PRIMARY KEY (lat, lon)
);
