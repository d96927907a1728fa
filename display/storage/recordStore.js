import { createStore, get, promisifyRequest } from "idb-keyval";

/** Small records in IndexedDB, which survives a killed browser where localStorage may not. */
export function openRecordStore(name) {
  const withStore = createStore(name, "records");
  return {
    get: (key) => get(key, withStore),
    set: (key, value) =>
      withStore("readwrite", (records) => {
        records.put(value, key);
        // Committing at once lets a write that began as the page closes still land.
        records.transaction.commit();
        return promisifyRequest(records.transaction);
      }),
  };
}
