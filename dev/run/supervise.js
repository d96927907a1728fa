import { parseArgs } from "node:util";

/** Runs `start({ lan, onExit })`. On Ctrl-C or a failure, undoes what it started, last first. */
export async function supervise(start) {
  const cleanups = [];
  let leaving;

  async function leave(exitCode) {
    for (const cleanup of cleanups) await Promise.resolve().then(cleanup).catch(console.error);
    process.exit(exitCode);
  }

  function fail(error) {
    if (!leaving) console.error(error.constructor === Error ? error.message : error);
    leaving ??= leave(1);
  }

  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) {
    process.on(signal, () => (leaving ??= leave(0)));
  }
  process.on("uncaughtException", fail);

  try {
    const { lan = false } = parseArgs({ options: { lan: { type: "boolean" } } }).values;
    await start({ lan, fail, onExit: (cleanup) => cleanups.unshift(cleanup) });
  } catch (error) {
    fail(error);
  }
}
