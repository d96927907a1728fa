/** Each interface language by its own name. Hermes has no `Intl.DisplayNames`. */
export const LANGUAGE_NAMES = {
  en: "English",
  ko: "한국어",
  ja: "日本語",
  "zh-Hans": "简体中文",
  "zh-Hant": "繁體中文",
  es: "Español",
  fr: "Français",
  de: "Deutsch",
  it: "Italiano",
  "pt-BR": "Português",
  ru: "Русский",
  vi: "Tiếng Việt",
  id: "Bahasa Indonesia",
};

export const LANGUAGES = Object.keys(LANGUAGE_NAMES);
export const DEFAULT_LANGUAGE = "en";

const TRADITIONAL_CHINESE = ["hant", "tw", "hk", "mo"];
// Older Android versions report Indonesian as "in".
const NEAREST = new Map([
  ["pt", "pt-BR"],
  ["in", "id"],
]);

/** The interface language for a tag such as `zh_TW` or `pt-PT`, or null if there is none. */
export function matchLanguage(tag) {
  const [language, ...rest] = tag.trim().toLowerCase().split(/[-_]/);
  if (language === "zh") {
    const traditional = !rest.includes("hans") && rest.some((p) => TRADITIONAL_CHINESE.includes(p));
    return traditional ? "zh-Hant" : "zh-Hans";
  }
  return NEAREST.get(language) ?? (LANGUAGES.includes(language) ? language : null);
}

/** The first of a person's preferred languages that Oriel speaks. */
export function chooseLanguage(tags) {
  return tags.map(matchLanguage).find(Boolean) ?? DEFAULT_LANGUAGE;
}
