import de from "./de/app.js";
import en from "./en/app.js";
import es from "./es/app.js";
import fr from "./fr/app.js";
import id from "./id/app.js";
import it from "./it/app.js";
import ja from "./ja/app.js";
import ko from "./ko/app.js";
import ptBR from "./pt-BR/app.js";
import ru from "./ru/app.js";
import vi from "./vi/app.js";
import zhHans from "./zh-Hans/app.js";
import zhHant from "./zh-Hant/app.js";

/** The strings that the app bundles. The display, mail and the studio load their own files. */
export const appStrings = {
  en,
  ko,
  ja,
  "zh-Hans": zhHans,
  "zh-Hant": zhHant,
  es,
  fr,
  de,
  it,
  "pt-BR": ptBR,
  ru,
  vi,
  id,
};
