import { z } from "zod";
import { MINUTE, SECOND } from "./clock.js";

export const PIN_MIN_DIGITS = 4;
export const PIN_MAX_DIGITS = 8;
export const PIN_TRIES = 3;
export const PIN_LOCK_MS = 60 * SECOND;
export const ADMIN_TOKEN_MS = 5 * MINUTE;

/** The text whose hex SHA-256 travels in place of the PIN. */
export const saltedPin = (pinSalt, pin) => `${pinSalt}:${pin}`;

export const pinDigestSchema = z.object({ pinDigest: z.hash("sha256").toLowerCase() });
