import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { HOUR } from "../../core/clock.js";
import { createTestClock } from "../../test/clock.js";
import { createServerTime } from "./serverTime.js";

function setUp() {
  const clock = createTestClock();
  const time = createServerTime(clock, null);
  function roundTrip(ahead, [up, down]) {
    const sentAt = clock.elapsed();
    const serverTime = clock.now() + up + ahead;
    clock.jump(up + down);
    time.correctByPong({ sentAt, serverTime });
  }
  return { time, clock, roundTrip, ahead: () => time.now() - clock.now() };
}

test("is right to within half of the quickest round trip, however wrong the device is", () => {
  const trips = fc.array(fc.tuple(fc.nat(2000), fc.nat(2000)), { minLength: 1, maxLength: 8 });
  const property = fc.property(fc.integer(), trips, (truth, delays) => {
    const { roundTrip, ahead } = setUp();
    delays.forEach((delay) => roundTrip(truth, delay));
    const quickest = Math.min(...delays.map(([up, down]) => up + down));
    assert.ok(Math.abs(ahead() - truth) <= quickest / 2 + 1);
  });
  fc.assert(property, { seed: 1 });
});

test("follows a change of the server's clock at the first pong, even a slow one", () => {
  const { roundTrip, ahead } = setUp();
  roundTrip(0, [1, 1]);
  roundTrip(HOUR, [200, 200]);
  assert.equal(ahead(), HOUR);
});

test("lets a delayed message mend a plainly wrong clock, but not disturb a good one", () => {
  const { time, clock, roundTrip, ahead } = setUp();
  roundTrip(0, [1, 1]);
  time.correctRoughly(clock.now() - 800);
  assert.equal(ahead(), 0);
  time.correctRoughly(clock.now() + HOUR);
  assert.equal(ahead(), HOUR);
});
