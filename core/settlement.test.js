import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { sumOf } from "./apportion.js";
import { MAX_AMOUNT_MINOR } from "./money.js";
import { splitPool } from "./settlement.js";

const line = (artistId, artworkId, seconds) => ({ artistId, artworkId, month: "2027-02", seconds });
const amountOf = (item) => item.amountMinor;
const byWork = (statements) =>
  Object.fromEntries(statements.flatMap((s) => s.lines).map((l) => [l.artworkId, l.amountMinor]));

const pools = fc.integer({ min: 1, max: MAX_AMOUNT_MINOR });
const lineLists = fc
  .array(fc.tuple(fc.nat(5), fc.integer({ min: 1, max: 3e10 })), { minLength: 1, maxLength: 30 })
  .map((rows) =>
    rows.map(([artist, seconds], i) => line(`artist ${artist}`, `work ${i}`, seconds)),
  );

test("spare units go to the largest remainders, and ties to the lower id", () => {
  const even = [line("c", "z", 1), line("a", "x", 1), line("b", "y", 1)];
  assert.deepEqual(byWork(splitPool(100, even)), { x: 34, y: 33, z: 33 });
  assert.deepEqual(byWork(splitPool(10, [line("a", "x", 1), line("b", "y", 2)])), { x: 3, y: 7 });
});

test("shares always sum to the pool, and lines to their statement", () => {
  const holds = fc.property(pools, lineLists, (pool, lines) => {
    const statements = splitPool(pool, lines);
    assert.equal(sumOf(statements, amountOf), pool);
    for (const statement of statements) {
      assert.equal(sumOf(statement.lines, amountOf), statement.amountMinor);
    }
  });
  fc.assert(holds, { seed: 6 });
});

test("each artist gets their exact share to within one minor unit", () => {
  const holds = fc.property(pools, lineLists, (pool, lines) => {
    const all = BigInt(sumOf(lines, ({ seconds }) => seconds));
    for (const { amountMinor, seconds } of splitPool(pool, lines)) {
      const error = BigInt(amountMinor) * all - BigInt(pool) * BigInt(seconds);
      assert.ok(-all < error && error < all);
    }
  });
  fc.assert(holds, { seed: 6 });
});

test("the order of the lines changes no amount", () => {
  const holds = fc.property(pools, lineLists, (pool, lines) => {
    assert.deepEqual(byWork(splitPool(pool, lines.toReversed())), byWork(splitPool(pool, lines)));
  });
  fc.assert(holds, { seed: 6 });
});
