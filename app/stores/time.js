import { MINUTE, SECOND } from "../../core/clock.js";
import { createTrustedTime } from "../../core/trustedTime.js";
import { createStoredState } from "./storedState";

const WORTH_SAVING_MS = 5 * SECOND;

/** The time that every rule in the app goes by: the phone's, corrected by the server's. */
export function createTime({ clock }) {
  const store = createStoredState({ name: "time", version: 1, initial: { offset: 0, latest: 0 } });
  let trusted = createTrustedTime(clock);

  function now() {
    const time = trusted.now();
    if (Math.abs(time - store.getState().latest) > WORTH_SAVING_MS)
      store.setState(trusted.snapshot());
    return time;
  }

  return {
    now,
    correct(serverTime) {
      trusted.correct(serverTime);
      const snapshot = trusted.snapshot();
      if (Math.abs(snapshot.offset - store.getState().offset) > WORTH_SAVING_MS)
        store.setState(snapshot);
    },
    async restore() {
      await store.persist.rehydrate();
      trusted = createTrustedTime(clock, store.getState());
    },
    start() {
      now();
      return clock.every(MINUTE, now);
    },
  };
}
