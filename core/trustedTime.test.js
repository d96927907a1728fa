import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { DAY, HOUR } from "./clock.js";
import { createTrustedTime } from "./trustedTime.js";

const TRUE_TIME = Date.UTC(2027, 2, 10);

function deviceClock(shown) {
  let elapsed = 0;
  return {
    now: () => shown,
    elapsed: () => elapsed,
    set: (time) => (shown = time),
    pass(ms) {
      shown += ms;
      elapsed += ms;
    },
  };
}

test("the server's time governs a device that believes it is 2013, also once that is put right", () => {
  const clock = deviceClock(Date.UTC(2013, 0, 1));
  const time = createTrustedTime(clock);
  time.correct(TRUE_TIME);
  clock.pass(HOUR);
  assert.equal(time.now(), TRUE_TIME + HOUR);
  clock.set(TRUE_TIME + HOUR);
  assert.equal(time.now(), TRUE_TIME + HOUR);
});

test("a clock set back while the device was off runs on from the latest time seen", () => {
  const saved = createTrustedTime(deviceClock(TRUE_TIME)).snapshot();
  const clock = deviceClock(TRUE_TIME - 20 * DAY);
  const time = createTrustedTime(clock, saved);
  clock.pass(HOUR);
  assert.equal(time.now(), TRUE_TIME + HOUR);
});

test("days that pass while the device is off still count after its clock was set back", () => {
  const saved = createTrustedTime(deviceClock(TRUE_TIME)).snapshot();
  const setBack = createTrustedTime(deviceClock(TRUE_TIME - 365 * DAY), saved).snapshot();
  const tenDaysOn = createTrustedTime(deviceClock(TRUE_TIME - 355 * DAY), setBack);
  assert.equal(tenDaysOn.now(), TRUE_TIME + 10 * DAY);
});

test("a clock that is 20 days slow keeps its offset after 45 days switched off", () => {
  const time = createTrustedTime(deviceClock(TRUE_TIME - 20 * DAY));
  time.correct(TRUE_TIME);
  const restarted = createTrustedTime(deviceClock(TRUE_TIME + 25 * DAY), time.snapshot());
  assert.equal(restarted.now(), TRUE_TIME + 45 * DAY);
});

test("the server brings back a clock that had run ahead", () => {
  const time = createTrustedTime(deviceClock(TRUE_TIME + 99 * DAY));
  time.now();
  time.correct(TRUE_TIME);
  assert.equal(time.now(), TRUE_TIME);
});

test("however the clock is set, time moves on at least as fast as it really passes", () => {
  const step = fc.record({
    passes: fc.nat(DAY),
    setBy: fc.integer({ min: -20 * DAY, max: 20 * DAY }),
  });
  fc.assert(
    fc.property(fc.array(step), (steps) => {
      const clock = deviceClock(TRUE_TIME);
      const time = createTrustedTime(clock);
      for (const { passes, setBy } of steps) {
        const before = time.now();
        clock.set(clock.now() + setBy);
        clock.pass(passes);
        assert.ok(time.now() >= before + passes);
      }
    }),
    { seed: 2 },
  );
});
