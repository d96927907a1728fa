import { apportion, sumOf } from "./apportion.js";
import { DAY, SECOND } from "./clock.js";

export const DAY_SECONDS = DAY / SECOND;

const secondsIn = (claims) => sumOf(claims, (claim) => claim.seconds);

function scaledTo(limit, claims) {
  const claimed = secondsIn(claims);
  if (claimed <= limit) return claims;
  const parts = claims.map(({ artworkId, seconds }) => ({ id: artworkId, weight: seconds }));
  const shares = apportion(limit, parts);
  return claims.map(({ artworkId, plays }) => ({
    artworkId,
    plays: Math.floor((plays * limit) / claimed),
    seconds: shares.get(artworkId),
  }));
}

function difference(after, before) {
  const earlier = new Map(before.map((claim) => [claim.artworkId, claim]));
  return after.map(({ artworkId, plays, seconds }) => ({
    artworkId,
    plays: plays - (earlier.get(artworkId)?.plays ?? 0),
    seconds: seconds - (earlier.get(artworkId)?.seconds ?? 0),
  }));
}

/**
 * What each work gains or loses when one reporter's `{ artworkId, plays, seconds }` claims for a
 * day grow from `before` to `after`. A day is worth 24 hours at most. Once its month is closed,
 * its hours have been paid for, so late claims share only what was left of it.
 */
export function creditChange({ before, after, closed }) {
  if (!closed) return difference(scaledTo(DAY_SECONDS, after), scaledTo(DAY_SECONDS, before));
  return scaledTo(Math.max(0, DAY_SECONDS - secondsIn(before)), difference(after, before));
}
