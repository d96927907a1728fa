import { WEATHER_MAX_AGE_MS } from "../../core/weather.js";

export async function findWeather(db, { lat, lon }) {
  const row = await db.row(
    `SELECT lat, lon, temp_c, condition, wind_ms, observed_at, ask_after, fetching
     FROM weather WHERE lat = $1 AND lon = $2`,
    [lat, lon],
  );
  const { askAfter = 0, fetching = false, ...sample } = row ?? {};
  return { askAfter, fetching, sample: sample.observedAt ? sample : null };
}

/** True for the one caller, in any process, who may ask the source now. */
export async function claimFetch(db, { lat, lon }, { now, retryAt }) {
  const claimed = await db.run(
    `INSERT INTO weather (lat, lon, ask_after, fetching) VALUES ($1, $2, $4, true)
     ON CONFLICT (lat, lon) DO UPDATE SET ask_after = $4, fetching = true
       WHERE weather.ask_after <= $3`,
    [lat, lon, new Date(now), new Date(retryAt)],
  );
  return claimed === 1;
}

export const storeReading = (db, { lat, lon }, { tempC, windMs, condition }, { now, askAfter }) =>
  db.run(
    `UPDATE weather SET temp_c = $3, wind_ms = $4, condition = $5, observed_at = $6,
       ask_after = $7, fetching = false
     WHERE lat = $1 AND lon = $2`,
    [lat, lon, tempC, windMs, condition, new Date(now), new Date(askAfter)],
  );

export const giveUpFetch = (db, { lat, lon }) =>
  db.run("UPDATE weather SET fetching = false WHERE lat = $1 AND lon = $2", [lat, lon]);

export const pruneWeather = (db, now) =>
  db.run("DELETE FROM weather WHERE ask_after <= $1", [new Date(now - WEATHER_MAX_AGE_MS)]);
