import { SECOND } from "./clock.js";

export const PROTOCOL = 1;
export const HELLO_TIMEOUT_MS = 10 * SECOND;
export const STATUS_INTERVAL_MS = 15 * SECOND;
export const SILENCE_MS = 45 * SECOND;

/** Why the server closed a socket: 4000 plus the nearest HTTP status. */
export const CLOSE = { badHello: 4400, unknownToken: 4401, replaced: 4409, flooding: 4429 };
