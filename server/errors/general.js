export const GENERAL_ERRORS = {
  invalid_input: [400, "The request is not valid."],
  unauthorized: [401, "Sign in to continue."],
  missing_access: [403, "This account does not have the access that this needs."],
  not_found: [404, "Nothing was found here."],
  too_large: [413, "The request is too large."],
  range_not_satisfiable: [416, "That range lies outside the file."],
  rate_limited: [429, "Too many tries. Wait a little and try again."],
  internal: [500, "Something went wrong on the server."],
  unavailable: [503, "The server cannot reach its database."],

  invalid_credentials: [401, "The email address or password is wrong."],
  wrong_password: [403, "The password is wrong."],
  invite_expired: [410, "This link has expired or was already used."],

  artwork_locked: [403, "Not in your viewing access."],
  media_link_expired: [410, "This media link has expired. Ask for a new one."],

  playlist_full: [409, "This playlist holds as many works as it can."],
  playlist_limit: [409, "This account has as many playlists as it can."],
  playlist_in_use: [409, "A schedule uses this playlist. Remove the schedule first."],

  weather_unavailable: [503, "There is no recent weather for this place."],
};
