import { minorDigits } from "../../core/money.js";
import { parseAmount } from "../../core/moneyInput.js";
import { listPeriod } from "./queries.js";

const YEAR_FIRST = /^(?<year>2\d{3})[-/.](?<month>0?[1-9]|1[0-2])$/;
const MONTH_FIRST = /^(?<month>0?[1-9]|1[0-2])[-/.](?<year>2\d{3})$/;

export function readPeriod(text) {
  const { year, month } =
    (YEAR_FIRST.exec(text.trim()) ?? MONTH_FIRST.exec(text.trim()))?.groups ?? {};
  if (!year) throw new Error(`"${text}" is not a month. Write it like 2027-01.`);
  return `${year}-${month.padStart(2, "0")}`;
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
