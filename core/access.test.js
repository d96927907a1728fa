import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { isLicensed, offlineUntil, playsOnPhone, playsOnScreens } from "./access.js";
import { DAY } from "./clock.js";

const NOW = Date.UTC(2027, 2, 10);
const instant = fc.integer({ min: -400, max: 400 }).map((days) => NOW + days * DAY);

test("a work is licensed only while it is live and in one of the account's tiers", () => {
  const licensed = (reviewStatus, accessTier) =>
    isLicensed({ tiers: ["standard"] }, { reviewStatus, accessTier });
  assert.equal(licensed("live", "standard"), true);
  assert.equal(licensed("live", "premium"), false);
  assert.equal(licensed("approved", "standard"), false);
});

test("full playback needs the flag, the licence and time left", () => {
  const access = fc.record({ view: fc.boolean(), screens: fc.boolean() });
  fc.assert(
    fc.property(access, fc.boolean(), fc.option(instant), (flags, licensed, until) => {
      const account = { access: flags, viewingAccessUntil: until && new Date(until).toISOString() };
      const entitled = licensed && until > NOW;
      assert.equal(playsOnPhone(account, { licensed }, NOW), flags.view && entitled);
      assert.equal(playsOnScreens(account, { licensed }, NOW), flags.screens && entitled);
    }),
    { seed: 1, examples: [[{ view: true, screens: true }, true, NOW]] },
  );
});

test("a stored work plays until 30 days after its check, or the end of access if sooner", () => {
  const until = (viewingAccessUntil) => offlineUntil({ accessCheckedAt: NOW, viewingAccessUntil });
  assert.equal(until(NOW + 90 * DAY), NOW + 30 * DAY);
  assert.equal(until(new Date(NOW + 3 * DAY).toISOString()), NOW + 3 * DAY);
  assert.ok(until(null) < NOW);
});
