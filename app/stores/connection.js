import { onlineManager } from "@tanstack/react-query";
import { createStore } from "zustand";
import { SECOND } from "../../core/clock.js";

const PROBE_EVERY_MS = 3 * SECOND;
const PROBE_TIMEOUT_MS = 10 * SECOND;

/** Online means that the API answers. What the system says only prompts another look. */
export function createConnection(services) {
  const { network, clock } = services;
  const store = createStore(() => ({ online: true, wifi: false }));
  let probing = null;

  function setOnline(online) {
    if (online === store.getState().online) return;
    store.setState({ online });
    onlineManager.setOnline(online);
  }

  // The API client reports responses and network errors. A timeout means offline only here.
  function probe() {
    probing ??= services.api
      .get("/health", { timeout: PROBE_TIMEOUT_MS })
      .catch((error) => {
        if (error.code === "slow") setOnline(false);
      })
      .finally(() => {
        probing = null;
      });
  }

  function hear({ connected, wifi }) {
    store.setState({ wifi });
    if (!connected) setOnline(false);
    if (!store.getState().online) probe();
  }

  return {
    store,
    setOnline,
    probe,
    start() {
      onlineManager.setOnline(store.getState().online);
      const stopListening = network.watch(hear);
      const stopProbing = clock.every(PROBE_EVERY_MS, () => store.getState().online || probe());
      return () => {
        stopListening();
        stopProbing();
      };
    },
  };
}
