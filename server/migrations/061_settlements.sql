CREATE TABLE closed_periods (
  period text PRIMARY KEY,
  pool_minor bigint NOT NULL CHECK (pool_minor > 0),
  currency text NOT NULL,
  total_seconds bigint NOT NULL CHECK (total_seconds > 0)
);

CREATE TABLE settlements (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  artist_id uuid NOT NULL REFERENCES artists,
  period text NOT NULL REFERENCES closed_periods,
  seconds bigint NOT NULL,
  amount_minor bigint NOT NULL CHECK (amount_minor >= 0),
  status text NOT NULL DEFAULT 'pending'
    CHECK (status IN ('pending', 'processing', 'paid', 'held')),
  hold_reason text,
  UNIQUE (artist_id, period),
  CHECK ((status = 'held') = (hold_reason IS NOT NULL))
);
CREATE INDEX ON settlements (period);

CREATE TABLE settlement_lines (
  settlement_id uuid NOT NULL REFERENCES settlements,
  artwork_id uuid NOT NULL REFERENCES artworks,
  -- When the seconds were played: before the period, if they were reported late.
  month text NOT NULL,
  -- As it was at closing, so that a statement always reads the same.
  title text NOT NULL,
  seconds bigint NOT NULL,
  amount_minor bigint NOT NULL,
  PRIMARY KEY (settlement_id, artwork_id, month)
);

CREATE TABLE settlement_history (
  settlement_id uuid NOT NULL REFERENCES settlements,
  step bigint GENERATED ALWAYS AS IDENTITY,
  status text NOT NULL,
  reason text,
  at timestamptz NOT NULL,
  PRIMARY KEY (settlement_id, step)
);
