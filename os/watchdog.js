import { SECOND } from "../core/clock.js";

const PROBE_EVERY_MS = SECOND;
const START_GRACE_MS = 45 * SECOND;
const FROZEN_AFTER_MS = 8 * SECOND;
// The display reloads a work that has been still for 10 s, and that gets its chance first.
const DISPLAY_RELOADS_AFTER_MS = 10 * SECOND;
const STALLED_AFTER_MS = 14 * SECOND;

/**
 * Opens one browser and watches it until `stop()`. `open()` gives `{ probe, ended, close }`.
 * `onPicture(ms, reading)` says for how long a picture has shown without a break.
 * `onFault(kind, ms)` says what is wrong and for how long, once until the picture is back.
 */
export function watchBrowser({ open, clock, log, onReading, onPicture, onFault }) {
  let browser = null;
  let probing = false;
  let watching = true;
  let faulted = false;
  let showingSince = null;
  let lastAnswer = clock.elapsed();
  let lastPicture = clock.elapsed();
  let graceEnds = clock.elapsed() + START_GRACE_MS;

  function fault(kind) {
    if (!watching || faulted) return;
    faulted = true;
    showingSince = null;
    onFault(kind, clock.elapsed() - lastPicture);
  }

  function hear(reading) {
    lastAnswer = clock.elapsed();
    if (reading) onReading(reading);
    if (!reading?.showing) {
      showingSince = null;
      return;
    }
    faulted = false;
    graceEnds = 0;
    lastPicture = lastAnswer - Math.min(reading.stillMs ?? 0, DISPLAY_RELOADS_AFTER_MS);
    showingSince ??= lastAnswer;
    onPicture(lastAnswer - showingSince, reading);
  }

  async function probe() {
    probing = true;
    // A page that throws has answered all the same: it runs, and shows nothing.
    const reading = await browser.probe().catch(() => null);
    probing = false;
    if (watching && browser) hear(reading);
  }

  function judge(now) {
    if (now < graceEnds) return;
    if (now - lastAnswer >= FROZEN_AFTER_MS) fault("frozen");
    else if (showingSince === null && now - lastPicture >= STALLED_AFTER_MS) fault("stalled");
  }

  const cancelChecks = clock.every(PROBE_EVERY_MS, () => {
    judge(clock.elapsed());
    if (browser && !probing) probe();
  });

  const opening = open().then(
    (opened) => {
      browser = opened;
      opened.ended.then(() => {
        browser = null;
        fault("crashed");
      });
      return opened;
    },
    (err) => {
      log.error({ err }, "could not start the browser");
      fault("crashed");
    },
  );

  return {
    async stop() {
      watching = false;
      cancelChecks();
      await (await opening)?.close({ force: faulted });
    },
  };
}
