const VERSION = 1;
const RECORDS = ["identity", "state", "time", "plays", "weather"];

/** What a screen remembers across restarts: read once from `store`, and written through to it. */
export async function openMemory(store) {
  // A store that cannot be read is left untouched, and the screen runs without one.
  const stored = await Promise.all(RECORDS.map(async (name) => store.get(name))).catch(
    console.warn,
  );
  const values = new Map(RECORDS.map((name, index) => [name, stored?.[index]?.value ?? null]));

  return {
    get: (name) => values.get(name),
    set(name, value) {
      values.set(name, value);
      // A full disk must not stop the art; the record is written whole again at its next change.
      return stored && store.set(name, { version: VERSION, value }).catch(console.warn);
    },
  };
}
