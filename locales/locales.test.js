import assert from "node:assert/strict";
import { readFileSync, readdirSync } from "node:fs";
import { basename, join } from "node:path";
import { describe, test } from "node:test";
import { LANGUAGES } from "../core/languages.js";

const ROOT = join(import.meta.dirname, "..");
const SOURCE_DIRECTORIES = ["app", "core", "server", "display"];
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

/** Returns `[dottedKey, text]` for every string nested in `value`. */
function flattenStrings(value, key) {
  if (typeof value === "string") return [[key, value]];
  return Object.entries(value).flatMap(([name, child]) => flattenStrings(child, `${key}.${name}`));
}

function readStrings(language) {
  const directory = join(ROOT, "locales", language);
  const files = readdirSync(directory).filter((file) => file.endsWith(".json"));
  return new Map(
    files.flatMap((file) =>
      flattenStrings(JSON.parse(readFileSync(join(directory, file))), basename(file, ".json")),
    ),
  );
}

function readSourceCode() {
  const isSourceFile = (file) => /\.(jsx?|eta)$/.test(file) && !/\.test\.|^dist/.test(file);
  const paths = SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(join(ROOT, directory), { recursive: true })
      .filter(isSourceFile)
      .map((file) => join(ROOT, directory, file)),
  );
  return paths.map((path) => readFileSync(path, "utf8")).join("\n");
}

const english = readStrings("en");

/** Returns the English text of `key` and, for a plural key, its `_other` form too. */
function getEnglishTexts(key) {
  return [english.get(key), english.get(key.replace(PLURAL_SUFFIX, "_other"))].filter(Boolean);
}

function listPlaceholders(text) {
  return [...new Set(text.match(/{{.*?}}/g))].sort().join(" ");
}

describe("English", () => {
  const sourceCode = readSourceCode();
  const baseKeys = new Set([...english.keys()].map((key) => key.replace(PLURAL_SUFFIX, "")));
  // The operating system reads permissions.*, so no source file references those keys.
  const keys = [...baseKeys].filter((key) => !key.startsWith("permissions."));

  test("defines every key that the code references", () => {
    const calls = [...sourceCode.matchAll(/\bt\(\s*["'](\w+\.[\w.]+)["']/g)];
    const missingKeys = calls.map(([, key]) => key).filter((key) => !keys.includes(key));
    assert.ok(calls.length > 300, `expected over 300 t() calls, found ${calls.length}`);
    assert.deepEqual(missingKeys, []);
  });

  test("has no unused key", () => {
    const templateLiterals = [...sourceCode.matchAll(/`(\w+\.[\w.]*)\${[^`]*?}([\w.]*)`/g)];
    const dynamicKeyPatterns = templateLiterals.map(
      ([, prefix, suffix]) => new RegExp(`^${prefix}[\\w-]+${suffix}$`),
    );
    const isReferenced = (key) =>
      new RegExp(`["']${key}["']`).test(sourceCode) ||
      dynamicKeyPatterns.some((pattern) => pattern.test(key));
    const unusedKeys = keys.filter((key) => !isReferenced(key));
    assert.deepEqual(unusedKeys, []);
  });
});

for (const language of LANGUAGES.filter((tag) => tag !== "en")) {
  describe(language, () => {
    const strings = readStrings(language);

    test("has the English keys, with its own plural categories", () => {
      const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
      const expectedKeys = new Set(
        [...english.keys()].flatMap((key) =>
          pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
        ),
      );
      const missingKeys = [...expectedKeys].filter((key) => !strings.get(key));
      const extraKeys = [...strings.keys()].filter((key) => !expectedKeys.has(key));
      assert.deepEqual({ missingKeys, extraKeys }, { missingKeys: [], extraKeys: [] });
    });

    test("has the same placeholders as English", () => {
      const mismatches = [...strings].filter(
        ([key, text]) =>
          !getEnglishTexts(key).map(listPlaceholders).includes(listPlaceholders(text)),
      );
      assert.deepEqual(mismatches, []);
    });

    test("equals English only for the strings in same-as-english.txt", () => {
      const allowlistPath = join(ROOT, "locales", language, "same-as-english.txt");
      const allowlist = readFileSync(allowlistPath, "utf8").split("\n");
      const hasWords = (text) => /[a-z]{2}/.test(text.replace(/{{.*?}}|Oriel/g, ""));
      const untranslated = [...strings].filter(
        ([key, text]) =>
          getEnglishTexts(key).includes(text) && hasWords(text) && !allowlist.includes(text),
      );
      assert.deepEqual(untranslated, []);
    });
  });
}
