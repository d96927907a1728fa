import { offlineUntil } from "../../core/access.js";
import { HOUR } from "../../core/clock.js";
import { BLANK_STATE } from "../../core/programme.js";
import { announceScreens } from "../events/bus.js";
import { CODE_RENEWAL_MS, currentCodes } from "../pairing/codes.js";
import { loadScreens, stateJson } from "../players/states.js";
import { backlog } from "./batched.js";
import { nextMoment } from "./Connection.js";

export const ACCESS_RENEWAL_MS = 6 * HOUR;

/** Sends displays their whole stored state, read afresh each time. */
export function createStateSender(server, { presence }) {
  const { db, clock } = server;

  function send(connection, json) {
    connection.movedAt = nextMoment();
    connection.send(`{"type":"state","serverTime":${clock.now()},"state":${json}}`);
  }

  function sendPaired(connection, screen) {
    const { ownerId, state } = screen.setup;
    connection.playerId = screen.playerId;
    connection.ownerId = ownerId;
    connection.renewAt = clock.now() + ACCESS_RENEWAL_MS;
    send(connection, stateJson(screen, state));

    // The app shows this as a date, so a little more time is not worth a write.
    const until = offlineUntil(state.access);
    const gained = until - (connection.offlineUntil ?? Infinity);
    if (gained >= 0 && gained < HOUR) return;
    connection.offlineUntil = until;
    presence.changed(connection);
  }

  function sendUnpaired(connection, { code, expiresAt }) {
    connection.playerId = null;
    connection.ownerId = null;
    connection.renewAt = expiresAt - CODE_RENEWAL_MS;
    send(connection, JSON.stringify({ ...BLANK_STATE, pairing: { code, expiresAt } }));
  }

  // A state sent during a command would undo on the wall what the ack is about to store.
  function isFree(connection) {
    if (connection.commandCount > 0) connection.owedState = true;
    return connection.commandCount === 0;
  }

  async function sendStates(waiting) {
    const readAt = nextMoment();
    const open = waiting.filter((connection) => !connection.closed);
    const deviceIds = open.map((connection) => connection.deviceId);
    const screens = await loadScreens(server, { deviceIds });
    const paired = new Map(screens.map((screen) => [screen.deviceId, screen]));
    const unpairedIds = deviceIds.filter((id) => !paired.has(id));
    const codes = await currentCodes(db, unpairedIds, clock.now());

    for (const connection of open) {
      const screen = paired.get(connection.deviceId);
      if (connection.movedAt > readAt) unsent.add(connection);
      else if (!isFree(connection)) {
        if (!screen) connection.awaited?.answer({ ok: false, error: "disconnected" });
      } else if (screen) sendPaired(connection, screen);
      else sendUnpaired(connection, codes.get(connection.deviceId));
    }
  }

  const unsent = backlog(server, sendStates);

  return {
    resend: unsent.add,

    /** For a display that may have read its state over a new socket, before a write of ours. */
    resendElsewhere: ({ ownerId, deviceId }) =>
      server.inBackground(() => announceScreens(db, { ownerId, deviceIds: [deviceId] })),

    /** Renews the access and the pairing codes that are due, and retries what failed. */
    renew() {
      unsent.retry();
      const now = clock.now();
      for (const connection of presence.connections.values()) {
        if (connection.renewAt <= now) unsent.add(connection);
      }
    },
  };
}
