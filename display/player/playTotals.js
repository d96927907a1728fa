import { createPlayCounter } from "../../core/plays.js";

// `crypto.randomUUID` is missing on plain-http pages.
function newId() {
  const digit = (bits) => crypto.getRandomValues(new Uint8Array(1))[0] % 2 ** bits;
  return "xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx".replace(/[xy]/g, (place) =>
    (place === "x" ? digit(4) : 8 + digit(2)).toString(16),
  );
}

/** This screen's running totals of plays: kept in memory's `plays` record until reported. */
export function createPlayTotals({ api, memory, time }) {
  let counter = createPlayCounter({ saved: memory.get("plays"), newId });
  let showing = null;
  let unsaved = false;

  async function save() {
    if (!unsaved) return;
    unsaved = false;
    await memory.set("plays", counter.snapshot());
  }

  function reset() {
    counter = createPlayCounter({ saved: null, newId });
    showing = null;
    memory.set("plays", null);
  }

  return {
    save,
    reset,

    add(artwork, ms) {
      if (showing?.id !== artwork.id) showing = { id: artwork.id, add: counter.watch(artwork) };
      showing.add(ms, time.now());
      unsaved = true;
    },

    async report() {
      await save();
      // Any other failure leaves the totals in place for the next report.
      await counter.report(api.reportPlays, time.now()).catch((error) => {
        if (error.status === 409) reset();
      });
    },
  };
}
