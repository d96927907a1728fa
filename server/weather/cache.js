import { setTimeout as pause } from "node:timers/promises";
import { MINUTE } from "../../core/clock.js";
import { WEATHER_REFRESH_MS, roundPosition, usableSample } from "../../core/weather.js";
import { createRateLimit } from "../limits/rateLimit.js";
import { claimFetch, findWeather, giveUpFetch, storeReading } from "./queries.js";
import { WEATHER_TIMEOUT_MS } from "./source.js";

const RETRY_AFTER_FAILURE_MS = MINUTE;
const POLL_MS = 50;
// Keeps one caller from spending the operator's quota at the source.
const FETCHES_PER_CALLER = { name: "weather", max: 100, windowMs: WEATHER_REFRESH_MS };

/** Returns `sampleAt(position, callerId)`: a WeatherSample under three hours old, or null. */
export function createWeatherCache(services) {
  const { db, weather, clock, log } = services;
  const fetches = createRateLimit(services, FETCHES_PER_CALLER);
  const refreshing = new Map();

  async function fetchAndStore(position) {
    const reading = await weather.read(position).catch((error) => {
      log.warn(`The weather source gave no sample: ${error.message}.`);
    });
    if (!reading) return giveUpFetch(db, position);
    const now = clock.now();
    return storeReading(db, position, reading, { now, askAfter: now + WEATHER_REFRESH_MS });
  }

  async function refresh(position) {
    const now = clock.now();
    if (await claimFetch(db, position, { now, retryAt: now + RETRY_AFTER_FAILURE_MS })) {
      await fetchAndStore(position);
    }
    // Another process may hold the claim. Its answer is worth as long a wait as our own.
    for (let waited = 0; ; waited += POLL_MS) {
      const { fetching, sample } = await findWeather(db, position);
      if (!fetching || waited >= WEATHER_TIMEOUT_MS) return sample;
      await pause(POLL_MS);
    }
  }

  function refreshOnce(position) {
    const key = `${position.lat},${position.lon}`;
    if (!refreshing.has(key)) {
      const done = refresh(position).finally(() => refreshing.delete(key));
      refreshing.set(key, done);
    }
    return refreshing.get(key);
  }

  return async function sampleAt(exactPosition, callerId) {
    const position = roundPosition(exactPosition);
    const { askAfter, fetching, sample } = await findWeather(db, position);
    const due = askAfter <= clock.now();
    if (!weather || !(due || fetching)) return usableSample(sample, clock.now());

    if (due) await fetches.take(callerId);
    return usableSample(await refreshOnce(position), clock.now());
  };
}
