import { ApiError } from "../errors/index.js";

/** A tier's one spelling, so that "Premium" on an account matches "premium" on a work. */
export function tierName(text) {
  const name = text.normalize("NFC").trim().toLowerCase();
  if (/^[\p{L}\p{N}_.-]{1,40}$/u.test(name)) return name;
  const message = `"${text}" cannot name a tier. Use up to 40 letters, digits and hyphens.`;
  throw new ApiError("invalid_input", { message });
}
