const { withGradleProperties } = require("expo/config-plugins");
const { LANGUAGES } = require("./core/languages.js");
const prompts = require("./locales/en/permissions.json");

// Android's default of 6 MB is less than a large account's cached playlists.
const STORAGE_LIMIT = { type: "property", key: "AsyncStorage_db_size_in_MB", value: "100" };

function withStorageLimit(config) {
  return withGradleProperties(config, (mod) => {
    const otherProperties = mod.modResults.filter(({ key }) => key !== STORAGE_LIMIT.key);
    return { ...mod, modResults: [...otherProperties, STORAGE_LIMIT] };
  });
}

function withPermissionPrompts(config) {
  return {
    ...config,
    ios: { ...config.ios, infoPlist: { ...config.ios.infoPlist, ...prompts.ios } },
    locales: Object.fromEntries(
      LANGUAGES.map((language) => [language, `./locales/${language}/permissions.json`]),
    ),
  };
}

module.exports = ({ config }) => withStorageLimit(withPermissionPrompts(config));
