import { readFileSync } from "node:fs";
import { mkdtemp } from "node:fs/promises";
import { join } from "node:path";
import { pino } from "pino";
import { SECOND } from "../../core/clock.js";
import { openSimulatedBrowser } from "../../dev/os/simulatedBrowser.js";
import { createSimulatedFiles } from "../../dev/players/simulatedParts.js";
import { startSimulatedPlayer } from "../../dev/players/startSimulatedPlayer.js";
import { startSupervisor } from "../../os/supervisor.js";
import { createTestClock } from "../clock.js";
import { until } from "../screens/sockets.js";
import { pairVendorPlayer } from "./vendorPlayer.js";

/**
 * The real supervisor, paired with the test server, on a clock of its own and with browsers that
 * show a picture whenever `box.shows(version)` says so. With `withDisplay`, each browser also runs
 * the display's logic, so that the player is online, obeys commands and stores works.
 */
export async function startScriptedBox(t, owner, { withDisplay, ...parts } = {}) {
  const { identity, admin, player } = await pairVendorPlayer(t, owner);
  const dataDir = await mkdtemp(join(t.media.dir, "box-"));
  const clock = createTestClock(t.clock.now());
  const files = createSimulatedFiles();

  async function openBrowser({ host, folder }) {
    const version = host.device.osVersion;
    function startPlayer({ attach }) {
      attach(() => ({
        identity,
        showing: box.shows(version),
        connected: box.connects(version),
        stillMs: box.getStillMs(version),
        admin: box.settings,
      }));
      if (!withDisplay) return { stop() {} };
      const wall = { serverUrl: t.url, identity, files, host: { ...host, attach() {} } };
      return startSimulatedPlayer(wall);
    }
    const browser = await openSimulatedBrowser({ host, startPlayer });
    box.browser = { ...browser, host, folder, version, openedAt: clock.elapsed() };
    box.browsers.push(box.browser);
    return browser;
  }

  const box = {
    admin,
    clock,
    dataDir,
    identity,
    player,
    browsers: [],
    shows: () => true,
    connects: () => true,
    getStillMs: () => 0,
    saved: () => JSON.parse(readFileSync(join(dataDir, "state.json"), "utf8")),
    pass: (seconds) => clock.advance(seconds * SECOND),
    apply: (payload) => box.browser.host.applyUpdate(payload),

    /** Lets time run until the owner's admin record passes `check`, and answers that record. */
    reported: (check) =>
      until(async () => {
        const record = await admin.read();
        if (check(record)) return record;
        await box.pass(0.25);
      }),

    async start(changes) {
      const builtIn = { version: "1.0.0", folder: "built-in" };
      const log = pino({ level: "silent" });
      const basics = { serverUrl: t.url, dataDir, builtIn, openBrowser, clock, log };
      box.stop = startSupervisor({ ...basics, ...parts, ...changes }).stop;
      await box.pass(1);
    },
  };
  await box.start();
  return box;
}
