import { isUpdating } from "../core/boxReport.js";
import { isNewer } from "../core/release.js";
import { isSignedRelease } from "./signature.js";

const PROGRESS_STEP = 0.05;

/**
 * Downloads, verifies and tries out a release. The installed one stays the one that a start
 * would run until `tryOut(release)` has seen a picture, so no step leaves the box without a player.
 */
export function createUpdater({ server, shelf, memory, kiosk, publicKey, time, log, report }) {
  let running = null;

  const amended = (change) => ({ ...memory.read().update, ...change, at: time.now() });

  function tell(change) {
    memory.note({ update: amended(change) });
    report();
  }

  function fail(reason, err) {
    log.warn({ reason, err }, "the update failed");
    tell({ phase: "failed", reason });
  }

  function tellProgress(progress) {
    if (progress - memory.read().update.progress >= PROGRESS_STEP) tell({ progress });
  }

  async function install(manifest) {
    tell({ version: manifest.version, phase: "downloading", progress: 0, reason: null });
    const bundle = await server.bundle(manifest, tellProgress);

    tell({ phase: "verifying", progress: 1 });
    if (!isSignedRelease({ manifest, bundle, publicKey })) return fail("signature");
    const release = shelf.unpack(manifest.version, bundle);

    tell({ phase: "restarting" });
    try {
      if (!(await kiosk.tryOut(release))) return fail("rolledBack");
      shelf.keep(release, amended({ phase: "done" }));
      log.info({ version: release.version }, "updated");
      report();
    } finally {
      kiosk.endTrial();
    }
  }

  function reasonForError() {
    if (kiosk.isStopped()) return "interrupted";
    return memory.read().update.phase === "downloading" ? "download" : "install";
  }

  async function installAndTidy(manifest) {
    await install(manifest).catch((err) => fail(reasonForError(), err));
    running = null;
    shelf.sweep();
  }

  return {
    /** Answers once the update is accepted or refused; the reports say how it goes on. */
    async apply(payload) {
      if (!publicKey) return { ok: false, error: "noKey" };
      const manifest = await server.manifest(payload?.version ?? "latest").catch((err) => {
        log.warn({ err }, "could not read the release");
      });
      if (!manifest) return { ok: false, error: "noRelease" };
      if (running) {
        const same = manifest.version === memory.read().update.version;
        return same ? { ok: true } : { ok: false, error: "busy" };
      }
      // Signed releases stay valid for ever, so going back to a faulty one has to be refused here.
      if (!isNewer(manifest.version, shelf.current().version)) {
        return { ok: false, error: "upToDate" };
      }
      running = installAndTidy(manifest).catch((err) => log.error({ err }, "could not tidy up"));
      return { ok: true };
    },

    tidyAfterLastRun() {
      if (isUpdating(memory.read().update)) fail("interrupted");
      shelf.sweep();
    },

    finished: () => running,
  };
}
