/** A stage with no page, on which whatever is due plays without a hitch. */
export function createSimulatedStage() {
  let cue = null;
  let frames = 0;
  return {
    show(due) {
      cue = due.cue;
      if (cue && !cue.paused) frames += 1;
    },
    reload() {},
    probe: () => ({
      artwork: cue?.artwork ?? null,
      positionMs: cue?.positionMs(),
      frames,
      failed: false,
      hidden: false,
    }),
  };
}

/** Records that last as long as this object. */
export function createSimulatedStore() {
  const records = new Map();
  return {
    get: async (key) => records.get(key),
    set: async (key, value) => void records.set(key, structuredClone(value)),
  };
}

/** A disk that notes what it is asked to store, and fetches nothing. */
export function createSimulatedFiles({ capacityBytes = 64e9 } = {}) {
  const files = new Map();
  const freeBytes = async () =>
    [...files.values()].reduce((free, file) => free - file.bytes, capacityBytes);

  return {
    freeBytes,
    list: async () => [...files.values()],
    isIntact: async ({ sha256 }) => files.has(sha256),
    remove: async ({ sha256 }) => files.delete(sha256),
    async save({ sha256, bytes }) {
      if (bytes > (await freeBytes())) throw new DOMException("Disk full", "QuotaExceededError");
      files.set(sha256, { sha256, bytes, blob: { size: bytes } });
      return files.get(sha256);
    },
  };
}
