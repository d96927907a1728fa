import { join } from "node:path";
import { Eta } from "eta";
import { chooseLanguage } from "../../core/languages.js";
import { resultFormats } from "../../core/resultFormats.js";
import { translator } from "../i18n.js";

const views = new Eta({ views: join(import.meta.dirname, "views"), cache: true });

/** Gives pages the account's language, or before signing in the browser's. */
export function speakTo(account, request, response) {
  const locale = account?.locale ?? chooseLanguage(request.acceptsLanguages());
  const t = translator(locale);
  const dates = new Intl.DateTimeFormat(locale, { dateStyle: "long", timeZone: "UTC" });
  const format = { ...resultFormats(locale, t), date: dates.format };
  Object.assign(response.locals, { account, locale, t, format, errors: {}, typed: {} });
}

export function render(response, view, data) {
  response
    .set("Cache-Control", "no-store")
    .send(views.render(view, { ...response.locals, ...data }));
}
