import { SECOND } from "../../core/clock.js";

/** Sends the status when it changes, and what the wall holds at most once a second. */
export function createStatusReporter({ send, clock, library }) {
  let sent = {};
  let storageCheckedAt = -Infinity;

  function changedStorage() {
    if (!library || clock.elapsed() - storageCheckedAt < SECOND) return undefined;
    storageCheckedAt = clock.elapsed();
    const storage = library.report();
    return JSON.stringify(storage) === JSON.stringify(sent.storage) ? undefined : storage;
  }

  return {
    update({ status, nowPlaying }) {
      const storage = changedStorage();
      if (status === sent.status && nowPlaying === sent.nowPlaying && !storage) return;
      send({ type: "status", status, nowPlaying, storage });
      sent = { status, nowPlaying, storage: storage ?? sent.storage };
    },
    /** Makes the next update go out, changed or not. */
    repeat() {
      sent.status = null;
    },
    /** A new connection has heard nothing yet. */
    startOver() {
      sent = {};
      storageCheckedAt = -Infinity;
    },
  };
}
