import { MINUTE } from "../../core/clock.js";
import { WEATHER_MAX_AGE_MS, isRefreshDue, roundPosition } from "../../core/weather.js";
import { fetchWeather } from "../api/weather";
import { onForeground } from "../utils/onForeground";
import { createStoredState } from "./storedState";
import { createWhereabouts } from "./whereabouts";

/** The device has one report wherever it is, so that travelling never speeds up the asking. */
export function reportKey(place) {
  if (!place.tz) return "device";
  const { lat, lon } = roundPosition(place);
  return `${lat},${lon}`;
}

/** Keeps a report, `{ askedAt, sample }`, for each place that something on screen is watching. */
export function createWeather(services) {
  const { api, clock, time, connection, session } = services;
  const whereabouts = createWhereabouts(services);
  const store = createStoredState({
    name: "weather",
    version: 1,
    initial: { reports: {}, awaited: [] },
    partialize: ({ reports }) => ({ reports }),
  });
  const watchers = new Set();

  function record(key, change, isAwaited) {
    const now = time.now();
    store.setState(({ reports, awaited }) => {
      const recent = Object.entries(reports).filter(
        ([, { askedAt }]) => now - askedAt < WEATHER_MAX_AGE_MS,
      );
      return {
        reports: { ...Object.fromEntries(recent), [key]: { ...reports[key], ...change } },
        awaited: isAwaited ? [...awaited, key] : awaited.filter((other) => other !== key),
      };
    });
  }

  async function refresh({ place }) {
    whereabouts.refresh();
    if (!place || !connection.store.getState().online) return;
    const key = reportKey(place);
    const askedAt = store.getState().reports[key]?.askedAt;
    if (!isRefreshDue(askedAt, time.now())) return;

    record(key, { askedAt: time.now() }, true);
    try {
      const sample = await fetchWeather(api, place);
      record(key, { sample, askedAt: time.now() });
    } catch (error) {
      // A call that never reached the server does not use up the quarter of an hour.
      record(key, { askedAt: error.code === "unreachable" ? askedAt : time.now() });
    }
  }

  const refreshWatched = () => watchers.forEach(refresh);

  return {
    store,
    whereabouts,
    watch(place) {
      const watcher = { place };
      watchers.add(watcher);
      refresh(watcher);
      return () => {
        watchers.delete(watcher);
      };
    },
    restore: () =>
      Promise.all([store, whereabouts.store].map(({ persist }) => persist.rehydrate())),
    start() {
      const stopTicking = clock.every(MINUTE, refreshWatched);
      // The permission may have been changed in the system's settings meanwhile.
      const stopForeground = onForeground(() => {
        whereabouts.expire();
        refreshWatched();
      });
      const unsubscribeReset = session.onAccountExit(() => {
        whereabouts.clearLocation();
        store.setState({ reports: {} });
      });
      return () => {
        unsubscribeReset();
        stopTicking();
        stopForeground();
      };
    },
  };
}
