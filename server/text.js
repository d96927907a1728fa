/** A name as it is stored: composed, on one line, with single spaces. */
export const tidyName = (name) =>
  name
    .normalize("NFC")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim();

/** Removes ordinal suffixes from a typed date, and replaces its separators with single spaces. */
export function normalizeDateText(text) {
  return text
    .normalize("NFKC")
    .replace(/(?<=\d)(st|nd|rd|th)\b/gi, "")
    .replace(/[\s,./\-–年月日년월일]+/g, " ")
    .trim();
}
