export const DEVICE_ADMIN_ERRORS = {
  pin_required: [403, "This screen has a PIN. Unlock it and send the X-Admin-Token."],
  wrong_pin: [403, "The PIN is wrong."],
  pin_locked: [429, "Too many wrong PINs. Wait a minute and try again."],
  pin_not_set: [409, "This screen has no PIN."],
  playlist_not_stored: [409, "Every work of the playlist must be stored on this screen first."],
};
