import { ADMIN_TOKEN_MS } from "../../core/pin.js";
import { ApiError } from "../errors/index.js";
import { createSigner } from "../tokens.js";
import { findPinHash } from "./queries.js";

const PURPOSE = "admin token";

// Tokens are signed with the PIN's hash, so setting a PIN ends every token given out before.
export function issueAdminToken({ playerId, pinHash }, now) {
  const end = now + ADMIN_TOKEN_MS;
  const signature = createSigner(pinHash).sign(PURPOSE, `${playerId}.${end}`);
  return { adminToken: `${end}.${signature}`, expiresAt: new Date(end).toISOString() };
}

/** Passes if the player has no PIN or the token is good for it; else refuses with 403. */
export async function requireAdminToken({ db, clock }, playerId, adminToken) {
  const pinHash = await findPinHash(db, playerId);
  if (!pinHash) return;

  const [, end, signature] = /^(\d+)\.(.+)$/.exec(adminToken ?? "") ?? [];
  const isGood =
    Number(end) > clock.now() &&
    createSigner(pinHash).verify(PURPOSE, `${playerId}.${end}`, signature);
  if (!isGood) throw new ApiError("pin_required");
}
