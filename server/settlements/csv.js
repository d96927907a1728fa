import Papa from "papaparse";

// What a spreadsheet would run as a formula, or turn into a number, date or truth value.
const FORMULA = /^\s*[=+\-@＝＋－＠]|^[\t\r\n]/;
// Excel splits cells on ";" in many locales, so a formula can also start in the middle of a field.
const SEPARATOR_BEFORE_FORMULA = /[;\t\r\n](?=[ "]*[=+\-@＝＋－＠])/g;
const MONTH_NAME = "(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}\\b";
const VALUE = new RegExp(
  `^((?=.*\\d)([\\d\\s.,:/%()$€£¥e+-]|[ap]m|${MONTH_NAME})+|true|false)$`,
  "i",
);

/** A cell that stays text: a leading apostrophe keeps `=SUM(A1)` inert and `007` whole. */
export function textCell(text = "") {
  const escaped = text.replace(SEPARATOR_BEFORE_FORMULA, "$&'");
  return FORMULA.test(text) || VALUE.test(text) ? `'${escaped}` : escaped;
}

/** The byte order mark makes Excel read the file as UTF-8. */
export const toCsv = (headings, rows) =>
  `\uFEFF${Papa.unparse([headings, ...rows], { newline: "\n" })}`;
