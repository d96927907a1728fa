import { randomUUID } from "expo-crypto";
import { AppState } from "react-native";
import { SECOND } from "../../core/clock.js";
import { createPlayCounter, REPORT_EVERY_MS } from "../../core/plays.js";
import { createStoredState } from "./storedState";

const WORTH_SAVING_MS = 3 * SECOND;

/** Counts what this phone plays. Each account has its own counter, which waits for its return. */
export function createPlays({ api, clock, time, session, connection }) {
  const store = createStoredState({ name: "plays", version: 1, initial: {} });
  const counters = new Map();
  const signedInId = () => session.store.getState().user?.id;
  let unsavedMs = 0;

  function counterOf(userId) {
    if (!counters.has(userId)) {
      counters.set(
        userId,
        createPlayCounter({ saved: store.getState()[userId], newId: randomUUID }),
      );
    }
    return counters.get(userId);
  }

  function save() {
    unsavedMs = 0;
    for (const [userId, counter] of counters) {
      const snapshot = counter.snapshot();
      // An empty counter is let go, so that phones restored from one backup stop sharing its id.
      const kept = snapshot.totals.length > 0 ? snapshot : undefined;
      if (kept || store.getState()[userId]) store.setState({ [userId]: kept });
    }
  }

  async function report() {
    save();
    const userId = signedInId();
    if (!store.getState()[userId]) return;
    const send = (body) =>
      signedInId() === userId ? api.post("/plays", body) : Promise.reject(new Error("Signed out"));
    // Whatever is not acknowledged stays in the counter for the next report.
    await counterOf(userId)
      .report(send, time.now())
      .then(save, () => {});
  }

  return {
    report,
    /** Starts a showing of a work, and returns the function that adds playback to it. */
    watch(artwork) {
      const add = counterOf(signedInId()).watch(artwork);
      return (ms) => {
        if (AppState.currentState === "background") return;
        add(ms, time.now());
        unsavedMs += ms;
        if (unsavedMs >= WORTH_SAVING_MS) save();
      };
    },
    restore: async () => store.persist.rehydrate(),
    start() {
      report();
      const appState = AppState.addEventListener("change", report);
      const stops = [
        () => appState.remove(),
        clock.every(REPORT_EVERY_MS, report),
        connection.store.subscribe((now, before) => now.online && !before.online && report()),
      ];
      return () => stops.forEach((stop) => stop());
    },
  };
}
