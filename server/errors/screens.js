export const SCREEN_ERRORS = {
  code_unknown: [404, "No screen shows this code."],
  code_expired: [410, "Code expired"],
  code_taken: [409, "This screen belongs to another account"],
  pairing_locked: [429, "Too many wrong codes. Wait a few minutes and try again."],
  screen_limit: [409, "This account has as many screens as it can."],

  player_offline: [409, "This screen is offline."],
  capability_missing: [409, "This screen does not support that."],

  group_limit: [409, "This account has as many groups as it can."],
  schedule_limit: [409, "This screen or group has as many schedule entries as it can."],
  schedule_overlap: [409, "This overlaps another schedule entry."],
};
