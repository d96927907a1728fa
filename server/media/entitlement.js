import { isLicensed, isOwnWork, playsOnPhone, playsOnScreens } from "../../core/access.js";
import { findAccount } from "../accounts/queries.js";
import { isVisibleTo } from "../catalogue/present.js";
import { screenShows } from "../devices/access.js";

/** The best of a work that a caller may have: full, preview, none, or null if it is hidden. */
export async function entitlementTo({ db, clock }, { account, device }, work) {
  if (account) {
    if (!isVisibleTo(account, work)) return null;
    const plays = playsOnPhone(account, { licensed: isLicensed(account, work) }, clock.now());
    return plays || isOwnWork(account, work) ? "full" : "preview";
  }

  const [owner, shown] = await Promise.all([
    findAccount(db, device.ownerId),
    screenShows(db, device.playerId, work.id),
  ]);
  if (!owner || !shown || work.reviewStatus !== "live") return null;
  const plays = playsOnScreens(owner, { licensed: isLicensed(owner, work) }, clock.now());
  return plays ? "full" : "none";
}
