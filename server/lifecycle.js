import { HOUR } from "../core/clock.js";

/** Work that runs beside requests: started with the server, logged when it fails, ended in order. */
export function createLifecycle({ clock, log }) {
  const running = new Set();
  const stoppers = [];
  const pruners = [];

  function inBackground(work) {
    const task = Promise.resolve()
      .then(work)
      .catch((error) => log.error(error.stack))
      .finally(() => running.delete(task));
    running.add(task);
    return task;
  }

  async function settled() {
    while (running.size > 0) await Promise.all(running);
  }

  const onStop = (stop) => void stoppers.unshift(stop);
  const every = (ms, work) => onStop(clock.every(ms, () => inBackground(work)));

  async function prune() {
    for (const pruner of pruners) await inBackground(() => pruner(clock.now()));
  }

  every(HOUR, prune);

  return {
    inBackground,
    every,
    onStop,
    onPrune: (pruner) => void pruners.push(pruner),
    prune,
    settled,
    async stop() {
      for (const stop of stoppers.splice(0)) await inBackground(stop);
      await settled();
    },
  };
}
