import { mkdtemp } from "node:fs/promises";
import { join } from "node:path";
import { pino } from "pino";
import { SECOND } from "../../core/clock.js";
import { openChromium } from "../../os/chromium.js";
import { startSupervisor } from "../../os/supervisor.js";
import { chromiumPath } from "../browser/harness/chromium.js";
import { wallOn } from "../browser/wall/openWall.js";
import { createTestClock } from "../clock.js";
import { until } from "../screens/sockets.js";
import { adminOf } from "./vendorPlayer.js";

function isUpAndConnected() {
  const reading = globalThis.orielHost.read();
  return reading?.showing && reading.connected;
}

/**
 * The real supervisor with real Chromium, paired to `owner`. Its clock stands still but in
 * `runUntil`, which gives a healthy browser all the real time that it needs for each second.
 */
export async function startRealBox(
  t,
  owner,
  { player, publicKey, clock = createTestClock(t.clock.now()) },
) {
  const dataDir = await mkdtemp(join(t.media.dir, "box-"));
  const chromium = {
    serverUrl: t.url,
    executablePath: chromiumPath(),
    profileDir: join(dataDir, "profile"),
    headless: true,
    sandbox: false,
  };
  let changing;
  let probing;

  async function openBrowser({ folder, host }) {
    const browser = await openChromium({ ...chromium, folder, host });
    const version = host.device.osVersion;
    box.browser = { ...browser, version, faulty: version === box.brokenVersion };
    box.wall = Object.assign(wallOn(browser.page), { owner, player: box.wall?.player });
    return {
      ended: browser.ended,
      probe: () => (probing = browser.probe()),
      close: (options) => (changing = browser.close(options)),
    };
  }

  async function browserSettled() {
    for (let awaited; awaited !== changing; await clock.advance(0)) await (awaited = changing);
  }

  async function passSecond() {
    const { page, faulty } = box.browser;
    if (!faulty) await page.waitForFunction(isUpAndConnected);
    await clock.advance(SECOND);
    if (!faulty) await probing.catch(() => {});
  }

  const box = {
    dataDir,

    async start() {
      box.browser = null;
      box.stop = startSupervisor({
        serverUrl: t.url,
        dataDir,
        builtIn: { version: "1.0.0", folder: player },
        publicKey,
        openBrowser: (release) => (changing = openBrowser(release)),
        clock,
        log: pino({ level: "error" }),
      }).stop;
      await until(() => box.browser);
    },

    runUntil: (check) =>
      until(async () => {
        const record = await box.admin.read();
        await browserSettled();
        return check(record) ? record : passSecond();
      }),

    signal(name) {
      box.browser.faulty = true;
      process.kill(box.browser.pid, name);
    },
  };

  await box.start();
  box.admin = adminOf(owner, await box.wall.pair(owner, "Hall"));
  return box;
}
