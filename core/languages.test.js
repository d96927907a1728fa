import assert from "node:assert/strict";
import { test } from "node:test";
import { LANGUAGES, chooseLanguage } from "./languages.js";

test("a device's language lands on the nearest of the thirteen", () => {
  const expected = {
    "zh-TW": "zh-Hant",
    "zh-HK": "zh-Hant",
    "zh-Hans-HK": "zh-Hans",
    zh_CN: "zh-Hans",
    zh: "zh-Hans",
    "pt-PT": "pt-BR",
    "es-419": "es",
    "DE-at": "de",
    "in-ID": "id",
    "sv-SE": "en",
  };
  for (const [tag, language] of Object.entries(expected))
    assert.equal(chooseLanguage([tag]), language, tag);
  assert.deepEqual(
    LANGUAGES.map((language) => chooseLanguage([language])),
    LANGUAGES,
  );
});

test("a later preference is used when the first is not spoken", () => {
  assert.equal(chooseLanguage(["ca-ES", "es-ES", "en-GB"]), "es");
});
