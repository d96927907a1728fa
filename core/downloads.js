import { offlineUntil } from "./access.js";
import { DAY } from "./clock.js";

export const MAX_DOWNLOADS = 5000;
const WARNING_MS = 5 * DAY;
// Left free so that the system, and the app's own records, can still be written.
const RESERVED_BYTES = 100_000_000;

/** Whether a download may play at `now`: "ok", "lapsed" or "withdrawn". */
export function accessOf(download, now) {
  if (download.withdrawn) return "withdrawn";
  return now < offlineUntil(download) ? "ok" : "lapsed";
}

export function endsSoon(download, now) {
  return accessOf(download, now) === "ok" && offlineUntil(download) - now <= WARNING_MS;
}

/** How many bytes must be freed before `bytes` more will fit; 0 when they do. */
export function missingSpace(bytes, freeBytes) {
  return bytes > 0 ? Math.max(0, bytes + RESERVED_BYTES - freeBytes) : 0;
}

/** The download that speaks for several: the first to lapse, among those not withdrawn. */
export function firstToEnd(downloads) {
  const end = (download) => (download.withdrawn ? Infinity : offlineUntil(download));
  return downloads.reduce((first, download) => (end(download) < end(first) ? download : first));
}
