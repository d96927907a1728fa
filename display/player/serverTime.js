import { SECOND } from "../../core/clock.js";
import { createTrustedTime } from "../../core/trustedTime.js";

const SAMPLES_KEPT = 8;
const ROUNDING_MS = 2;

/** The server's clock, known to within half of the quickest recent round trip. */
export function createServerTime(clock, saved) {
  const time = createTrustedTime(clock, saved);
  let samples = [];

  return {
    now: time.now,
    snapshot: time.snapshot,

    /** For a time that spent an unknown while on its way: only good against a plainly wrong one. */
    correctRoughly(serverTime) {
      const plainlyWrong = Math.abs(serverTime - time.now()) > 5 * SECOND;
      if (samples.length === 0 || plainlyWrong) time.correct(serverTime);
    },

    correctByPong({ sentAt, serverTime }) {
      const elapsed = clock.elapsed();
      const doubt = (elapsed - sentAt) / 2;
      const offset = serverTime + doubt - elapsed;
      // Samples that contradict the newest are from before a sleep, a drift or a change of clock.
      const agrees = (old) => Math.abs(old.offset - offset) <= old.doubt + doubt + ROUNDING_MS;
      samples = [{ offset, doubt }, ...samples.filter(agrees)].slice(0, SAMPLES_KEPT);
      const best = samples.reduce((one, other) => (other.doubt < one.doubt ? other : one));
      time.correct(elapsed + best.offset);
    },
  };
}
