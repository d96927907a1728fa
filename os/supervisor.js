import { isDeepStrictEqual } from "node:util";
import { CAPABILITIES } from "../core/players.js";
import { createTrustedTime } from "../core/trustedTime.js";
import { createKiosk } from "./kiosk.js";
import { openMemory } from "./memory.js";
import { createRecovery } from "./recovery.js";
import { createReporter } from "./reporter.js";
import { createServerClient } from "./serverClient.js";
import { openShelf } from "./shelf.js";
import { createUpdater } from "./updater.js";

/**
 * Keeps a picture on the wall, applies updates, and tells the server about both.
 * `openBrowser({ folder, host })` runs the player in `folder` with `host` as its `orielHost`.
 */
export function startSupervisor(parts) {
  const { serverUrl, dataDir, builtIn, publicKey, openBrowser, clock, log } = parts;
  const stopping = new AbortController();
  const stopped = stopping.signal;
  const memory = openMemory({ dataDir, log });
  const time = createTrustedTime(clock, memory.read().time);
  const shelf = openShelf({ dataDir, memory, builtIn });
  const server = createServerClient({ serverUrl, getToken, clock, stopped });
  const isUrgent = () => recovery.hasOpenFault();
  const report = createReporter({ deliver, isUrgent, clock, log, stopped });
  const restart = () => kiosk.restart();
  const recovery = createRecovery({ memory, clock, time, log, restart, report });
  const kiosk = createKiosk({ open, shelf, recovery, onReading, clock, log });
  const updater = createUpdater({ server, shelf, memory, kiosk, publicKey, time, log, report });
  let lastHeard = null;

  function knownIdentity() {
    const { identity } = memory.read();
    // A token is for the server that issued it, and is never shown to another.
    return identity?.serverUrl === serverUrl ? { id: identity.id, token: identity.token } : null;
  }

  function getToken() {
    const identity = knownIdentity();
    if (!identity) throw new Error("the display has not registered yet");
    return identity.token;
  }

  function open({ version, folder }) {
    log.info({ version }, "starting the browser");
    const device = {
      model: "Oriel OS",
      osType: "vendorOS",
      osVersion: version,
      capabilities: CAPABILITIES,
    };
    const host = { device, identity: knownIdentity(), applyUpdate: updater.apply };
    return openBrowser({ folder, host });
  }

  // The page's copy of the settings may be a stored one, so a change only prompts asking the server.
  function onReading({ identity, admin }) {
    if (!identity || isDeepStrictEqual(lastHeard, { identity, admin })) return;
    lastHeard = { identity, admin };
    memory.note({ identity: { serverUrl, id: identity.id, token: identity.token } });
    report();
  }

  async function deliver() {
    const { update, faults } = memory.read();
    const { version } = shelf.current();
    try {
      const response = await server.report({ version, hasKey: Boolean(publicKey), update, faults });
      time.correct(response.serverTime);
      setAutoRecovery(response.autoRecovery);
    } catch (error) {
      // 401 means unpaired: no app can enable recovery, so the default applies again.
      if (error.status === 401) setAutoRecovery(true);
      throw error;
    }
  }

  function setAutoRecovery(autoRecovery) {
    if (autoRecovery === memory.read().autoRecovery) return;
    memory.note({ autoRecovery });
    recovery.restartIfDue();
  }

  updater.tidyAfterLastRun();
  kiosk.restart();
  report();

  return {
    async stop() {
      stopping.abort();
      await Promise.all([kiosk.stop(), updater.finished()]);
      memory.note({ time: time.snapshot() });
    },
  };
}
