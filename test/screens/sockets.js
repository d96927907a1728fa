import { once } from "node:events";
import { setTimeout as pause } from "node:timers/promises";
import { WebSocket } from "ws";

const PATIENCE_MS = 60_000;

/** Resolves to the first truthy result of `read`, which is asked until it gives one. */
export async function until(read) {
  const deadline = performance.now() + PATIENCE_MS;
  for (;;) {
    const result = await read();
    if (result) return result;
    if (performance.now() > deadline) throw new Error(`Never became true: ${read}`);
    await pause(5);
  }
}

/** A real WebSocket to a test server that keeps every message it gets. */
export async function openSocket(server, path) {
  const socket = new WebSocket(server.url.replace("http", "ws") + path);
  const messages = [];
  const taken = new Set();
  const peer = {
    socket,
    messages,
    closeCode: null,
    send: (message) => socket.send(JSON.stringify(message)),
    closed: () => until(() => peer.closeCode),

    /** The first message of a type, not taken before, that `matches`. */
    async take(type, matches = () => true) {
      const message = await until(() =>
        messages.find((each) => each.type === type && !taken.has(each) && matches(each)),
      );
      taken.add(message);
      return message;
    },

    /** Makes `take` pass over all that has come so far. */
    skip() {
      for (const message of messages) taken.add(message);
    },
  };
  socket.on("message", (data) => messages.push(JSON.parse(data)));
  socket.on("close", (code) => (peer.closeCode = code));
  await once(socket, "open");
  socket.on("error", () => {});
  return peer;
}

/** An app's `/events` socket, signed in. */
export async function openEvents(server, account) {
  const app = await openSocket(server, "/events");
  app.send({ type: "hello", token: account.token });
  await app.take("ready");
  return app;
}
