import { readdirSync, readFileSync } from "node:fs";
import { basename, join } from "node:path";
import { createInstance } from "i18next";
import { DEFAULT_LANGUAGE, LANGUAGES } from "../core/languages.js";

const LOCALES_DIR = join(import.meta.dirname, "../locales");

function readLanguage(language) {
  const folder = join(LOCALES_DIR, language);
  const areas = readdirSync(folder)
    .filter((file) => file.endsWith(".json"))
    .map((file) => [basename(file, ".json"), JSON.parse(readFileSync(join(folder, file), "utf8"))]);
  return [language, { translation: Object.fromEntries(areas) }];
}

const folders = readdirSync(LOCALES_DIR).filter((name) => LANGUAGES.includes(name));
const i18n = createInstance();
await i18n.init({
  resources: Object.fromEntries(folders.map(readLanguage)),
  fallbackLng: DEFAULT_LANGUAGE,
  // Templates escape what they print, and plain-text mail must stay unescaped.
  interpolation: { escapeValue: false },
});

export const translator = (language) => i18n.getFixedT(language);
