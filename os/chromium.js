import { setTimeout as sleep } from "node:timers/promises";
import { chromium } from "playwright-core";
import { SECOND } from "../core/clock.js";
import { servePlayerFiles } from "./playerFiles.js";

const OPEN_WITHIN_MS = 40 * SECOND;
const CLOSE_WITHIN_MS = 5 * SECOND;
const WALL_SWITCHES = [
  "--kiosk",
  "--noerrdialogs",
  "--hide-crash-restore-bubble",
  "--autoplay-policy=no-user-gesture-required",
];

// Chromium treats a page read from disk as public, and would keep it from a server on the LAN.
const PERMISSIONS = ["local-network-access", "screen-wake-lock"];

/** Starts Chromium on the player in `folder`, and gives the watchdog's `{ probe, ended, close }`. */
export async function openChromium(options) {
  const { executablePath, profileDir, headless, sandbox, serverUrl, folder, host } = options;
  const context = await chromium.launchPersistentContext(profileDir, {
    executablePath,
    headless,
    chromiumSandbox: sandbox,
    args: WALL_SWITCHES,
    viewport: null,
    acceptDownloads: false,
    timeout: OPEN_WITHIN_MS,
    handleSIGINT: false,
    handleSIGTERM: false,
    handleSIGHUP: false,
  });
  const [page] = context.pages();
  let pid = null;
  const exited = new Promise((resolve) => context.once("close", resolve)).then(() => {
    pid = null;
  });
  const ended = new Promise((resolve) => page.once("crash", resolve).once("close", resolve));

  async function close({ force }) {
    if (!force || !pid) await within(CLOSE_WITHIN_MS, context.close()).catch(() => {});
    if (!pid) return;
    killProcessGroup(pid);
    await exited;
  }

  async function load() {
    pid = await processIdOf(context.browser());
    const pageUrl = `${serverUrl}/display/`;
    await servePlayerFiles({ devTools: await context.newCDPSession(page), pageUrl, folder });
    await page.exposeFunction("orielApplyUpdate", host.applyUpdate);
    const { device, identity } = host;
    await context.grantPermissions(PERMISSIONS, { origin: serverUrl });
    await page.addInitScript(installHost, { serverUrl, device, identity });
    await page.goto(pageUrl, { waitUntil: "commit" });
  }

  try {
    await within(OPEN_WITHIN_MS, load());
  } catch (error) {
    await close({ force: true });
    throw error;
  }
  const probe = () => page.evaluate(() => globalThis.orielHost.read());
  return { pid, page, probe, ended, close };
}

// Runs in the page, before the player's script.
function installHost({ serverUrl, device, identity }) {
  if (globalThis.location.origin !== serverUrl) return;
  globalThis.orielHost = {
    device,
    identity,
    applyUpdate: (payload) => globalThis.orielApplyUpdate(payload),
    read: () => null,
    attach(read) {
      globalThis.orielHost.read = read;
    },
  };
}

async function processIdOf(browser) {
  const devTools = await browser.newBrowserCDPSession();
  const { processInfo } = await devTools.send("SystemInfo.getProcessInfo");
  return processInfo.find(({ type }) => type === "browser").id;
}

// Chromium was started as the leader of a group of its own, which holds it and its helpers only.
function killProcessGroup(pid) {
  try {
    process.kill(-pid, "SIGKILL");
  } catch (error) {
    if (error.code !== "ESRCH") throw error;
  }
}

function within(ms, work) {
  const late = sleep(ms, null, { ref: false }).then(() => {
    throw new Error(`Chromium did not answer in ${ms / SECOND} s`);
  });
  return Promise.race([work, late]);
}
