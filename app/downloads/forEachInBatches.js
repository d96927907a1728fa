const BATCH_SIZE = 40;

/**
 * Awaits `callback` for each of `items`. Native file calls block the JavaScript thread, so this
 * yields to the event loop after every `BATCH_SIZE` items.
 */
export async function forEachInBatches(clock, items, callback) {
  for (const [index, item] of items.entries()) {
    await callback(item);
    if ((index + 1) % BATCH_SIZE === 0) await new Promise((resolve) => clock.after(0, resolve));
  }
}
