import { ARTIST_ERRORS } from "./artists.js";
import { DEVICE_ADMIN_ERRORS } from "./deviceAdmin.js";
import { GENERAL_ERRORS } from "./general.js";
import { SCREEN_ERRORS } from "./screens.js";

/** Every refusal as `code: [status, message]`. Clients rely on the codes, so they never change. */
export const ERRORS = {
  ...GENERAL_ERRORS,
  ...SCREEN_ERRORS,
  ...DEVICE_ADMIN_ERRORS,
  ...ARTIST_ERRORS,
};

export class ApiError extends Error {
  /** `details` are sent beside the code; `retryAfter`, in seconds, also becomes the header. */
  constructor(code, { message, ...details } = {}) {
    const [status, standardMessage] = ERRORS[code];
    super(message ?? standardMessage);
    Object.assign(this, { code, status, details });
  }
}

/** The record, or a 404 if there is none. */
export function found(record) {
  if (!record) throw new ApiError("not_found");
  return record;
}
