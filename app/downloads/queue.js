import { SECOND } from "../../core/clock.js";
import { transferWork } from "./transferWork";

// The first retry is at once, because its new link is all that an expired one needs.
const RETRY_DELAYS_MS = [0, 2 * SECOND, 10 * SECOND, 30 * SECOND];

/** Why the queue cannot move: "internet", "wifi", or null when it can. */
export function waitingFor({ online, wifi }, wifiOnly) {
  if (!online) return "internet";
  return wifiOnly && !wifi ? "wifi" : null;
}

/** Works through an account's queue, one work at a time, for as long as the network allows. */
export function createQueue(context) {
  const { clock, connection, store, shelf, folders } = context;
  let started = false;
  let active = null;

  const rest = (ms, signal) =>
    new Promise((done) => {
      const cancel = clock.after(ms, wake);
      signal.addEventListener("abort", wake);
      function wake() {
        cancel();
        signal.removeEventListener("abort", wake);
        done();
      }
    });

  async function tryOnce(entry, signal) {
    const { artworkId } = entry;
    const onProgress = (bytes) => signal.aborted || shelf.noteReceived({ [artworkId]: bytes });
    const { artwork, download } = await transferWork(context, { entry, signal, onProgress });
    const uris = await folders.urisOf(download);
    if (signal.aborted) return;
    shelf.noteOpened({ [artworkId]: { artwork, ...uris } });
    shelf.finish(download);
  }

  async function persevere(entry, signal) {
    let furthest = 0;
    let failures = 0;
    let damagedBefore = false;
    while (!signal.aborted) {
      try {
        return await tryOnce(entry, signal);
      } catch (error) {
        // Bytes kept from an earlier run may be at fault, so a damaged file gets one fresh start.
        if (error.problem && (error.problem !== "damaged" || damagedBefore)) throw error;
        damagedBefore ||= error.problem === "damaged";

        const received = await folders.bytesReceived(entry.artworkId);
        if (received > furthest) [furthest, failures] = [received, 0];
        const delay = RETRY_DELAYS_MS[failures++];
        if (delay === undefined || signal.aborted) throw error;
        if (delay > 0) await rest(delay, signal);
      }
    }
  }

  function begin(entry) {
    const { artworkId } = entry;
    const stopper = new AbortController();
    const done = persevere(entry, stopper.signal)
      .catch(({ problem = "interrupted" }) => {
        if (!stopper.signal.aborted) shelf.setStatus([artworkId], "failed", problem);
      })
      .finally(() => {
        active = null;
        advance();
      });
    return { artworkId, stopper, done };
  }

  /** Makes what is running agree with the queue, the network and the Wi-Fi switch. */
  function advance() {
    const mayRun = started && !waitingFor(connection.store.getState(), store.getState().wifiOnly);
    const due = mayRun ? shelf.read().queue.filter(({ status }) => status === "queued") : [];
    if (!active && due.length > 0) active = begin(due[0]);

    const wanted = due.some(({ artworkId }) => artworkId === active.artworkId);
    if (!wanted) active?.stopper.abort();
    shelf.activity.setState({ activeId: wanted ? active.artworkId : null });
  }

  return {
    /** Resolves once a transfer that was told to stop has let go of its files. */
    async quiet() {
      if (active?.stopper.signal.aborted) await active.done;
    },
    start() {
      started = true;
      advance();
      const stops = [store.subscribe(advance), connection.store.subscribe(advance)];
      return () => {
        stops.forEach((stop) => stop());
        started = false;
        advance();
      };
    },
  };
}
