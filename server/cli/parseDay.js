import { isValid } from "date-fns/isValid";
import { parse } from "date-fns/parse";
import { normalizeDateText } from "../text.js";

const YEAR_LAST = /^(\d{1,2}) (\d{1,2}) (\d{4})$/;
const FORMATS = ["yyyy M d", "d MMMM yyyy", "MMMM d yyyy"];

const isoDay = (date) =>
  new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()))
    .toISOString()
    .slice(0, 10);

/** A day as people write it (2027-03-31, 2027/3/31, 31.03.2027, 31 March 2027), as YYYY-MM-DD. */
export function parseDay(text) {
  const words = normalizeDateText(text).replace(/^(\d{4})(\d\d)(\d\d)$/, "$1 $2 $3");
  const formats = YEAR_LAST.test(words) ? ["d M yyyy", "M d yyyy"] : FORMATS;
  const readings = formats
    .map((format) => parse(words, format, 0))
    .filter((date) => isValid(date) && date.getFullYear() >= 1970);
  const days = [...new Set(readings.map(isoDay))];

  if (days.length === 0) throw new Error(`"${text}" is not a date. Write it as YYYY-MM-DD.`);
  if (days.length > 1)
    throw new Error(`"${text}" could be ${days.join(" or ")}. Write one of those.`);
  return days[0];
}
