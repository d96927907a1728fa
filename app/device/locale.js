import { getLocales } from "expo-localization";

export function readLocale() {
  const locales = getLocales();
  return {
    languageTags: locales.map(({ languageTag }) => languageTag),
    region: locales[0].regionCode,
    fahrenheit: locales[0].temperatureUnit === "fahrenheit",
  };
}
