import en from "./en/app.js";

/** The strings that the app bundles. The display, mail and the studio load their own files. */
export const appStrings = { en };
