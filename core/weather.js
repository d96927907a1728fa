import { HOUR, MINUTE } from "./clock.js";

export const CONDITIONS = ["clear", "cloud", "rain", "snow", "fog", "storm"];
export const WEATHER_REFRESH_MS = 15 * MINUTE;
export const WEATHER_MAX_AGE_MS = 3 * HOUR;

const WMO_RANGES = [
  [0, 1, "clear"],
  [40, 49, "fog"],
  [50, 69, "rain"],
  [70, 79, "snow"],
  [80, 84, "rain"],
  [85, 88, "snow"],
  [95, 99, "storm"],
];

/** The condition that a source means by one of our words or a WMO code; null for anything else. */
export function conditionOf(value) {
  if (typeof value !== "string" && typeof value !== "number") return null;
  const text = String(value).trim().toLowerCase();
  if (CONDITIONS.includes(text)) return text;
  if (!/^\d+$/.test(text)) return null;
  const code = Number(text);
  return WMO_RANGES.find(([from, to]) => code >= from && code <= to)?.[2] ?? "cloud";
}

// Adding zero turns -0 into 0, so that both sides of the equator share one key.
const toTenth = (degrees) => Math.round(degrees * 10) / 10 + 0;

/** About 11 km: close enough for the weather and the sun, too coarse to find a home. */
export function roundPosition({ lat, lon }) {
  return { lat: toTenth(lat), lon: toTenth(lon) };
}

/** `askedAt` is the last request, answered or not. One far in the future came from a wrong clock. */
export function isRefreshDue(askedAt, now) {
  return askedAt == null || Math.abs(now - new Date(askedAt).getTime()) >= WEATHER_REFRESH_MS;
}

/** The sample while it is under three hours old, and null after that. */
export function usableSample(sample, now) {
  if (!sample) return null;
  return now - new Date(sample.observedAt).getTime() < WEATHER_MAX_AGE_MS ? sample : null;
}
