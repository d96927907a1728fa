import { format } from "date-fns/format";
import { parse } from "date-fns/parse";
import { minorDigits } from "../../core/money.js";
import { parseAmount } from "../../core/moneyInput.js";
import { normalizeDateText } from "../text.js";
import { listPeriod } from "./queries.js";

const MONTH_FORMATS = ["yyyy M", "M yyyy", "yyyyMM", "MMMM yyyy"];

export function readPeriod(text) {
  const normalized = normalizeDateText(text);
  const candidates = MONTH_FORMATS.map((pattern) => parse(normalized, pattern, 0));
  const month = candidates.find((date) => date.getFullYear() >= 2000);
  if (!month) throw new Error(`"${text}" is not a month. Write it like 2027-01.`);
  return format(month, "yyyy-MM");
}

export function readCurrency(text) {
  const currency = text.trim().toUpperCase();
  if (minorDigits(currency) !== undefined) return currency;
  throw new Error(`"${text}" is not an ISO 4217 currency, such as EUR.`);
}

export function readPool(text, currency) {
  const { amountMinor, problem } = parseAmount(text, currency);
  const causes = {
    unreadable: "is not an amount above zero. Write it like 5000.00",
    ambiguous: "could mean thousands or decimals. Write it like 5000 or 5000.00",
    tooPrecise: `has more decimals than the ${minorDigits(currency)} of ${currency}`,
    tooLarge: "is too large",
  };
  if (problem) throw new Error(`The pool "${text}" ${causes[problem]}.`);
  if (amountMinor === 0) throw new Error("The pool must be above zero.");
  return amountMinor;
}

export async function settledPeriod(db, period) {
  const settlements = await listPeriod(db, period);
  if (settlements.length === 0) throw new Error(`${period} has not been settled.`);
  return settlements;
}
