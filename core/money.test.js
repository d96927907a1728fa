import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { CURRENCIES, decimalAmount, formatMoney, MAX_AMOUNT_MINOR } from "./money.js";
import { parseAmount } from "./moneyInput.js";

const written = (...args) => formatMoney(...args).replace(/\s/g, " ");

test("5000 minor units are written by each currency's ISO minor unit", () => {
  assert.equal(written(5000, "JPY", "en"), "¥5,000");
  assert.equal(written(5000, "USD", "en"), "$50.00");
  assert.equal(written(5000, "KWD", "en"), "KWD 5.000");
  assert.equal(written(5050, "IDR", "id"), "Rp 50,50");
  assert.equal(written(123456, "EUR", "de"), "1.234,56 €");
});

test("amounts are read as people write them", () => {
  const spellings = ["5000", " 5000.00 ", "5,000", "5,000.00", "5.000,00", "5 000,0", "5’000.00"];
  for (const text of [...spellings, "5\u202f000", "５０００", "5000.000"]) {
    assert.deepEqual(parseAmount(text, "EUR"), { amountMinor: 500_000 }, text);
  }
  assert.deepEqual(parseAmount("1,00,000.50", "INR"), { amountMinor: 10_000_050 });
  assert.deepEqual(parseAmount("1.000.000", "KRW"), { amountMinor: 1_000_000 });
  assert.deepEqual(parseAmount("5000.00", "JPY"), { amountMinor: 5000 });
  assert.deepEqual(parseAmount("19.99", "USD"), { amountMinor: 1999 });
});

test("an amount that could be misread is refused with its cause", () => {
  const problem = (text, currency) => parseAmount(text, currency).problem;
  assert.equal(problem("5.000", "EUR"), "ambiguous");
  assert.equal(problem("5,000", "KWD"), "ambiguous");
  assert.equal(problem("100,0000", "JPY"), "ambiguous");
  assert.equal(problem("1000,000", "USD"), "ambiguous");
  assert.equal(problem("5000.005", "EUR"), "tooPrecise");
  assert.equal(problem("10.5", "JPY"), "tooPrecise");
  assert.equal(problem("9".repeat(20), "EUR"), "tooLarge");
  for (const text of ["", "-5", "1e3", "five", "1,000,00", "1.2.3", "50 00"]) {
    assert.equal(problem(text, "EUR"), "unreadable", text);
  }
});

test("every amount survives being written and read back", () => {
  const amount = fc.integer({ min: 0, max: MAX_AMOUNT_MINOR });
  const holds = fc.property(amount, fc.constantFrom(...CURRENCIES), (amountMinor, currency) => {
    assert.deepEqual(parseAmount(decimalAmount(amountMinor, currency), currency), { amountMinor });
  });
  fc.assert(holds, { seed: 6, numRuns: 500 });
});
