import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { sumOf } from "./apportion.js";
import { creditChange, DAY_SECONDS } from "./playsCredit.js";

const hours = (artworkId, count) => ({ artworkId, plays: count * 10, seconds: count * 3600 });

test("a day that claims more than 24 hours is scaled down, plays too", () => {
  const change = creditChange({
    before: [hours("a", 12)],
    after: [hours("a", 12), hours("b", 36)],
  });
  assert.deepEqual(change, [hours("a", -6), hours("b", 18)]);
});

test("late claims on a closed day take only the hours that were left", () => {
  const change = creditChange({
    before: [hours("a", 20)],
    after: [hours("a", 20), hours("b", 36)],
    closed: true,
  });
  assert.deepEqual(change, [hours("a", 0), hours("b", 4)]);
});

test("however claims grow, a day is credited what it claims up to 24 hours", () => {
  const growth = fc.record({ work: fc.nat(3), seconds: fc.nat(60_000), closed: fc.boolean() });
  const holds = fc.property(fc.array(growth), (steps) => {
    let before = [0, 1, 2, 3].map((work) => hours(work, 0));
    let credited = 0;
    for (const { work, seconds, closed } of steps) {
      const after = before.with(work, { ...before[work], seconds: before[work].seconds + seconds });
      credited += sumOf(creditChange({ before, after, closed }), (change) => change.seconds);
      before = after;
    }
    const claimed = sumOf(steps, (step) => step.seconds);
    assert.equal(credited, Math.min(claimed, DAY_SECONDS));
  });
  fc.assert(holds, { seed: 6 });
});
