import { createRequire } from "node:module";
import { join } from "node:path";
import { pino } from "pino";
import { clockOf } from "../core/clock.js";
import { openChromium } from "./chromium.js";
import { lockDataFolder } from "./dataFolderLock.js";
import { defineOptions } from "./options.js";
import { startSupervisor } from "./supervisor.js";

const { version } = createRequire(import.meta.url)("../package.json");
const command = defineOptions().parse();
const options = command.opts();
await lockDataFolder(options.data).catch((error) => command.error(`error: ${error.message}`));

const log = pino({ base: null });
const isRoot = process.getuid() === 0;
if (isRoot) log.warn("Chromium has no sandbox under root; run the supervisor as its own user");
if (!options.key) log.warn("no --key was given, so this box refuses every update");

const supervisor = startSupervisor({
  serverUrl: options.server,
  dataDir: options.data,
  builtIn: { version, folder: options.player },
  publicKey: options.key,
  clock: clockOf(globalThis),
  log,
  openBrowser: (player) =>
    openChromium({
      ...player,
      serverUrl: options.server,
      executablePath: options.chromium,
      profileDir: join(options.data, "profile"),
      headless: options.headless,
      sandbox: options.sandbox && !isRoot,
    }),
});

for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) {
  process.once(signal, () => supervisor.stop().then(() => process.exit()));
}
