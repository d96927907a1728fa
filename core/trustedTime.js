import { DAY, HOUR } from "./clock.js";

/**
 * A device's clock, corrected by the server's and never running backwards between contacts.
 * `saved` is an earlier `snapshot()`, so that setting the clock back while off gains nothing.
 */
export function createTrustedTime(clock, saved) {
  let offset = saved?.offset ?? 0;
  let floor = { time: saved?.latest ?? 0, elapsed: clock.elapsed() };

  function now() {
    const elapsed = clock.elapsed();
    const runOn = floor.time + (elapsed - floor.elapsed);
    // A device that started years behind has since been put right, so its correction is void.
    if (offset > DAY && clock.now() > runOn - HOUR) offset = 0;
    const corrected = clock.now() + offset;
    // The monotonic clock stops while a device sleeps, so the wall clock may move the floor up.
    if (corrected > runOn) floor = { time: corrected, elapsed };
    return Math.floor(Math.max(corrected, runOn));
  }

  return {
    now,
    correct(serverTime) {
      offset = serverTime - clock.now();
      floor = { time: serverTime, elapsed: clock.elapsed() };
    },
    snapshot: () => ({ offset, latest: now() }),
  };
}
