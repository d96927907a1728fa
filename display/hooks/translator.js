import { createInstance } from "i18next";
import { DEFAULT_LANGUAGE } from "../../core/languages.js";

const stringsIn = async (language) => import(`../../locales/${language}/display.json`);

export async function translatorFor(language) {
  const strings = await stringsIn(language).catch(() => stringsIn(DEFAULT_LANGUAGE));
  return createInstance().init({
    lng: language,
    resources: { [language]: { translation: { display: strings.default } } },
  });
}
