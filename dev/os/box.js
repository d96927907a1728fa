import { createPublicKey } from "node:crypto";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { pino } from "pino";
import { clockOf } from "../../core/clock.js";
import { startSupervisor } from "../../os/supervisor.js";
import { openSimulatedBrowser } from "./simulatedBrowser.js";

export const boxFolder = (dataDir) => join(dataDir, "os");
export const publicKeyFile = (dataDir) => join(boxFolder(dataDir), "release.pub");

/** The sample vendorOS player: the real supervisor, with a simulated player for its browser. */
export async function startDevBox({ serverUrl, dataDir, startPlayer }) {
  let browser;
  const supervisor = startSupervisor({
    serverUrl,
    dataDir: boxFolder(dataDir),
    builtIn: { version: "1.0.0", folder: null },
    // The key is missing if another checkout seeded this database; the box then takes no updates.
    publicKey: await readFile(publicKeyFile(dataDir)).then(createPublicKey, () => null),
    openBrowser: async ({ host }) => (browser = await openSimulatedBrowser({ host, startPlayer })),
    clock: clockOf(globalThis),
    log: pino({ level: "error" }),
  });
  return { stop: supervisor.stop, crash: () => browser?.crash(), freeze: () => browser?.freeze() };
}
