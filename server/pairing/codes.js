import { randomInt } from "node:crypto";
import { MINUTE } from "../../core/clock.js";
import { CODE_ALPHABET, CODE_LENGTH, CODE_LIFETIME_MS } from "../../core/pairingCode.js";
import { findCodesLastingUntil, insertCodes } from "./queries.js";

/** A code leaves the wall this long before it expires, so whoever is typing it can finish. */
export const CODE_RENEWAL_MS = MINUTE;

const randomCode = () =>
  Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join(
    "",
  );

/** The `{ code, expiresAt }` that each of these devices should show, by device, made if need be. */
export async function currentCodes(db, deviceIds, now) {
  const codes = new Map();
  if (deviceIds.length === 0) return codes;

  let rows = await findCodesLastingUntil(db, deviceIds, now + CODE_RENEWAL_MS);
  // A second round is needed only when a random code happens to be taken.
  for (;;) {
    for (const { deviceId, ...code } of rows) codes.set(deviceId, code);
    const lacking = deviceIds.filter((id) => !codes.has(id));
    if (lacking.length === 0) return codes;
    rows = await insertCodes(db, lacking, lacking.map(randomCode), now + CODE_LIFETIME_MS);
  }
}
