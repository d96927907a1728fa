import { createStoredState } from "../stores/storedState";
import { createAccountDownloads } from "./createAccountDownloads";

/** Keeps each account's downloads apart, and runs those of whoever is signed in. */
export function createDownloads(services) {
  const { files, session } = services;
  const store = createStoredState({
    name: "downloads",
    version: 1,
    initial: { wifiOnly: true, shelves: {} },
  });
  const accounts = new Map();
  const signedInId = () => session.store.getState().user?.id;

  function of(userId) {
    if (!accounts.has(userId))
      accounts.set(userId, createAccountDownloads(services, store, userId));
    return accounts.get(userId);
  }
  const current = () => of(signedInId());
  const startCurrent = () => (files.supported && signedInId() ? current().start() : null);

  return {
    store,
    of,
    count: () => current().ids().size,
    removeAll: async () => files.supported && current().removeAll(),
    recheck: (id) => current().recheck(id).catch(services.crashes.report),
    setWifiOnly: (wifiOnly) => store.setState({ wifiOnly }),
    restore: async () => store.persist.rehydrate(),
    start() {
      let stopCurrent = startCurrent();
      const stopFollowing = session.store.subscribe((now, before) => {
        if (now.user?.id === before.user?.id) return;
        stopCurrent?.();
        stopCurrent = startCurrent();
      });
      return () => {
        stopFollowing();
        stopCurrent?.();
      };
    },
  };
}
