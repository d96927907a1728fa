import { LANGUAGES } from "../../core/languages.js";

const LETTERS = [..."abcdefghijklmnopqrstuvwxyz"];
const english = new Intl.DisplayNames("en", { type: "language", fallback: "none" });

/** The interface languages and every ISO 639-1 language, without its retired codes. */
export const WORK_LANGUAGES = [
  ...LANGUAGES,
  ...LETTERS.flatMap((first) => LETTERS.map((second) => first + second)).filter(
    (code) => english.of(code) && !/^(in|iw|ji|jw|mo|sh|tw|zh)$/.test(code),
  ),
];

/** Options for a select, named and sorted in the reader's language. */
export function choicesOf(type, codes, locale) {
  const names = new Intl.DisplayNames(locale, { type });
  const label = (code) => (type === "currency" ? `${code} · ${names.of(code)}` : names.of(code));
  const { compare } = new Intl.Collator(locale);
  return [...new Set(codes)]
    .map((value) => ({ value, label: label(value) }))
    .sort((a, b) => compare(a.label, b.label));
}
