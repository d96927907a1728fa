import { DAY, HOUR, SECOND } from "./clock.js";

const YEAR = 365 * DAY;

/**
 * A device's clock, corrected by the server's and never running backwards between contacts.
 * `saved` is an earlier `snapshot()`, so that setting the clock back while off gains nothing.
 */
export function createTrustedTime(clock, saved) {
  let offset = saved?.offset ?? 0;
  let floor = { time: saved?.latest ?? 0, elapsed: clock.elapsed() };

  function now() {
    const [shown, elapsed] = [clock.now(), clock.elapsed()];
    const runOn = floor.time + (elapsed - floor.elapsed);
    // The offset is dropped once the device's clock has been corrected. Unless it was years behind,
    // a reading well past `runOn` is treated as elapsed time, which never extends offline access.
    const wasCorrected = shown > runOn - HOUR && (shown < runOn + HOUR || offset > YEAR);
    if (offset > DAY && wasCorrected) offset = 0;
    // A clock that was set back runs on from here, so that time spent switched off still counts.
    if (shown + offset < runOn - SECOND) offset = runOn - shown;
    // The monotonic clock stops while a device sleeps, so the wall clock may move the floor up.
    if (shown + offset > runOn) floor = { time: shown + offset, elapsed };
    return Math.floor(Math.max(shown + offset, runOn));
  }

  return {
    now,
    correct(serverTime) {
      offset = serverTime - clock.now();
      floor = { time: serverTime, elapsed: clock.elapsed() };
    },
    snapshot: () => ({ latest: now(), offset }),
  };
}
