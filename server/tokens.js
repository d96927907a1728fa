import { createHmac, hash, randomBytes, timingSafeEqual } from "node:crypto";

export const randomToken = () => randomBytes(32).toString("base64url");

/** Tokens are stored only as this hash, so that a copy of the database opens nothing. */
export const hashToken = (token) => hash("sha256", token, "buffer");

/** `purpose` keeps a signature made for one use from passing for another. */
export function createSigner(secret) {
  const sign = (purpose, text) =>
    createHmac("sha256", secret).update(`${purpose}\n${text}`).digest("base64url");

  return {
    sign,
    verify: (purpose, text, signature) =>
      timingSafeEqual(hashToken(sign(purpose, text)), hashToken(signature)),
  };
}
