const VERSION = 1;
const RECORDS = ["identity", "state", "time", "plays", "weather"];

/** What a screen remembers across restarts: read once from `store`, and written through to it. */
export async function openMemory(store) {
  const stored = await Promise.all(RECORDS.map((name) => store.get(name)));
  const values = new Map(RECORDS.map((name, index) => [name, stored[index]?.value ?? null]));

  return {
    get: (name) => values.get(name),
    set(name, value) {
      values.set(name, value);
      // A full disk must not stop the art; the record is written whole again at its next change.
      return store.set(name, { version: VERSION, value }).catch(console.warn);
    },
  };
}
