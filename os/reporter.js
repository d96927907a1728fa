import { REPORT_EVERY_MS } from "../core/boxReport.js";
import { SECOND } from "../core/clock.js";

const SOON_MS = 5 * SECOND;

/**
 * Sends one report at a time, so that they arrive in order. During a fault it keeps asking,
 * because with the browser dead the answer is the only way to hear that recovery was turned on.
 */
export function createReporter({ deliver, isUrgent, clock, log, stopped }) {
  let sending = false;
  let outdated = false;
  let cancelNext;
  stopped.addEventListener("abort", () => cancelNext?.());

  async function report() {
    outdated = true;
    if (sending || stopped.aborted) return;
    cancelNext?.();
    sending = true;
    outdated = false;

    let wait = SOON_MS;
    try {
      await deliver();
      if (!isUrgent()) wait = REPORT_EVERY_MS;
    } catch (err) {
      log.debug({ err }, "could not report");
    }

    sending = false;
    if (outdated) report();
    else if (!stopped.aborted) cancelNext = clock.after(wait, report);
  }

  return report;
}
