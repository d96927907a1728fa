import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { CODE_ALPHABET, formatPairingCode, pairingLink, parsePairingCode } from "./pairingCode.js";

const anyCode = fc.string({ unit: fc.constantFrom(...CODE_ALPHABET), minLength: 8, maxLength: 8 });

test("every code is read back from its link, its display and a careless typing", () => {
  const property = fc.property(anyCode, fc.constantFrom("-", "–", ".", "\u00a0"), (code, gap) => {
    const shown = formatPairingCode(code);
    const typed = ` ${shown.replace(" ", gap).replaceAll("O", "0").replaceAll("I", "1").toLowerCase()}\n`;
    assert.deepEqual([pairingLink(code), shown, typed].map(parsePairingCode), [code, code, code]);
  });
  fc.assert(property, { seed: 2027 });
});

test("a Japanese keyboard's full-width characters are read", () => {
  assert.equal(parsePairingCode("ｋ７ｒｍー４ＸＱ２"), "K7RM4XQ2");
});

test("other text and other QR codes hold no code", () => {
  for (const text of [
    "",
    "K7RM4XQ",
    "K7RM4XQ22",
    "K7RM4XQ!",
    "https://example.com/?code=K7RM4XQ2",
  ]) {
    assert.equal(parsePairingCode(text), null, text);
  }
});
