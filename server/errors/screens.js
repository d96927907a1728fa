export const SCREEN_ERRORS = {};
