import { WebSocket, WebSocketServer } from "ws";
import { SECOND } from "../../core/clock.js";
import { CLOSE, HELLO_TIMEOUT_MS, PROTOCOL } from "../../core/protocol.js";
import { giveFirstCity } from "../players/queries.js";
import { batched } from "./batched.js";
import { Connection } from "./Connection.js";
import { displayMessage, readMessage } from "./messages.js";
import { findDevicesByToken, storeDescription } from "./queries.js";

const MAX_MESSAGE_BYTES = 256 * 1024;
const FLOOD = { messages: 300, withinMs: 10 * SECOND };

// Listeners are shared and find the connection here, which saves three closures a screen.
class DisplaySocket extends WebSocket {
  connection = null;
}

const ignore = () => {};
const describe = ({ tz, osVersion, capabilities }) => JSON.stringify([tz, osVersion, capabilities]);

/** The WebSocket over which displays say hello, report and acknowledge commands. */
export function addDeviceSocket(server, { presence, states }) {
  const { db, clock } = server;
  const findDevice = batched(server, (tokens) => findDevicesByToken(db, tokens));
  const sockets = new WebSocketServer({
    noServer: true,
    maxPayload: MAX_MESSAGE_BYTES,
    WebSocket: DisplaySocket,
  });

  async function admit(connection, hello) {
    const device = await findDevice(hello.token);
    if (!device.id) return presence.end(connection, CLOSE.unknownToken);

    const { tz = device.tz, osVersion = device.osVersion } = hello;
    const { capabilities = device.capabilities } = hello;
    const described = { id: device.id, tz, osVersion, capabilities };
    if (describe(described) !== describe(device)) await storeDescription(db, described);
    if (device.playerId && tz !== device.tz) await giveFirstCity(db, device.playerId, tz);
    if (connection.closed) return;

    connection.deviceId = device.id;
    connection.playerId = device.playerId;
    connection.ownerId = device.ownerId;
    await presence.add(connection);
    states.resend(connection);
  }

  const handlers = {
    hello(connection, hello) {
      if (!connection.cancelHelloTimeout) return;
      connection.cancelHelloTimeout();
      connection.cancelHelloTimeout = null;
      if (hello.protocol !== PROTOCOL || !hello.token) {
        return presence.end(connection, CLOSE.badHello);
      }
      // Without the database nothing is known about the token, so the display must just retry.
      server.inBackground(() => admit(connection, hello).catch(() => presence.end(connection)));
    },

    status(connection, { status, nowPlaying = null, storage }) {
      if (status === connection.status && nowPlaying === connection.nowPlaying && !storage) return;
      connection.status = status;
      connection.nowPlaying = nowPlaying;
      if (storage) connection.storage = JSON.stringify(storage);
      if (connection.deviceId) presence.changed(connection);
    },

    ack(connection, ack) {
      if (ack.id === connection.awaited?.id) {
        // The ack, and the status report that the command causes, are exempt from the rate limit.
        connection.messageCount -= 2;
        connection.awaited.answer(ack);
      } else if (ack.id === connection.unansweredId) {
        connection.unansweredId = null;
        states.resend(connection);
      }
    },

    ping(connection, { sentAt }) {
      connection.send(JSON.stringify({ type: "pong", sentAt, serverTime: clock.now() }));
    },
  };

  function isFlooding(connection) {
    if (connection.heardAt - connection.countedSince >= FLOOD.withinMs) {
      connection.countedSince = connection.heardAt;
      connection.messageCount = 0;
    }
    connection.messageCount += 1;
    return connection.messageCount > FLOOD.messages;
  }

  function onMessage(data) {
    const { connection } = this;
    if (connection.closed) return;
    connection.heardAt = clock.elapsed();
    if (isFlooding(connection)) return presence.end(connection, CLOSE.flooding);
    const message = readMessage(displayMessage, data);
    if (message) handlers[message.type](connection, message);
  }

  function onClose() {
    presence.end(this.connection);
  }

  function accept(socket) {
    const connection = new Connection(socket, clock.elapsed());
    connection.cancelHelloTimeout = clock.after(HELLO_TIMEOUT_MS, () =>
      presence.end(connection, CLOSE.badHello),
    );
    socket.connection = connection;
    socket.on("message", onMessage).on("close", onClose).on("error", ignore);
  }

  server.onUpgrade("/devices/socket", (...upgrade) => sockets.handleUpgrade(...upgrade, accept));
  server.onStop(() => {
    sockets.close();
    const ending = [...sockets.clients].map(({ connection }) => connection);
    for (const connection of ending) {
      presence.end(connection);
      connection.socket.terminate();
    }
    return Promise.all(ending.map((connection) => connection.lastCommand));
  });
}
