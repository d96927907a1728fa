export const ARTIST_ERRORS = {};
