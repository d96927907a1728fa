import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from "node:crypto";

// A sealed profile is a version byte, a nonce, the authentication tag and the cipher text.
const VERSION = 1;
const CIPHER = "aes-256-gcm";
const NONCE_END = 1 + 12;
const TAG_END = NONCE_END + 16;

const keyFrom = (secret) => Buffer.from(hkdfSync("sha256", secret, "", "oriel payout profile", 32));

/** The artist's id is authenticated too, so one artist's profile never opens as another's. */
export function seal(profile, { payoutKey, artistId }) {
  const nonce = randomBytes(NONCE_END - 1);
  const cipher = createCipheriv(CIPHER, keyFrom(payoutKey), nonce).setAAD(Buffer.from(artistId));
  const body = Buffer.concat([cipher.update(JSON.stringify(profile)), cipher.final()]);
  return Buffer.concat([Buffer.of(VERSION), nonce, cipher.getAuthTag(), body]);
}

/** The profile, or null if it was sealed with another key or has been tampered with. */
export function unseal(sealed, { payoutKey, artistId }) {
  const decipher = createDecipheriv(CIPHER, keyFrom(payoutKey), sealed.subarray(1, NONCE_END))
    .setAAD(Buffer.from(artistId))
    .setAuthTag(sealed.subarray(NONCE_END, TAG_END));
  try {
    return JSON.parse(Buffer.concat([decipher.update(sealed.subarray(TAG_END)), decipher.final()]));
  } catch {
    return null;
  }
}
