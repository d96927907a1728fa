import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { isNewer, versionSchema } from "./release.js";

test("versions are ordered as numbers, part by part", () => {
  const parts = fc.tuple(fc.nat(12), fc.nat(12), fc.nat(12));
  const rank = ([major, minor, patch]) => major * 1e4 + minor * 100 + patch;
  const agrees = (a, b) => isNewer(a.join("."), b.join(".")) === rank(a) > rank(b);
  fc.assert(fc.property(parts, parts, agrees), { seed: 7, numRuns: 500 });
  assert.equal(isNewer("1.4.0", "1.4.0"), false);
});

test("another maker's way of writing a version is understood", () => {
  assert.equal(isNewer("2.1.1", "2.1"), true);
  assert.equal(isNewer("2.1.0", "v2.1"), false);
});

test("a release's version is safe as a folder name, and has one spelling", () => {
  for (const text of ["../1.0.0", "1.0", "1.0.0\n", "01.0.0", "1.0.0-beta", ""]) {
    assert.equal(versionSchema.safeParse(text).success, false, text);
  }
});
