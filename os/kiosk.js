import { startTrial } from "./trial.js";
import { watchBrowser } from "./watchdog.js";

/**
 * Runs one watched browser at a time. Its pictures and faults go to `recovery`, except while
 * a new release is on trial: then they decide whether that release is kept.
 */
export function createKiosk({ open, shelf, recovery, onReading, clock, log }) {
  let running = null;
  let trial = null;
  let stopped = false;

  function show(release) {
    if (stopped) return;
    recovery.standDown();
    const closing = running?.watch.stop();
    const watch = watchBrowser({
      // Two browsers cannot share a profile.
      open: () => Promise.resolve(closing).then(() => open(release)),
      clock,
      log,
      onReading,
      onPicture: (shownMs, reading) => judgeOf(release).onPicture(shownMs, reading),
      onFault: (kind, lastedMs) => judgeOf(release).onFault(kind, lastedMs),
    });
    running = { release, watch };
  }

  const judgeOf = (release) => (trial?.release === release ? trial : recovery);

  return {
    restart: () => show(shelf.current()),

    tryOut(release) {
      trial = { release, ...startTrial({ clock, begin: () => show(release) }) };
      return trial.verdict;
    },

    /** Goes back to the installed release unless the one on trial has been kept. */
    endTrial() {
      trial = null;
      if (running.release.version !== shelf.current().version) show(shelf.current());
    },

    isStopped: () => stopped,

    async stop() {
      stopped = true;
      trial?.abandon();
      recovery.standDown();
      await running?.watch.stop();
    },
  };
}
