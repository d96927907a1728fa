import { WebSocketServer } from "ws";
import { z } from "zod";
import { CLOSE, HELLO_TIMEOUT_MS, STATUS_INTERVAL_MS } from "../../core/protocol.js";
import { findSessionAccount } from "../accounts/sessions.js";
import { batched } from "../devices/batched.js";
import { readMessage } from "../devices/messages.js";

const MAX_MESSAGE_BYTES = 1024;
const MAX_APPS_PER_ACCOUNT = 100;

const hello = z.object({ type: z.literal("hello"), token: z.string() });

/** The WebSocket that tells a signed-in app that its screens changed. */
export function addEventsSocket(server) {
  const { db, clock } = server;
  const sockets = new WebSocketServer({ noServer: true, maxPayload: MAX_MESSAGE_BYTES });
  const appsByOwner = new Map();

  const send = (app, message) => app.socket.send(JSON.stringify(message));
  const allApps = () => [...appsByOwner.values()].flatMap((apps) => [...apps]);

  async function ownerFor(token) {
    const account = await findSessionAccount(db, token, clock.now());
    return account?.access.screens ? account.id : null;
  }

  async function admit(socket, token) {
    const ownerId = await ownerFor(token);
    if (!ownerId) return socket.close(CLOSE.unknownToken);
    if (socket.readyState !== socket.OPEN) return;
    const apps = appsByOwner.get(ownerId) ?? new Set();
    if (apps.size >= MAX_APPS_PER_ACCOUNT) return socket.close(CLOSE.flooding);

    const app = { socket, token };
    appsByOwner.set(ownerId, apps.add(app));
    socket.on("close", () => {
      apps.delete(app);
      if (apps.size === 0) appsByOwner.delete(ownerId);
    });
    send(app, { type: "ready" });
  }

  function accept(socket) {
    const cancelTimeout = clock.after(HELLO_TIMEOUT_MS, () => socket.close(CLOSE.badHello));
    socket.on("error", () => {});
    socket.on("close", cancelTimeout);
    socket.once("message", (data) => {
      cancelTimeout();
      const message = readMessage(hello, data);
      if (!message) return socket.close(CLOSE.badHello);
      server.inBackground(() => admit(socket, message.token).catch(() => socket.terminate()));
    });
  }

  // Writing to a phone that has gone also makes the system close its socket in the end.
  const confirmSessions = batched(server, async () => {
    for (const app of allApps()) {
      if (await ownerFor(app.token)) send(app, { type: "alive" });
      else app.socket.close(CLOSE.unknownToken);
    }
  });

  server.onUpgrade("/events", (...upgrade) => sockets.handleUpgrade(...upgrade, accept));
  server.every(STATUS_INTERVAL_MS, confirmSessions);
  server.onStop(() => {
    sockets.close();
    for (const socket of sockets.clients) socket.terminate();
  });

  return {
    tell({ ownerId, playerIds }) {
      for (const app of appsByOwner.get(ownerId) ?? []) send(app, { type: "changed", playerIds });
    },
    tellAll() {
      for (const app of allApps()) send(app, { type: "changed", playerIds: null });
    },
  };
}
