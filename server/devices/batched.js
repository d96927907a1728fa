import { setTimeout as sleep } from "node:timers/promises";

const BATCH_SIZE = 500;

/**
 * Turns `work(items) -> results` into a function of one item. A lone call runs at once, and calls
 * made while it runs or rests share the next run, so a thousand screens cost a few queries.
 */
export function batched({ inBackground, onStop }, work, { restMs = 0, size = BATCH_SIZE } = {}) {
  const waiting = [];
  let draining = false;
  // Shutdown waits for pending batches, so it cancels the delay between them.
  const shutdown = restMs > 0 ? new AbortController() : null;
  if (shutdown) onStop(() => shutdown.abort());

  async function drain() {
    while (waiting.length > 0) {
      const calls = waiting.splice(0, size);
      try {
        const results = await work(calls.map((call) => call.item));
        calls.forEach((call, index) => call.resolve(results?.[index]));
      } catch (error) {
        for (const call of calls) call.reject(error);
      }
      if (restMs > 0 && waiting.length < size) {
        await sleep(restMs, undefined, { signal: shutdown.signal }).catch(() => {});
      }
    }
    draining = false;
  }

  return (item) =>
    new Promise((resolve, reject) => {
      waiting.push({ item, resolve, reject });
      if (draining) return;
      draining = true;
      inBackground(drain);
    });
}

/**
 * As `batched`, for work that is owed whatever happens: an item waits once however often it is
 * added, and those of a failed run are tried again by `retry`.
 */
export function backlog(server, work, options) {
  const waiting = new Map();
  const failed = new Set();

  const run = batched(
    server,
    async (items) => {
      for (const item of items) waiting.delete(item);
      await work(items).catch((error) => {
        for (const item of items) failed.add(item);
        server.log.warn(`Work for screens failed and will be retried: ${error.message}`);
      });
    },
    options,
  );

  function add(item) {
    failed.delete(item);
    if (!waiting.has(item)) waiting.set(item, run(item));
    return waiting.get(item);
  }

  return { add, retry: () => [...failed].forEach(add) };
}
