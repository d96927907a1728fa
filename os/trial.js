import { MINUTE, SECOND } from "../core/clock.js";

// Time for the old page to send its ack before it is closed.
const HANDOVER_MS = SECOND;
const PICTURE_MS = 3 * SECOND;
const MAX_STILL_MS = 2 * SECOND;
const LONGEST_MS = MINUTE;

/**
 * Judges a new release, which `begin()` puts on the wall. It has to hold a picture, and to reach
 * the server: one that only draws could never be told to update again.
 */
export function startTrial({ clock, begin }) {
  const trial = {};
  const timers = [clock.after(HANDOVER_MS, begin), clock.after(LONGEST_MS, () => trial.onFault())];

  trial.verdict = new Promise((resolve, reject) => {
    trial.onPicture = (shownMs, { connected, stillMs }) => {
      // `stillMs` grows while the holding picture replaces a work that failed to load.
      if (shownMs >= PICTURE_MS && stillMs < MAX_STILL_MS && connected) resolve(true);
    };
    trial.onFault = () => resolve(false);
    trial.abandon = () => reject(new Error("the supervisor is stopping"));
  }).finally(() => timers.forEach((cancel) => cancel()));
  return trial;
}
