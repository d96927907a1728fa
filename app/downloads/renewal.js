import { HOUR, MINUTE } from "../../core/clock.js";
import { checkAccess } from "../api/downloads";
import { onForeground } from "../utils/onForeground";

const WHILE_OPEN_MS = 6 * HOUR;

/** Re-checks all of an account's downloads in one request, whenever there is a chance to. */
export function startRenewal({ api, clock, connection, shelf }) {
  let request = null;
  let cancelNext = null;

  function cancel() {
    request?.abort();
    cancelNext?.();
  }

  async function renew() {
    // Only the latest request is heard, so an old answer cannot undo a newer one.
    cancel();
    request = new AbortController();
    const { signal } = request;
    const ids = Object.keys(shelf.read().index);
    let nextInMs = WHILE_OPEN_MS;
    try {
      if (ids.length > 0 && connection.store.getState().online) {
        shelf.renew(ids, await checkAccess(api, ids, signal));
      }
    } catch {
      // No answer withdraws nothing: the downloads keep the dates that they have.
      nextInMs = MINUTE;
    }
    if (!signal.aborted) cancelNext = clock.after(nextInMs, renew);
  }

  renew();
  const stops = [
    cancel,
    onForeground(renew),
    connection.store.subscribe((now, before) => now.online && !before.online && renew()),
  ];
  return () => stops.forEach((stop) => stop());
}
