CREATE TABLE rate_limits (
  name text NOT NULL,
  key text NOT NULL,
  used integer NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (name, key)
);

CREATE TABLE lockouts (
  name text NOT NULL,
  key text NOT NULL,
  failures timestamptz[] NOT NULL DEFAULT '{}',
  locked_until timestamptz,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (name, key)
);
