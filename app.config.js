const { LANGUAGES } = require("./core/languages.js");
const prompts = require("./locales/en/permissions.json");

// Adds the permission prompts, in each language, to app.json.
module.exports = ({ config }) => ({
  ...config,
  ios: { ...config.ios, infoPlist: { ...config.ios.infoPlist, ...prompts.ios } },
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [language, `./locales/${language}/permissions.json`]),
  ),
});
