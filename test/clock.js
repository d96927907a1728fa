import FakeTimers from "@sinonjs/fake-timers";
import { clockOf } from "../core/clock.js";

export const TEST_START = Date.parse("2027-03-10T10:00:00Z");

/** A clock that stands still until `await clock.advance(ms)`, which fires each timer on the way. */
export function createTestClock(start = TEST_START) {
  const host = FakeTimers.createClock(start, 1_000_000);
  return {
    ...clockOf(host),
    advance: (ms) => host.tickAsync(ms),
    // Fires each timer at most once, as after a sleep. Use it to skip days.
    jump: (ms) => host.jump(ms),
  };
}

/** Real time that a test can push ahead, for a server that talks to real pages. */
export function createRunningClock(start = Date.now()) {
  const system = clockOf(globalThis);
  const timers = new Set();
  const origin = start - system.now();
  let skipped = 0;
  const elapsed = () => system.elapsed() + skipped;

  function schedule(ms, action, repeats) {
    const timer = { due: elapsed() + ms };
    timer.arm = () => {
      timer.disarm?.();
      timer.disarm = system.after(Math.max(0, timer.due - elapsed()), timer.fire);
    };
    const cancel = () => {
      timer.disarm();
      timers.delete(timer);
    };
    timer.fire = () => {
      timer.due = elapsed() + ms;
      if (repeats) timer.arm();
      else cancel();
      return action();
    };
    timers.add(timer);
    timer.arm();
    return cancel;
  }

  return {
    now: () => system.now() + origin + skipped,
    elapsed,
    after: (ms, action) => schedule(ms, action, false),
    every: (ms, action) => schedule(ms, action, true),
    jump(ms) {
      skipped += ms;
      return Promise.all([...timers].map((t) => (t.due <= elapsed() ? t.fire() : t.arm())));
    },
  };
}
