import { DAY, SECOND } from "./clock.js";

export const ACCESS_FLAGS = ["view", "screens", "artist"];
export const PREVIEW_MS = 15 * SECOND;
export const OFFLINE_GRACE_MS = 30 * DAY;

// Dates arrive as ISO strings, Dates or milliseconds; a missing one is long past.
const instant = (date) => new Date(date ?? 0).getTime();

export function isLicensed(account, { reviewStatus, accessTier }) {
  return reviewStatus === "live" && account.tiers.includes(accessTier);
}

export function hasViewingAccess(account, now) {
  return instant(account.viewingAccessUntil) > now;
}

export function playsOnPhone(account, artwork, now) {
  return account.access.view && artwork.licensed && hasViewingAccess(account, now);
}

export function playsOnScreens(account, artwork, now) {
  return account.access.screens && artwork.licensed && hasViewingAccess(account, now);
}

export function isOwnWork(account, { artistId }) {
  return account.access.artist && account.artistId === artistId;
}

export function keepsPlaylists(account) {
  return account.access.view || account.access.screens;
}

/** The instant at which a stored work stops playing unless its access is checked again. */
export function offlineUntil({ accessCheckedAt, viewingAccessUntil }) {
  return Math.min(instant(accessCheckedAt) + OFFLINE_GRACE_MS, instant(viewingAccessUntil));
}
