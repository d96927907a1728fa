import { FAULTS_KEPT, openFault } from "../core/boxReport.js";
import { MINUTE, SECOND } from "../core/clock.js";

const FIRST_WAIT_MS = SECOND;
const LONGEST_WAIT_MS = 5 * MINUTE;
const STEADY_MS = MINUTE;

/** Keeps the list of faults, newest first, and restarts the browser if auto-recovery is on. */
export function createRecovery({ memory, clock, time, log, restart, report }) {
  let restartsInARow = 0;
  let restartDue = false;
  let cancelWait;

  const hasOpenFault = () => openFault(memory.read().faults) !== null;

  function saveFaults(faults) {
    memory.note({ faults: faults.slice(0, FAULTS_KEPT), time: time.snapshot() });
    report();
  }

  function amendOpenFault(amend) {
    const [open, ...earlier] = memory.read().faults;
    saveFaults([{ ...open, ...amend(open) }, ...earlier]);
  }

  function standDown() {
    cancelWait?.();
    restartDue = false;
  }

  function restartIfDue() {
    if (!restartDue || !memory.read().autoRecovery) return;
    restartDue = false;
    restartsInARow += 1;
    log.info("restarting the browser");
    amendOpenFault(({ restarts }) => ({ restarts: restarts + 1 }));
    restart();
  }

  return {
    hasOpenFault,
    restartIfDue,
    standDown,

    onFault(kind, lastedMs) {
      log.warn({ kind }, "the picture is gone");
      if (!hasOpenFault()) {
        const at = Math.round(time.now() - lastedMs);
        saveFaults([{ kind, at, endedAt: null, restarts: 0 }, ...memory.read().faults]);
      }
      const wait = Math.min(FIRST_WAIT_MS * 2 ** restartsInARow, LONGEST_WAIT_MS);
      cancelWait = clock.after(wait, () => {
        restartDue = true;
        restartIfDue();
      });
    },

    onPicture(shownMs) {
      standDown();
      if (shownMs >= STEADY_MS) restartsInARow = 0;
      if (!hasOpenFault()) return;
      log.info("the picture is back");
      amendOpenFault(({ at }) => ({ endedAt: Math.max(at, time.now()) }));
    },
  };
}
