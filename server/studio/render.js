import { join } from "node:path";
import { Eta } from "eta";
import { chooseLanguage, matchLanguage } from "../../core/languages.js";
import { resultFormats } from "../../core/resultFormats.js";
import { translator } from "../i18n.js";

const views = new Eta({ views: join(import.meta.dirname, "views"), cache: true });

/** The browser's regional form of the language, such as de-CH, for numbers and dates. */
const regional = (locale, tags) =>
  tags.find((tag) => /^[a-z]{2}-[a-z]{2}$/i.test(tag) && matchLanguage(tag) === locale) ?? locale;

/** Gives pages the account's language, or before signing in the browser's. */
export function speakTo(account, request, response) {
  const locale = account?.locale ?? chooseLanguage(request.acceptsLanguages());
  const t = translator(locale);
  const tag = regional(locale, request.acceptsLanguages());
  const dates = new Intl.DateTimeFormat(tag, { dateStyle: "long", timeZone: "UTC" });
  const format = { ...resultFormats(tag, t), date: dates.format };
  Object.assign(response.locals, { account, locale, t, format, errors: {}, typed: {} });
}

export function render(response, view, data) {
  response
    .set("Cache-Control", "no-store")
    .send(views.render(view, { ...response.locals, ...data }));
}
