import ReconnectingWebSocket from "partysocket/ws";
import { MINUTE, SECOND } from "../../core/clock.js";
import { CLOSE, PROTOCOL, STATUS_INTERVAL_MS } from "../../core/protocol.js";
import { reconnectOptions } from "./reconnectPolicy.js";

const PONG_TIMEOUT_MS = 10 * SECOND;
const EARLY_PINGS = 4;
const EARLY_PING_INTERVAL_MS = SECOND;

/**
 * The socket to the server. It registers the device when it has no token, reconnects for ever,
 * and pings, which both sets the clock and finds a link that died without closing.
 */
export function openLink(parts) {
  const { serverUrl, WebSocket, clock, time, memory, api, device, isHidden, on } = parts;
  const { tz, ...description } = device;
  let pings = 0;
  let cancelTimer = () => {};

  function next(ms, action) {
    cancelTimer();
    cancelTimer = clock.after(ms, action);
  }

  async function address() {
    if (!memory.get("identity")) {
      const { id, token } = await api.register(description);
      await memory.set("identity", { id, token });
    }
    return `${serverUrl.replace(/^http/, "ws")}/devices/socket`;
  }

  const socket = new ReconnectingWebSocket(address, null, {
    ...reconnectOptions(),
    WebSocket,
    shouldReconnectOnClose: ({ code }) => code !== CLOSE.replaced,
  });
  const send = (message) => socket.send(JSON.stringify(message));

  function ping() {
    pings += 1;
    send({ type: "ping", sentAt: clock.elapsed() });
    next(PONG_TIMEOUT_MS, () => socket.reconnect());
  }

  function beat() {
    on.beat();
    ping();
  }

  // Each beat is timed from a message, as browsers slow a hidden tab's repeating timers to a crawl.
  function pong(message) {
    time.correctByPong(message);
    if (pings < EARLY_PINGS) next(EARLY_PING_INTERVAL_MS, ping);
    else next(STATUS_INTERVAL_MS, beat);
  }

  // Another window has taken this screen's place. Only one that people can see takes it back.
  function reclaim() {
    if (isHidden()) next(SECOND, reclaim);
    else socket.reconnect();
  }

  socket.onopen = () => {
    const { osVersion, capabilities } = description;
    const { token } = memory.get("identity");
    send({ type: "hello", protocol: PROTOCOL, token, tz, osVersion, capabilities });
    pings = 0;
    ping();
  };

  socket.onmessage = ({ data }) => {
    const message = JSON.parse(data);
    if (message.type === "pong") pong(message);
    if (message.type === "command") on.command(message);
    if (message.type === "state") {
      time.correctRoughly(message.serverTime);
      on.state(message.state);
    }
  };

  socket.onerror = on.lost;
  socket.onclose = ({ code }) => {
    cancelTimer();
    if (code === CLOSE.replaced) next(MINUTE, reclaim);
    if (code === CLOSE.unknownToken) on.forgotten();
    on.lost();
  };

  return {
    send,
    close() {
      socket.onclose = socket.onerror = null;
      socket.close();
      cancelTimer();
    },
  };
}
