import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { DAY } from "./clock.js";
import { accessOf, endsSoon, firstToEnd, missingSpace } from "./downloads.js";

const checked = { accessCheckedAt: 0, viewingAccessUntil: 365 * DAY };

test("a download plays through day 30, warns in its last five days, and lapses on day 31", () => {
  const on = (days) => [accessOf(checked, days * DAY), endsSoon(checked, days * DAY)];
  assert.deepEqual(on(24.9), ["ok", false]);
  assert.deepEqual(on(25), ["ok", true]);
  assert.deepEqual(on(29.99), ["ok", true]);
  assert.deepEqual(on(30), ["lapsed", false]);
});

test("a download plays just when it is inside both limits and not withdrawn", () => {
  const instant = fc.integer({ min: 0, max: 80 }).map((days) => days * DAY);
  const download = fc.record({
    accessCheckedAt: instant,
    viewingAccessUntil: instant,
    withdrawn: fc.boolean(),
  });
  const rule = fc.property(download, instant, (stored, now) => {
    const inside = now - stored.accessCheckedAt < 30 * DAY && now < stored.viewingAccessUntil;
    assert.equal(accessOf(stored, now) === "ok", inside && !stored.withdrawn);
  });
  fc.assert(rule, { seed: 5, numRuns: 500 });
});

test("a playlist's date is that of its first work to lapse, withdrawn ones aside", () => {
  const later = { ...checked, accessCheckedAt: DAY };
  const withdrawn = { accessCheckedAt: 0, viewingAccessUntil: 0, withdrawn: true };
  assert.equal(firstToEnd([withdrawn, later, checked]), checked);
});

test("100 MB are kept free, except from a work that takes no space", () => {
  assert.equal(missingSpace(400e6, 500e6), 0);
  assert.equal(missingSpace(430e6, 500e6), 30e6);
  assert.equal(missingSpace(0, 0), 0);
});
