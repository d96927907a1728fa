-- The id under which a screen or phone keeps its running totals.
CREATE TABLE play_counters (
  id uuid PRIMARY KEY,
  account_id uuid REFERENCES users ON DELETE SET NULL
);
CREATE INDEX ON play_counters (account_id);

-- The highest that each counter has claimed, before the 24-hour rule.
CREATE TABLE play_totals (
  counter_id uuid NOT NULL REFERENCES play_counters,
  day date NOT NULL,
  artwork_id uuid NOT NULL REFERENCES artworks,
  -- A player's id, or for phones an account's. No foreign key, since totals outlive both.
  reporter_id uuid NOT NULL,
  on_wall boolean NOT NULL,
  plays integer NOT NULL,
  seconds integer NOT NULL,
  PRIMARY KEY (counter_id, day, artwork_id)
);
CREATE INDEX play_totals_by_reporter ON play_totals (reporter_id, day);

-- What artists read, kept in step by each report. The subject is a work or an artist.
CREATE TABLE monthly_results (
  subject_id uuid NOT NULL,
  month text NOT NULL,
  wall_plays bigint NOT NULL,
  wall_seconds bigint NOT NULL,
  phone_plays bigint NOT NULL,
  phone_seconds bigint NOT NULL,
  screens integer NOT NULL,
  PRIMARY KEY (subject_id, month)
) WITH (fillfactor = 70);

-- The screens that monthly_results has already counted.
CREATE TABLE monthly_screens (
  subject_id uuid NOT NULL,
  month text NOT NULL,
  reporter_id uuid NOT NULL,
  PRIMARY KEY (reporter_id, month, subject_id)
);

-- Credited seconds that no statement has paid for yet. Closing a month takes its rows away.
CREATE TABLE unsettled_seconds (
  month text NOT NULL,
  account_id uuid NOT NULL,
  artwork_id uuid NOT NULL REFERENCES artworks,
  seconds bigint NOT NULL,
  PRIMARY KEY (month, account_id, artwork_id)
);

-- The latest time for which an account's phones and walls may report plays. Withdrawing access
-- lowers these only to the end of the offline grace period, during which downloads still play.
ALTER TABLE users ADD held_phones_until timestamptz, ADD held_walls_until timestamptz;

CREATE FUNCTION remember_held_access() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NEW.can_view THEN
    NEW.held_phones_until = greatest(NEW.held_phones_until, NEW.viewing_access_until);
  END IF;
  IF NEW.can_screens THEN
    NEW.held_walls_until = greatest(NEW.held_walls_until, NEW.viewing_access_until);
  END IF;
  RETURN NEW;
END $$;

CREATE TRIGGER remember_held_access BEFORE INSERT OR UPDATE ON users
  FOR EACH ROW EXECUTE FUNCTION remember_held_access();
