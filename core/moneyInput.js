import { MAX_AMOUNT_MINOR, minorDigits } from "./money.js";

// Digits, bare or grouped by one kind of mark (in twos too, as in India), then any decimals.
const WRITTEN = /^(\d+|[1-9]\d{0,2}([.,' ])(?:\d{2,3}\2)*\d{3})(?:([.,])(\d+))?$/;
const ONE_MARK_THEN_THREE = /^[1-9]\d{0,2}([.,])\d{3}$/;

/**
 * Reads an amount as people write it: `5000`, `5,000.00`, `5.000,00`, `5 000,5`.
 * Answers `{ amountMinor }`, or `{ problem }`: unreadable, ambiguous, tooPrecise or tooLarge.
 */
export function parseAmount(text, currency) {
  const digits = minorDigits(currency);
  let written = text.normalize("NFKC").trim().replace(/’/g, "'");

  const loneMark = ONE_MARK_THEN_THREE.exec(written)?.[1];
  if (loneMark === (digits === 3 ? "," : ".")) return { problem: "ambiguous" };
  if (loneMark === ",") written = written.replace(",", "");

  const match = WRITTEN.exec(written);
  if (!match) return { problem: "unreadable" };
  const [, whole, groupMark, decimalMark, decimals = ""] = match;
  if (groupMark && groupMark === decimalMark) return { problem: "unreadable" };
  if (/[1-9]/.test(decimals.slice(digits))) return { problem: "tooPrecise" };
  // Surplus zeros after a comma, as in 100,0000, are more likely a digit group than decimals.
  if (decimalMark === "," && decimals.length > Math.max(digits, 2)) return { problem: "ambiguous" };

  const minor = decimals.slice(0, digits).padEnd(digits, "0");
  const amountMinor = Number(whole.replace(/\D/g, "") + minor);
  return amountMinor > MAX_AMOUNT_MINOR ? { problem: "tooLarge" } : { amountMinor };
}
