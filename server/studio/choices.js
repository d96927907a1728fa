import ISO6391 from "iso-639-1";
import { LANGUAGES } from "../../core/languages.js";

// LANGUAGES lists Chinese by script, and Intl labels "tw" the same as "ak".
const EXCLUDED_CODES = ["zh", "tw"];

export const WORK_LANGUAGES = [
  ...LANGUAGES,
  ...ISO6391.getAllCodes().filter((code) => !EXCLUDED_CODES.includes(code)),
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
